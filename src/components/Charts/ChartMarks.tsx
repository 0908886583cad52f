import { memo, type ReactElement } from 'react';
import { Circle, Line, Text } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { FONT_FAMILIES, TYPOGRAPHY } from '../../theme/tokens';

export const VALUE_AXIS_WIDTH = 40;

export interface Position {
  x: number;
  y: number;
}

interface ChartLabelProps extends Position {
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  isEmphasized?: boolean;
}

/** `y` is the text's baseline. */
export const ChartLabel = memo(function ChartLabelView({
  x,
  y,
  text,
  anchor = 'middle',
  isEmphasized = false,
}: ChartLabelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={TYPOGRAPHY.labelSmall.fontSize}
      fontFamily={isEmphasized ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
      fill={isEmphasized ? colors.textPrimary : colors.textMuted}
    >
      {text}
    </Text>
  );
});

interface GridLineProps {
  y: number;
  width: number;
  label: string;
  isThreshold?: boolean;
}

export const GridLine = memo(function GridLineView({
  y,
  width,
  label,
  isThreshold = false,
}: GridLineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Line
        x1={VALUE_AXIS_WIDTH}
        x2={width}
        y1={y}
        y2={y}
        stroke={isThreshold ? colors.borderStrong : colors.border}
        strokeDasharray={isThreshold ? [2, 4] : undefined}
      />
      <ChartLabel x={VALUE_AXIS_WIDTH - 7} y={y + 4} anchor="end" text={label} />
    </>
  );
});

interface PointMarkerProps extends Position {
  radius: number;
  isSelected?: boolean;
}

export function PointMarker({ x, y, radius, isSelected = false }: PointMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={isSelected ? colors.accent : colors.surface}
      stroke={colors.chartPrimary}
      strokeWidth={2}
    />
  );
}
