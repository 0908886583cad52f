import { clamp } from 'es-toolkit/math';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../theme/layout';
import { useProgressColors, type ProgressProps } from '../ProgressBar';

/** `children` are centred inside the ring. */
export function ProgressRing({
  ratio,
  tone,
  thickness = 6,
  size,
  children,
}: PropsWithChildren<ProgressProps & { size: number }>): ReactElement {
  const { foreground, background } = useProgressColors(tone);
  const center = size / 2;
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: thickness, fill: 'none' };
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={background} />
        {ratio > 0 && (
          <Circle
            {...circleProps}
            stroke={foreground}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(ratio, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>{children}</View>
    </View>
  );
}
