import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { describeAccount } from '../../i18n/syncDescriptions';
import { cancelSignIn, confirmSignIn, type VerifiedSignIn } from '../../services/account/signIn';
import { useAccount } from '../../store/authStore';
import { AccountActionDialog } from './AccountActionDialog';

interface AccountSwitchDialogProps {
  signIn: VerifiedSignIn;
  onSignedIn: (signIn: VerifiedSignIn) => void;
  onDecline: () => void;
}

/** Asks before the data of one email or Apple account is uploaded to another. */
export function AccountSwitchDialog({
  signIn,
  onSignedIn,
  onDecline,
}: AccountSwitchDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const confirmation = useAccountMutation(confirmSignIn);
  return (
    <AccountActionDialog
      icon={ArrowRightLeft}
      title={t('account.switch.title')}
      message={t('account.switch.message', {
        previousAccount: describeAccount(t, account),
        nextAccount: describeAccount(t, signIn.owner),
      })}
      mutation={confirmation}
      confirm={{
        label: t('account.switch.confirm'),
        onPress: () => confirmation.mutate(signIn, { onSuccess: () => onSignedIn(signIn) }),
      }}
      cancelLabel={t('account.switch.cancel')}
      onCancel={() => {
        cancelSignIn(services, signIn);
        onDecline();
      }}
    />
  );
}
