import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { InlineBanner } from '../InlineBanner';

/** `message` says what being offline means on this screen. */
export const OfflineBanner = memo(function OfflineBannerView({
  message,
}: {
  message: string;
}): ReactElement {
  const { t } = useTranslation();
  return <InlineBanner icon={WifiOff} title={t('common.offline')} message={message} />;
});
