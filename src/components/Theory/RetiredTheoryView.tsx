import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { ButtonProps } from '../Button';
import { StateView } from '../StateView';

export function RetiredTheoryView({ action }: { action?: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      artwork="empty"
      title={t('theory.retiredTitle')}
      message={t('theory.retiredMessage')}
      action={action}
    />
  );
}
