import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { MOTION, RADII } from '../../theme/tokens';
import { SurfaceCard } from '../SurfaceCard';

/**
 * Pulses its placeholder blocks. A load that ends quickly shows nothing, and neither does a screen
 * that is not focused, whose query may stay pending until it is.
 */
export function LoadingPlaceholder({ children }: PropsWithChildren): ReactElement | null {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  if (!useHasElapsed(MOTION.placeholderDelayMs, isFocused)) {
    return null;
  }
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.stack, !isMotionReduced && styles.pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function PlaceholderBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: DimensionValue;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={{ width, height, borderRadius: RADII.small, backgroundColor: colors.skeletonFill }}
    />
  );
}

/** The shape of a card with a title and a body of `bodyHeight`. */
export function PlaceholderCard({ bodyHeight }: { bodyHeight: number }): ReactElement {
  return (
    <SurfaceCard>
      <PlaceholderBlock width="40%" height={20} />
      <PlaceholderBlock height={bodyHeight} />
    </SurfaceCard>
  );
}

/** The shape of a ListCard. */
export function PlaceholderList({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SurfaceCard style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[layout.row, layout.stack]}>
          <PlaceholderBlock width={40} height={40} />
          <View style={styles.rowText}>
            <PlaceholderBlock width="55%" height={14} />
            <PlaceholderBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = css.create({
  pulse: {
    animationName: { '50%': { opacity: 0.55 } },
    animationDuration: MOTION.pulseDurationMs,
    animationIterationCount: 'infinite',
  },
  list: { gap: 20 },
  rowText: { flex: 1, gap: 8 },
});
