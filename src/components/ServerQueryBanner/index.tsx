import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { ServerQuery } from '../../hooks/queries/useServerQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { InlineBanner } from '../InlineBanner';
import { OfflineBanner } from '../OfflineBanner';

interface ServerQueryBannerProps {
  query: ServerQuery<unknown>;
  offlineMessage: string;
}

/** Says why `query` has no current data, and offers a retry while the phone is online. */
export function ServerQueryBanner({
  query,
  offlineMessage,
}: ServerQueryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { error, isFetching, isUnreachable, refetch } = query;
  if (!useIsOnline()) {
    return <OfflineBanner message={offlineMessage} />;
  }
  return (
    error && (
      <InlineBanner
        icon={isUnreachable ? WifiOff : CircleAlert}
        title={isUnreachable ? t('common.offline') : undefined}
        message={isUnreachable ? offlineMessage : describeError(t, error)}
        action={{
          variant: 'muted',
          label: t('common.tryAgain'),
          isPending: isFetching,
          onPress: refetch,
        }}
      />
    )
  );
}
