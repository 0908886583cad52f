import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChallengeScore } from '../../domain/challenge';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CountdownRing } from './CountdownRing';

interface ChallengeBarProps {
  remainingSeconds: number;
  score: ChallengeScore;
  onClose: () => void;
}

export function ChallengeBar({
  remainingSeconds,
  score,
  onClose,
}: ChallengeBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { correctCount } = score;
  const wrongCount = score.answeredCount - correctCount;
  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <CountdownRing remainingSeconds={remainingSeconds} />
      <View style={layout.fill}>
        <View
          accessible
          role="img"
          aria-label={t('challenge.run.answerCounts', { correctCount, wrongCount })}
          style={styles.answerCounts}
        >
          <Check size={16} strokeWidth={2.5} color={colors.success} />
          <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2} style={styles.spaced}>
            {correctCount}
          </AppText>
          <X size={16} strokeWidth={2.5} color={colors.danger} />
          <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
            {wrongCount}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', paddingVertical: 6 },
  answerCounts: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 3,
    minHeight: 36,
    marginTop: 4,
    paddingHorizontal: 11,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  spaced: { marginRight: 5 },
}));
