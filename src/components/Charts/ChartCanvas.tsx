import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { MOTION } from '../../theme/tokens';
import { EntranceView } from '../EntranceView';

interface ChartCanvasProps {
  height: number;
  /** The text alternative. Omit it when the chart's own controls describe its values. */
  description?: string;
  children: (width: number) => ReactNode;
}

/** Measures the available width, then draws its layers on top of each other. */
export function ChartCanvas({ height, description, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  const isImage = description !== undefined;
  return (
    <View
      accessible={isImage}
      role={isImage ? 'img' : undefined}
      aria-label={description}
      // A hidden screen reports a width of 0, which would restart the entrance on return.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height }}
    >
      {width > 0 && children(width)}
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
  const layer = <ChartLayer>{children}</ChartLayer>;
  return useReducedMotion() ? (
    <EntranceView style={StyleSheet.absoluteFill}>{layer}</EntranceView>
  ) : (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.entrance, { transformOrigin: `50% ${baselineY}px` }]}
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
