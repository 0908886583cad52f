import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  description?: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows the selected value, and opens a sheet to select another. */
export function OptionRow<Value extends string | number>({
  icon,
  title,
  description,
  values,
  selectedValue,
  formatValue,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectValue = (value: Value): void => {
    setIsSheetOpen(false);
    onChange(value);
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatValue(selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          {description !== undefined && <AppText color="textMuted">{description}</AppText>}
          <View role="radiogroup" aria-label={title}>
            {values.map(value => (
              <Touchable
                key={value}
                role="radio"
                aria-checked={value === selectedValue}
                onPress={() => selectValue(value)}
              >
                <ListRow
                  title={formatValue(value)}
                  trailing={<SelectionMark isSelected={value === selectedValue} />}
                />
              </Touchable>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
