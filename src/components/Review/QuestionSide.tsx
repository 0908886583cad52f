import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import { checkTypedAnswer } from '../../domain/cardResponse';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { useTranslation } from '../../hooks/useTranslation';
import type { CardAttempt } from '../../store/cardAttempt';
import { useToday } from '../../store/learnerStore';
import type { ReviewStore } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { AnswerOptions } from '../Question/AnswerOptions';
import { BlankField } from '../Question/BlankField';
import { HintPanel } from '../Question/HintPanel';
import { QuestionPrompt } from '../Question/QuestionPrompt';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { ScreenBody, ScreenScroll } from '../Screen';
import { Flashcard } from './Flashcard';
import { RevealActions } from './RevealActions';

interface QuestionSideProps extends Pick<
  CardAttempt,
  'card' | 'cardState' | 'hintsUsed' | 'typedText'
> {
  store: ReviewStore;
  onRetry: (() => void) | null;
}

/** Its options and its field hold state, so give each showing of a card its own `key`. */
export const QuestionSide = memo(function QuestionSideView({
  store,
  card,
  cardState: { lastReviewedOn },
  hintsUsed,
  typedText,
  onRetry,
}: QuestionSideProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isDense = useIsShortWindow();
  const scrollRef = useScrollToEnd(hintsUsed);
  const { refreshCard, revealAnswer, setTypedText, showHint } = store.getState();
  const status = (
    <AppText variant="footnote" color="textMuted">
      {lastReviewedOn
        ? t('review.lastSeen', { count: Math.max(0, countDaysBetween(lastReviewedOn, today)) })
        : t('review.newCard')}
    </AppText>
  );
  const footer = (
    <View style={layout.stack}>
      {onRetry && <SaveFailureBanner onRetry={onRetry} />}
      <RevealActions
        card={card}
        hintsUsed={hintsUsed}
        typedText={typedText}
        onShowHint={showHint}
        onReveal={revealAnswer}
      />
    </View>
  );
  return (
    <ScreenBody footer={footer}>
      <ScreenScroll ref={scrollRef}>
        <Flashcard card={card} status={status} onCardChange={refreshCard}>
          <QuestionPrompt card={card} isDense={isDense} />
          <HintPanel hints={card.hints} hintsUsed={hintsUsed} />
          {card.options.length > 0 && (
            <AnswerOptions card={card} isDense={isDense} onRespond={revealAnswer} />
          )}
          {card.type === 'blank' && (
            <BlankField
              hasText={typedText !== ''}
              onChangeText={setTypedText}
              onSubmit={text => revealAnswer(checkTypedAnswer(card, text))}
            />
          )}
        </Flashcard>
      </ScreenScroll>
    </ScreenBody>
  );
});
