import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { chunk } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  addDays,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

// Below this screen width, seven touch targets fit only without the usual padding.
const MIN_PADDED_WIDTH = 375;

interface CalendarPickerProps {
  selectedDate: LocalDate | null;
  /** Its month is shown first. */
  initialDate: LocalDate;
  minDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Rows start on Sunday, as on a printed calendar. */
function listCalendarRows(monthStart: LocalDate): LocalDate[][] {
  const getSunday = (date: LocalDate): LocalDate => addDays(getWeekStart(addDays(date, 1)), -1);
  const monthEnd = addDays(getMonthStart(monthStart, 1), -1);
  return chunk(listDates(getSunday(monthStart), addDays(getSunday(monthEnd), 6)), 7);
}

export function CalendarPicker({
  selectedDate,
  initialDate,
  minDate,
  onSelect,
}: CalendarPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WIDTH;
  const rows = listCalendarRows(monthStart);

  function renderDay(date: LocalDate): ReactElement {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected = date === selectedDate;
    const isDisabled = date < minDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDate(date, 'yearMonthDay')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <View style={[layout.center, styles.day, isSelected && styles.selectedDay]}>
          <AppText
            weight={isSelected ? 'bold' : 'medium'}
            color={isSelected ? 'iconOnAction' : 'textPrimary'}
            maxFontSizeMultiplier={1.4}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <SurfaceCard style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="heading" style={layout.fill}>
          {formatDate(monthStart, 'yearMonth')}
        </AppText>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {rows[0].map(date => (
          <AppText
            key={date}
            variant="labelSmall"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={layout.fill}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {rows.map(dates => (
        <View key={dates[0]} style={styles.row}>
          {dates.map(renderDay)}
        </View>
      ))}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 12, gap: 8 },
  narrowCard: { marginHorizontal: -15, paddingHorizontal: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 1 },
  day: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  selectedDay: { borderRadius: RADII.pill, backgroundColor: colors.actionPrimary },
  disabled: { opacity: 0.35 },
}));
