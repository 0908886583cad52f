import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SubjectId } from '../../domain/catalog';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';
import { TapGuard } from '../TapGuard';

interface FlashcardProps {
  subjectId: SubjectId;
  /** Shown opposite the subject. */
  status: ReactNode;
}

/** The frame of both sides of a card, drawn as the top of a deck. */
export function Flashcard({
  subjectId,
  status,
  children,
}: PropsWithChildren<FlashcardProps>): ReactElement {
  const styles = useStyles();
  return (
    <TapGuard style={layout.grow}>
      <SurfaceCard variant="large" style={styles.card}>
        <View style={layout.spreadRow}>
          <SubjectBadge subjectId={subjectId} />
          {status}
        </View>
        {children}
      </SurfaceCard>
      <View style={[styles.edge, styles.secondCard]} />
      <View style={[styles.edge, styles.thirdCard]} />
    </TapGuard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexGrow: 1, gap: 16, padding: SPACING.flashcardPadding },
  edge: { height: 8, borderBottomLeftRadius: 8, borderBottomRightRadius: 8 },
  secondCard: { marginHorizontal: 22, backgroundColor: colors.accent },
  thirdCard: { marginHorizontal: 38, backgroundColor: colors.surfaceInverse },
}));
