import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useTranslation } from '../../hooks/useTranslation';
import { continueAsGuest } from '../../services/account/sessionStart';
import { AccountActionDialog } from './AccountActionDialog';

export function NewGuestDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const guestCreation = useAccountMutation(continueAsGuest);
  return (
    <AccountActionDialog
      icon={UserRound}
      title={t('account.newGuest.title')}
      message={t('account.newGuest.message')}
      mutation={guestCreation}
      confirm={{
        label: t('account.newGuest.confirm'),
        onPress: () => guestCreation.mutate(undefined, { onSuccess: onClose }),
      }}
      cancelLabel={t('common.cancel')}
      onCancel={onClose}
    />
  );
}
