import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { Position } from './ChartMarks';

/** The space that a chart leaves above its highest value. */
export const TOOLTIP_HEIGHT = 34;

const LABEL_HEIGHT = 24;
const ARROW_SIZE = 6;

interface ChartTooltipProps extends Position {
  text: string;
  chartWidth: number;
}

/** Points at (`x`, `y`) from above, and stays within the chart's width. */
export function ChartTooltip({ x, y, text, chartWidth }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const left = clamp(x - labelWidth / 2, 0, chartWidth - labelWidth);
  return (
    <View
      aria-hidden
      style={[styles.container, { top: y - TOOLTIP_HEIGHT }, labelWidth === 0 && styles.unmeasured]}
    >
      <View
        onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
        style={[styles.label, { transform: [{ translateX: left }] }]}
      >
        <AppText variant="labelSmall" weight="bold" color="surface" maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
      <View style={[styles.arrow, { left: x - ARROW_SIZE / 2 }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  label: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  arrow: {
    position: 'absolute',
    top: LABEL_HEIGHT - 4,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    backgroundColor: colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
}));
