import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHALLENGE_DURATION_SECONDS } from '../../domain/challenge';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';

const WARNING_SECONDS = 10;

export function CountdownRing({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isSmall = useIsShortWindow();
  const isExpiring = remainingSeconds <= WARNING_SECONDS;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('challenge.run.remainingSeconds', { count: remainingSeconds })}
      style={styles.disc}
    >
      <ProgressRing
        size={isSmall ? 46 : 88}
        thickness={isSmall ? 4 : 8}
        ratio={remainingSeconds / CHALLENGE_DURATION_SECONDS}
        tone={isExpiring ? 'danger' : undefined}
      >
        <AppText
          variant={isSmall ? 'heading' : 'titleLarge'}
          color={isExpiring ? 'danger' : 'textPrimary'}
          maxFontSizeMultiplier={1.2}
          style={styles.seconds}
        >
          {remainingSeconds}
        </AppText>
        {!isSmall && (
          <AppText
            variant="labelSmall"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.unit}
          >
            {t('challenge.run.secondsUnit')}
          </AppText>
        )}
      </ProgressRing>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  disc: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
  seconds: { fontVariant: ['tabular-nums'] },
  unit: { marginTop: -4 },
}));
