import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReviewStore } from '../../store/reviewStore';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { AppBar } from '../Screen';

interface SessionBarProps {
  store: ReviewStore;
  cardCount: number;
}

const SessionBarContent = memo(function SessionBarContentView({
  store,
  cardCount,
  cardIndex,
  canUndo,
}: SessionBarProps & { cardIndex: number; canUndo: boolean }): ReactElement {
  const { t } = useTranslation();
  const { finishReview, undoGrade } = store.getState();
  const undoButton = (
    <IconButton icon={Undo2} label={t('review.undo')} isDisabled={!canUndo} onPress={undoGrade} />
  );
  return (
    <AppBar onClose={finishReview} trailing={undoButton}>
      <View
        accessible
        role="progressbar"
        aria-label={t('review.progress', { number: cardIndex + 1, total: cardCount })}
        style={styles.progress}
      >
        <AppText variant="label" align="center" maxFontSizeMultiplier={1.5}>
          {cardIndex + 1}
          <AppText variant="label" color="textMuted">{` / ${cardCount}`}</AppText>
        </AppText>
        <ProgressBar ratio={cardIndex / cardCount} />
      </View>
    </AppBar>
  );
});

/** Updates just after the card does, so that it does not delay the card. */
export function SessionBar({ store, cardCount }: SessionBarProps): ReactElement {
  const cardIndex = useDeferredValue(useStore(store, state => state.attempt?.cardIndex ?? 0));
  const canUndo = useDeferredValue(useStore(store, state => state.gradedAttempts.length > 0));
  return (
    <SessionBarContent
      store={store}
      cardCount={cardCount}
      cardIndex={cardIndex}
      canUndo={canUndo}
    />
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, paddingHorizontal: 16 } });
