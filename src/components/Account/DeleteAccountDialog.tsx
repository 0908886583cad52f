import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountMutation } from '../../hooks/queries/useAccountMutation';
import { useGroupCount } from '../../hooks/queries/useGroupCount';
import { useStreakDays } from '../../hooks/queries/useStreakDays';
import { useStudiedCardCount } from '../../hooks/queries/useStudiedCardCount';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteAccount } from '../../services/account/accountDeletion';
import { useIsPremium } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AccountActionDialog } from './AccountActionDialog';

function ErasedItem({ icon: Icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={layout.row}>
      <Icon size={16} color={colors.textMuted} />
      <AppText variant="bodySmall" weight="medium" style={layout.fill}>
        {label}
      </AppText>
    </View>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const cardCount = useStudiedCardCount().data ?? 0;
  const streakDays = useStreakDays().data ?? 0;
  const groupCount = useGroupCount();
  const groupLabel =
    groupCount === undefined
      ? t('account.deletion.anyGroups')
      : t('account.deletion.groups', { count: groupCount });
  const deletion = useAccountMutation(deleteAccount);
  return (
    <AccountActionDialog
      icon={Trash}
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      mutation={deletion}
      confirm={{
        label: t('account.deletion.action'),
        variant: 'destructive',
        onPress: deletion.mutate,
      }}
      cancelLabel={t('account.deletion.cancel')}
      onCancel={onClose}
    >
      <View style={styles.items}>
        <ErasedItem icon={Layers} label={t('account.deletion.cards', { count: cardCount })} />
        <ErasedItem
          icon={ChartNoAxesColumn}
          label={t('account.deletion.history', { count: streakDays })}
        />
        <ErasedItem icon={NotebookPen} label={t('account.deletion.notes')} />
        {groupCount !== 0 && <ErasedItem icon={UsersRound} label={groupLabel} />}
      </View>
      {isPremium && (
        <AppText variant="footnote" color="textMuted" align="center">
          {t('account.deletion.premium')}
        </AppText>
      )}
    </AccountActionDialog>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  items: { gap: 8, padding: 14, borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
}));
