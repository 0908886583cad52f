import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { MOTION, SPACING } from '../../theme/tokens';
import { EntranceView } from '../EntranceView';

// The screen's padding, and a SurfaceCard's padding and border, on both sides.
const CARD_CONTENT_MARGIN = 2 * (SPACING.screenPadding + SPACING.cardPadding + 1);

interface ChartCanvasProps {
  height: number;
  /** The text alternative. Omit it when the chart's own controls describe its values. */
  description?: string;
  children: (width: number) => ReactNode;
}

/** Draws its layers on top of each other, at the width of a card until it has been measured. */
export function ChartCanvas({ height, description, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width - CARD_CONTENT_MARGIN);
  const isImage = description !== undefined;
  return (
    <View
      accessible={isImage}
      role={isImage ? 'img' : undefined}
      aria-label={description}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height }}
    >
      {children(width)}
    </View>
  );
}

export function ChartLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

/** A layer that grows from `baselineY`, an integer, when it is first displayed. */
export function AnimatedChartLayer({
  baselineY,
  children,
}: PropsWithChildren<{ baselineY: number }>): ReactElement {
  const isDisplayed = useHasBeenFocused();
  const layer = <ChartLayer>{children}</ChartLayer>;
  return useReducedMotion() ? (
    <EntranceView entrance={isDisplayed ? 'fade' : null} style={StyleSheet.absoluteFill}>
      {layer}
    </EntranceView>
  ) : (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        isDisplayed && styles.entrance,
        { transformOrigin: `50% ${baselineY}px` },
      ]}
    >
      {layer}
    </Animated.View>
  );
}

const styles = css.create({
  entrance: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scaleY: 0.05 }] } }),
    animationDuration: MOTION.chartDurationMs,
    animationTimingFunction: 'ease-out',
  },
});
