import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { getPracticeLimit, type CardScope, type ScopeCounts } from '../../domain/library';
import { useStartReview } from '../../hooks/useStartReview';
import { useTranslation } from '../../hooks/useTranslation';
import { listPracticeCardIds } from '../../services/library';
import { Button } from '../Button';

interface PracticeButtonProps {
  scope: CardScope;
  counts: ScopeCounts;
}

export function hasPracticeCards(counts: ScopeCounts | null | undefined): counts is ScopeCounts {
  return Boolean(counts && counts.cardCount > counts.suspendedCount);
}

export function PracticeButton({ scope, counts }: PracticeButtonProps): ReactElement {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const { filter } = scope;
  const availableCount =
    filter === 'due' ? counts.dueCount : counts.cardCount - counts.suspendedCount;
  const count = Math.min(availableCount, getPracticeLimit(scope));
  return (
    <Button
      isIconFilled
      icon={Play}
      label={
        filter === 'due' || filter === 'bookmarked'
          ? t(`library.review.${filter}`, { count })
          : t('theory.practice', { count })
      }
      onPress={() =>
        startReview({
          mode: filter === 'weak' ? 'weak' : 'review',
          listCardIds: services => listPracticeCardIds(services, scope),
        })
      }
    />
  );
}
