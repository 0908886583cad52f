import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useServices } from '../../hooks/useServices';
import { cancelSignIn, confirmSignIn, type VerifiedSignIn } from '../../services/account/signIn';
import { useAccount } from '../../store/authStore';
import { AccountActionDialog } from './AccountActionDialog';

interface AccountSwitchDialogProps {
  signIn: VerifiedSignIn;
  onSignedIn: (signIn: VerifiedSignIn) => void;
  onClose: () => void;
}

/** Asks before the data of one email or Apple account is uploaded to another. */
export function AccountSwitchDialog({
  signIn,
  onSignedIn,
  onClose,
}: AccountSwitchDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const confirmation = useAccountMutation(confirmSignIn);
  const handleSuccess = (): void => {
    onClose();
    onSignedIn(signIn);
  };
  return (
    <AccountActionDialog
      icon={ArrowRightLeft}
      title={t('account.switch.title')}
      message={t('account.switch.message', {
        previousAccount: account.email ?? t('account.appleAccount'),
        nextAccount: signIn.owner.email ?? t('account.appleAccount'),
      })}
      mutation={confirmation}
      confirm={{
        label: t('account.switch.confirm'),
        onPress: () => confirmation.mutate(signIn, { onSuccess: handleSuccess }),
      }}
      cancelLabel={t('account.switch.cancel')}
      onCancel={() => {
        cancelSignIn(services, signIn);
        onClose();
      }}
    />
  );
}
