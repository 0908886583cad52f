import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRestoreProgress } from '../../hooks/queries/useRestoreProgress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import type { RestoreProgress } from '../../services/sync/syncStatus';
import { useAccount, useSyncState } from '../../store/authStore';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { SurfaceCard } from '../SurfaceCard';
import { NewGuestDialog } from './NewGuestDialog';

function RefusalNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <SurfaceCard aria-live="polite" style={styles.card}>
      <ListRow
        icon={CloudAlert}
        tone="warning"
        title={t('account.refused.title')}
        subtitle={t('account.refused.message')}
      />
      <ButtonRow
        secondary={{
          isSmall: true,
          label: t('account.newGuest.action'),
          onPress: () => setIsDialogOpen(true),
        }}
        primary={{
          isSmall: true,
          label: t('account.refused.action'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
      {isDialogOpen && <NewGuestDialog onClose={() => setIsDialogOpen(false)} />}
    </SurfaceCard>
  );
}

function RestoreNotice({ downloadedCount, totalCount }: RestoreProgress): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSyncing, hasFailed } = useSyncState();
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon={CloudDownload}
        tone="info"
        title={t('account.restore.title')}
        subtitle={
          totalCount === null
            ? t('account.restore.starting')
            : t('account.restore.progress', { downloadedCount, count: totalCount })
        }
      />
      <ProgressBar ratio={totalCount ? downloadedCount / totalCount : 0} />
      {!isSyncing && (hasFailed || !isOnline) && (
        <AppText variant="footnote" color="textMuted">
          {t('account.restore.paused')}
        </AppText>
      )}
    </SurfaceCard>
  );
}

/** Shows a refused session or an unfinished restore, and otherwise nothing. */
export function SyncBanner(): ReactElement | null {
  const { status } = useAccount();
  const progress = useRestoreProgress().data;
  if (status === 'refused') {
    return <RefusalNotice />;
  }
  return progress ? <RestoreNotice {...progress} /> : null;
}

const styles = StyleSheet.create({ card: { gap: 6, paddingTop: 6 } });
