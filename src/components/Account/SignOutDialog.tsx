import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { describeChanges } from '../../i18n/syncDescriptions';
import { forceSignOut, signOut } from '../../services/account/signOut';
import { useAccount } from '../../store/authStore';
import { AccountActionDialog } from './AccountActionDialog';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isRefused = useAccount().status === 'refused';
  const attempt = useAccountMutation(signOut);
  const forcedAttempt = useAccountMutation(forceSignOut);
  const unsavedChanges = attempt.data;
  const cancelProps = { cancelLabel: t('account.signOut.cancel'), onCancel: onClose };
  return unsavedChanges ? (
    <AccountActionDialog
      icon={TriangleAlert}
      title={t('account.signOut.lossTitle', { changes: describeChanges(t, unsavedChanges) })}
      message={t('account.signOut.lossMessage')}
      mutation={forcedAttempt}
      confirm={{
        label: t('account.signOut.force'),
        variant: 'destructive',
        onPress: forcedAttempt.mutate,
      }}
      {...cancelProps}
    />
  ) : (
    <AccountActionDialog
      icon={LogOut}
      title={t('account.signOut.title')}
      message={t(isRefused ? 'account.signOut.refusedMessage' : 'account.signOut.message')}
      mutation={attempt}
      confirm={{ label: t('account.signOut.action'), onPress: attempt.mutate }}
      {...cancelProps}
    />
  );
}
