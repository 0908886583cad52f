import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { StateView } from '../StateView';

export function ErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      artwork="error"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
