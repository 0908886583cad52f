import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { layout } from '../../theme/layout';
import type { Tone } from '../../theme/theme';
import { ChoiceChip } from '../ChoiceChip';

interface ChipGridProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; tone?: Tone }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** Radio chips in two columns, or in one with large text. */
export function ChipGrid<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: ChipGridProps<Value>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label={label} style={isCompact ? layout.stack : layout.grid}>
      {options.map(({ value, ...chipProps }) => (
        <View key={value} style={!isCompact && layout.gridCell}>
          <ChoiceChip
            {...chipProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </View>
  );
}
