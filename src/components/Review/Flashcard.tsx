import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import type { CardAttempt, ReviewState } from '../../store/reviewStore';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { EntranceView } from '../EntranceView';
import { ScreenScroll } from '../Screen';
import { SurfaceCard } from '../SurfaceCard';
import { TapGuard } from '../TapGuard';
import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { FlashcardHeader } from './FlashcardHeader';

interface FlashcardProps {
  review: ReviewState;
  attempt: CardAttempt;
}

/** The open card, drawn as the top of a deck. The frame stays mounted, which keeps a grade fast. */
export function Flashcard({ review, attempt }: FlashcardProps): ReactElement {
  const styles = useStyles();
  const padding = useIsShortWindow() ? SPACING.cardPadding : SPACING.flashcardPadding;
  const { card, isRevealed, isRestored, hintsUsed } = attempt;
  const scrollRef = useScrollToEnd(isRevealed ? 0 : hintsUsed);
  const sideKey = `${attempt.id}:${isRevealed}`;
  const announcement = isRevealed ? card.answer : card.prompt;
  const backEntrance = isRestored ? 'fromLeft' : 'fade';

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [scrollRef, sideKey, announcement]);

  return (
    <ScreenScroll ref={scrollRef}>
      <EntranceView entrance={isRevealed ? backEntrance : 'fromRight'} style={layout.grow}>
        <SurfaceCard variant="large" style={[styles.content, { padding }]}>
          <FlashcardHeader attempt={attempt} onCardChange={review.refreshCard} />
          <TapGuard key={sideKey} style={styles.content}>
            {isRevealed ? (
              <CardBack attempt={attempt} />
            ) : (
              <CardFront
                attempt={attempt}
                onChangeText={review.setTypedText}
                onRespond={review.revealAnswer}
              />
            )}
          </TapGuard>
        </SurfaceCard>
        <View style={[styles.edge, styles.secondCard]} />
        <View style={[styles.edge, styles.thirdCard]} />
      </EntranceView>
    </ScreenScroll>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, gap: 16 },
  edge: { height: 8, borderBottomLeftRadius: 8, borderBottomRightRadius: 8 },
  secondCard: { marginHorizontal: 22, backgroundColor: colors.accent },
  thirdCard: { marginHorizontal: 38, backgroundColor: colors.surfaceInverse },
}));
