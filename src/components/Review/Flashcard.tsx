import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Card } from '../../domain/catalog';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { CardActionsButton } from '../CardActions/CardActionsButton';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';

interface FlashcardProps {
  card: Card;
  /** Shown opposite the subject. */
  status: ReactNode;
  onCardChange: () => void;
}

/** The frame of both sides, drawn as the top of a deck. */
export function Flashcard({
  card,
  status,
  onCardChange,
  children,
}: PropsWithChildren<FlashcardProps>): ReactElement {
  const styles = useStyles();
  const padding = useIsShortWindow() ? SPACING.cardPadding : SPACING.flashcardPadding;
  return (
    <View style={layout.grow}>
      <SurfaceCard variant="large" style={[styles.content, { padding }]}>
        <View style={styles.header}>
          <View style={[layout.spreadRow, layout.fill]}>
            <SubjectBadge subjectId={card.subjectId} />
            {status}
          </View>
          <View style={styles.actions}>
            <CardActionsButton variant="plain" card={card} onSheetClose={onCardChange} />
          </View>
        </View>
        {children}
      </SurfaceCard>
      <View style={[styles.edge, styles.secondCard]} />
      <View style={[styles.edge, styles.thirdCard]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, gap: 16 },
  header: { flexDirection: 'row' },
  actions: { marginVertical: -9, marginRight: -12 },
  edge: { height: 8, borderBottomLeftRadius: 8, borderBottomRightRadius: 8 },
  secondCard: { marginHorizontal: 22, backgroundColor: colors.accent },
  thirdCard: { marginHorizontal: 38, backgroundColor: colors.surfaceInverse },
}));
