import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { describeAccount } from '../../i18n/syncDescriptions';
import { useAccount } from '../../store/authStore';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { NewGuestDialog } from './NewGuestDialog';
import { SignOutDialog } from './SignOutDialog';
import { SyncRow } from './SyncRow';

const DIALOGS = { newGuest: NewGuestDialog, signOut: SignOutDialog, deletion: DeleteAccountDialog };

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, signInMethod, email } = useAccount();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = dialogName && DIALOGS[dialogName];
  return (
    <>
      <ListCard>
        {status === 'signedIn' ? (
          <ListRow
            icon={UserRoundCheck}
            title={t('account.signedIn')}
            subtitle={describeAccount(t, { signInMethod, email })}
          />
        ) : (
          <ListRow
            icon={status === 'guest' ? Mail : LogIn}
            title={t(`account.${status}.action`)}
            subtitle={t(`account.${status}.message`)}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {status === 'refused' ? (
          <ListRow
            icon={UserRound}
            title={t('account.newGuest.action')}
            onPress={() => setDialogName('newGuest')}
          />
        ) : (
          <SyncRow />
        )}
        {signInMethod !== 'guest' && (
          <ListRow
            icon={LogOut}
            title={t('account.signOut.action')}
            onPress={() => setDialogName('signOut')}
          />
        )}
        {status !== 'refused' && (
          <ListRow
            icon={Trash}
            title={t('account.deletion.action')}
            onPress={() => setDialogName('deletion')}
          />
        )}
      </ListCard>
      {Dialog && <Dialog onClose={() => setDialogName(null)} />}
    </>
  );
}
