import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import type { CardAttempt, ReviewState } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { EntranceView } from '../EntranceView';
import { ScreenScroll } from '../Screen';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';

interface CardSideProps {
  review: ReviewState;
  attempt: CardAttempt;
}

/** One side of a card. Give each side its own `key`, so that it starts at the top and empty. */
export function CardSide({ review, attempt }: CardSideProps): ReactElement {
  const { card, isRevealed, hintsUsed } = attempt;
  const scrollRef = useScrollToEnd(isRevealed ? 0 : hintsUsed);
  const announcement = isRevealed ? card.answer : card.prompt;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <ScreenScroll ref={scrollRef}>
      {isRevealed ? (
        <EntranceView entrance={attempt.isRestored ? 'fromLeft' : 'fade'} style={layout.grow}>
          <CardBack attempt={attempt} onCardChange={review.refreshCard} />
        </EntranceView>
      ) : (
        <EntranceView entrance="fromRight" style={layout.grow}>
          <CardFront
            attempt={attempt}
            onChangeText={review.setTypedText}
            onCardChange={review.refreshCard}
            onRespond={review.revealAnswer}
          />
        </EntranceView>
      )}
    </ScreenScroll>
  );
}
