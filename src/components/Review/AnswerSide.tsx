import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import type { CardAttempt } from '../../store/cardAttempt';
import type { ReviewStore } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { ScreenBody, ScreenScroll } from '../Screen';
import { CardBack } from './CardBack';
import { Flashcard } from './Flashcard';
import { GradeBar } from './GradeBar';

interface AnswerSideProps extends Pick<
  CardAttempt,
  'card' | 'cardState' | 'note' | 'hintsUsed' | 'response'
> {
  store: ReviewStore;
  isGraded: boolean;
  onRetry: (() => void) | null;
}

export const AnswerSide = memo(function AnswerSideView({
  store,
  card,
  cardState,
  note,
  hintsUsed,
  response,
  isGraded,
  onRetry,
}: AnswerSideProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { gradeCard, refreshCard, showNextCard } = store.getState();
  const status = hintsUsed > 0 && !isShortWindow && (
    <Badge
      tone="accentSubtle"
      icon={Lightbulb}
      label={t('review.hintsUsed', { count: hintsUsed })}
    />
  );
  const footer = (
    <View style={layout.stack}>
      {onRetry && <SaveFailureBanner onRetry={onRetry} />}
      {isGraded ? (
        <GradeBar
          cardState={cardState}
          hintsUsed={hintsUsed}
          response={response}
          onGrade={gradeCard}
        />
      ) : (
        <>
          <AppText variant="footnote" color="textMuted" align="center">
            {t('review.ungradedNote')}
          </AppText>
          <Button label={t('review.nextCard')} onPress={showNextCard} />
        </>
      )}
    </View>
  );
  return (
    <ScreenBody footer={footer}>
      <ScreenScroll>
        <Flashcard card={card} status={status} onCardChange={refreshCard}>
          <CardBack card={card} note={note} response={response} />
        </Flashcard>
      </ScreenScroll>
    </ScreenBody>
  );
});
