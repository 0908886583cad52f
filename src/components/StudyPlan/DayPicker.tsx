import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { LocalDate } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

interface DayPickerProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DayPicker({ dates, selectedDate, onSelect }: DayPickerProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <SurfaceCard role="radiogroup" style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.grow}
      >
        {dates.map(date => {
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'weekdayMonthDay')}
              onPress={() => onSelect(date)}
              style={[layout.center, styles.day, isSelected && styles.selected]}
            >
              <AppText variant="labelSmall" color={isSelected ? 'textOnAccent' : 'textMuted'}>
                {formatDate(date, 'weekday')}
              </AppText>
              <AppText variant="heading" color={isSelected ? 'textOnAccent' : 'textPrimary'}>
                {Number(date.slice(-2))}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 4 },
  day: { flexGrow: 1, minWidth: 45, minHeight: 56, padding: 4, borderRadius: RADII.button },
  selected: { backgroundColor: colors.accent },
}));
