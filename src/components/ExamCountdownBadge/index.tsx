import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../Badge';

export function ExamCountdownBadge({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      isLarge
      tone="inverse"
      label={t('common.examCountdown', { count: dayCount })}
      accessibilityLabel={t('common.daysToExam', { count: dayCount })}
    />
  );
}
