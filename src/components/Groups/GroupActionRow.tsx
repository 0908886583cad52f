import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useGroupMutation } from '../../hooks/queries/useGroupMutation';
import { useTranslation } from '../../hooks/useTranslation';
import type { Services } from '../../services/services';
import { showSnackbar } from '../../store/snackbarStore';
import { AccountActionDialog } from '../Account/AccountActionDialog';
import type { ListRowProps } from '../ListRow';
import { OnlineRow } from './OnlineRow';

const ACTION_ICONS = {
  replaceCode: KeyRound,
  removeMember: UserRoundMinus,
  leave: LogOut,
  delete: Trash,
};

interface GroupActionRowProps extends Partial<Pick<ListRowProps, 'title' | 'value'>> {
  action: keyof typeof ACTION_ICONS;
  /** Of the group or member that the action applies to. */
  name: string;
  runAction: (services: Services) => Promise<unknown>;
  onSuccess?: () => void;
}

/** A row that asks for a confirmation before it runs its action. */
export function GroupActionRow({
  action,
  name,
  runAction,
  onSuccess,
  ...rowProps
}: GroupActionRowProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The reload after the action can unmount this row, so success is handled before it.
  const mutation = useGroupMutation(async services => {
    await runAction(services);
    setIsDialogOpen(false);
    showSnackbar(t(`groups.actions.${action}.done`));
    onSuccess?.();
  });
  const label = t(`groups.actions.${action}.label`);
  const openDialog = (): void => {
    mutation.reset();
    setIsDialogOpen(true);
  };
  return (
    <>
      <OnlineRow icon={ACTION_ICONS[action]} title={label} onPress={openDialog} {...rowProps} />
      {isDialogOpen && (
        <AccountActionDialog
          icon={ACTION_ICONS[action]}
          title={t(`groups.actions.${action}.title`, { name })}
          message={t(`groups.actions.${action}.message`)}
          mutation={mutation}
          confirm={{
            label,
            variant: action === 'replaceCode' ? 'primary' : 'destructive',
            onPress: mutation.mutate,
          }}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
