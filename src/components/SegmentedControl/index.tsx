import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'textOnAction' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: SIZES.touchTarget, borderRadius: RADII.input },
  selected: { backgroundColor: colors.actionPrimary },
}));
