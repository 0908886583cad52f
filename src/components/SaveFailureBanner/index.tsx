import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../InlineBanner';

export function SaveFailureBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineBanner
      tone="danger"
      message={t('review.saveFailed')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
