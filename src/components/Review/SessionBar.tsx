import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { AppBar } from '../Screen';

interface SessionBarProps {
  cardIndex: number;
  cardCount: number;
  canUndo: boolean;
  onUndo: () => void;
  onClose: () => void;
}

export function SessionBar({
  cardIndex,
  cardCount,
  canUndo,
  onUndo,
  onClose,
}: SessionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppBar
      onClose={onClose}
      trailing={
        <IconButton icon={Undo2} label={t('review.undo')} isDisabled={!canUndo} onPress={onUndo} />
      }
    >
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
}

const styles = StyleSheet.create({ progress: { gap: 6, paddingHorizontal: 16 } });
