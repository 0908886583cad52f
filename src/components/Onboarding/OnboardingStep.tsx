import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { AppBar, ScreenContainer, ScreenScroll } from '../Screen';

const STEP_NUMBERS = [1, 2];

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  description: string;
  footer: ReactNode;
  onSkip: () => void;
}

export function OnboardingStep({
  stepNumber,
  title,
  description,
  footer,
  onSkip,
  children,
}: PropsWithChildren<OnboardingStepProps>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const header = (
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
  return (
    <ScreenContainer header={header} footer={footer}>
      <ScreenScroll>
        <View style={styles.introduction}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText color="textMuted">{description}</AppText>
        </View>
        {children}
      </ScreenScroll>
    </ScreenContainer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  skip: { paddingRight: 0, minWidth: 44 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.track },
  reachedDot: { backgroundColor: colors.textPrimary },
  currentDot: { width: 28 },
  introduction: { gap: 8, marginTop: 10, marginBottom: 8 },
}));
