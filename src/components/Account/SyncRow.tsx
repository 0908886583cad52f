import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/calendar';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { usePendingChanges } from '../../hooks/queries/usePendingChanges';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../i18n/errorDescriptions';
import { describeChanges } from '../../i18n/syncDescriptions';
import { useSyncState } from '../../store/authStore';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppTheme } from '../../theme/theme';
import { ListRow } from '../ListRow';

function useLastSyncLine(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { lastSyncedAt } = useSyncState();
  if (lastSyncedAt === null) {
    return t('account.sync.neverSynced');
  }
  const epochMs = Date.parse(lastSyncedAt);
  const localEpochMs = epochMs + clock.getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE;
  const [localDate, localTime] = new Date(localEpochMs).toISOString().split('T');
  return t('account.sync.lastSynced', {
    date: formatDate(localDate, 'monthDay'),
    time: formatTime(localTime.slice(0, 5)),
  });
}

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const { isSyncing, hasFailed } = useSyncState();
  const changes = usePendingChanges().data;
  const manualSync = useAccountMutation(({ sync }) => sync.syncNow());

  const statusLines = [useLastSyncLine()];
  if (changes && changes.answerCount + changes.recordCount > 0) {
    statusLines.push(t('account.sync.pending', { changes: describeChanges(t, changes) }));
  } else {
    statusLines.push(t('account.sync.nothingPending'));
  }
  if (!isOnline || hasFailed) {
    statusLines.push(t(isOnline ? 'account.sync.failed' : 'account.sync.offline'));
  }

  return (
    <ListRow
      icon={RefreshCw}
      title={t('account.sync.action')}
      subtitle={statusLines.join('\n')}
      trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      onPress={() =>
        manualSync.mutate(undefined, {
          onSuccess: () => showSnackbar(t('account.sync.completed')),
          onError: error => showSnackbar(describeError(t, error), 'error'),
        })
      }
    />
  );
}
