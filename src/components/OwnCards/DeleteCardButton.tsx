import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

export function DeleteCardButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = (): void => {
    setIsConfirming(false);
    onConfirm();
  };
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('ownCards.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title={t('ownCards.delete.title')}
          message={t('ownCards.delete.message')}
          confirm={{
            variant: 'destructive',
            label: t('ownCards.delete.confirm'),
            onPress: confirmDeletion,
          }}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
