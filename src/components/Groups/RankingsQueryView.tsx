import type { ReactElement, ReactNode } from 'react';
import type { ServerQuery } from '../../hooks/queries/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { LoadingPlaceholder, PlaceholderList } from '../LoadingPlaceholder';
import { ServerQueryBanner } from '../ServerQueryBanner';
import { StateView } from '../StateView';

interface RankingsQueryViewProps<Data> {
  query: ServerQuery<unknown>;
  /** The part of `query.data` that the screen shows. */
  data: Data | undefined;
  children: (data: Data) => ReactNode;
}

/** Renders `data` under the reason why it may be outdated, or else the reason why it is missing. */
export function RankingsQueryView<Data>({
  query,
  data,
  children,
}: RankingsQueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const errorMessage = query.error && describeError(t, query.error);
  const retryAction = { label: t('common.tryAgain'), onPress: query.refetch };

  if (data !== undefined) {
    return (
      <>
        <ServerQueryBanner query={query} offlineMessage={t('groups.offline.banner')} />
        {children(data)}
      </>
    );
  }
  if (query.isFetching) {
    return (
      <LoadingPlaceholder>
        <PlaceholderList rowCount={3} />
      </LoadingPlaceholder>
    );
  }
  if (query.isUnreachable) {
    return (
      <StateView
        artwork="offline"
        title={t('groups.offline.title')}
        message={t('groups.offline.message')}
        action={retryAction}
      />
    );
  }
  return errorMessage === null ? (
    <StateView
      artwork="empty"
      title={t('groups.removed.title')}
      message={t('groups.removed.message')}
    />
  ) : (
    <StateView
      artwork="error"
      title={t('groups.loadFailedTitle')}
      message={errorMessage}
      action={retryAction}
    />
  );
}
