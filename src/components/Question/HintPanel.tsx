import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { EntranceView } from '../EntranceView';

interface HintPanelProps {
  hints: string[];
  hintsUsed: number;
}

export function HintPanel({ hints, hintsUsed }: HintPanelProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const latestHint = hints[hintsUsed - 1];
  useEffect(() => {
    if (latestHint) {
      AccessibilityInfo.announceForAccessibility(latestHint);
    }
  }, [latestHint]);
  if (hintsUsed === 0) {
    return null;
  }
  return (
    <EntranceView style={styles.panel}>
      <View style={styles.header}>
        <Lightbulb size={16} color={colors.textOnAccentSubtle} />
        <AppText variant="footnote" weight="bold" color="textOnAccentSubtle" style={layout.fill}>
          {t('question.hintProgress', { number: hintsUsed, total: hints.length })}
        </AppText>
        {hints.map((_, index) => (
          <View key={index} style={[styles.step, index < hintsUsed && styles.usedStep]} />
        ))}
      </View>
      {hints.slice(0, hintsUsed).map((hint, index) => (
        <AppText key={index} color={index === hintsUsed - 1 ? 'textPrimary' : 'textMuted'}>
          {hint}
        </AppText>
      ))}
    </EntranceView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.accentSubtle,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  step: { width: 16, height: 5, borderRadius: 3, backgroundColor: colors.track },
  usedStep: { backgroundColor: colors.textOnAccentSubtle },
}));
