import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardAttempt, ReviewState } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { TapGuard } from '../TapGuard';
import { GradeBar } from './GradeBar';
import { RevealActions } from './RevealActions';

interface ReviewFooterProps {
  review: ReviewState;
  attempt: CardAttempt;
  isGraded: boolean;
}

export function ReviewFooter({ review, attempt, isGraded }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TapGuard key={`${attempt.id}:${attempt.isRevealed}`} style={layout.stack}>
      {review.retryFailedStep && <SaveFailureBanner onRetry={review.retryFailedStep} />}
      {!attempt.isRevealed && (
        <RevealActions
          attempt={attempt}
          onShowHint={review.showHint}
          onReveal={review.revealAnswer}
        />
      )}
      {attempt.isRevealed && isGraded && <GradeBar attempt={attempt} onGrade={review.gradeCard} />}
      {attempt.isRevealed && !isGraded && (
        <>
          <AppText variant="footnote" color="textMuted" align="center">
            {t('review.ungradedNote')}
          </AppText>
          <Button label={t('review.nextCard')} onPress={review.showNextCard} />
        </>
      )}
    </TapGuard>
  );
}
