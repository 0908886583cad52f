import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ConfirmDialog';

/** While `hasChanges` is true, asks before any back action removes the screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        icon={Eraser}
        title={t('ownCards.discard.title')}
        message={t('ownCards.discard.message')}
        confirm={{
          variant: 'destructive',
          label: t('ownCards.discard.confirm'),
          onPress: () => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          },
        }}
        cancelLabel={t('ownCards.discard.cancel')}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
