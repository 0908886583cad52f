import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { describeChanges } from '../../i18n/syncDescriptions';
import { useServices } from '../../hooks/useServices';
import { forceSignOut, signOut } from '../../services/account/signOut';
import { AccountActionDialog } from './AccountActionDialog';

// Offline, the warning replaces the question at once, and a double tap must not confirm both.
const DOUBLE_TAP_INTERVAL_MS = 500;

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const attempt = useAccountMutation(async services => {
    const unsavedChanges = await signOut(services);
    return unsavedChanges && { unsavedChanges, shownAtMs: clock.getMonotonicMs() };
  });
  const forcedAttempt = useAccountMutation(forceSignOut);
  const warning = attempt.data;
  const cancelProps = { cancelLabel: t('account.signOut.cancel'), onCancel: onClose };

  if (!warning) {
    return (
      <AccountActionDialog
        icon={LogOut}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        mutation={attempt}
        confirm={{ label: t('account.signOut.action'), onPress: attempt.mutate }}
        {...cancelProps}
      />
    );
  }
  const confirmLoss = (): void => {
    if (clock.getMonotonicMs() - warning.shownAtMs >= DOUBLE_TAP_INTERVAL_MS) {
      forcedAttempt.mutate();
    }
  };
  return (
    <AccountActionDialog
      icon={TriangleAlert}
      title={t('account.signOut.lossTitle', {
        changes: describeChanges(t, warning.unsavedChanges),
      })}
      message={t('account.signOut.lossMessage')}
      mutation={forcedAttempt}
      confirm={{ label: t('account.signOut.force'), variant: 'destructive', onPress: confirmLoss }}
      {...cancelProps}
    />
  );
}
