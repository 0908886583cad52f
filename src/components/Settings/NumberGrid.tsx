import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A radio group of short numbers, six to a row. */
export function NumberGrid({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="footnote" color="textMuted">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onChange(value)}
            style={[layout.center, styles.cell, value === selectedValue && styles.selected]}
          >
            <AppText
              weight="semiBold"
              color={value === selectedValue ? 'textOnAction' : 'textPrimary'}
              maxFontSizeMultiplier={1.6}
            >
              {formatValue(value)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 6,
    padding: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  cell: { flexBasis: '16%', flexGrow: 1, minHeight: SIZES.touchTarget, borderRadius: RADII.input },
  selected: { backgroundColor: colors.actionPrimary },
}));
