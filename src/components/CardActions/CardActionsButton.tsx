import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import type { Card } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { CardActionsSheet } from './CardActionsSheet';

interface CardActionsButtonProps {
  card: Card;
  variant: 'surface' | 'plain';
  onSheetClose?: () => void;
}

export function CardActionsButton({
  card,
  variant,
  onSheetClose,
}: CardActionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => {
    setIsOpen(false);
    onSheetClose?.();
  };
  return (
    <>
      <IconButton
        variant={variant}
        icon={Ellipsis}
        label={t('cardActions.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CardActionsSheet card={card} onClose={closeSheet} />}
    </>
  );
}
