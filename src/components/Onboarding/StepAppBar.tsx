import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyleHook } from '../../theme/theme';
import { Button } from '../Button';
import { AppBar } from '../Screen';

const STEP_NUMBERS = [1, 2, 3];

interface StepAppBarProps {
  stepNumber: number;
  onSkip: () => void;
}

export function StepAppBar({ stepNumber, onSkip }: StepAppBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <AppBar
      trailing={
        <Button variant="text" label={t('common.skip')} onPress={onSkip} style={styles.skip} />
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { number: stepNumber, total: STEP_NUMBERS.length })}
        style={styles.dots}
      >
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[
              styles.dot,
              number <= stepNumber && styles.reachedDot,
              number === stepNumber && styles.currentDot,
            ]}
          />
        ))}
      </View>
    </AppBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  skip: { paddingRight: 0, minWidth: 44 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.track },
  reachedDot: { backgroundColor: colors.textPrimary },
  currentDot: { width: 28 },
}));
