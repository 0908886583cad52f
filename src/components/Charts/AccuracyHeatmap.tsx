import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDates } from '../../domain/calendar';
import { getPeriod } from '../../domain/period';
import type { HeatmapRow } from '../../domain/timeOfDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { MISSING_VALUE } from '../../i18n/statisticsDescriptions';
import { useToday } from '../../store/learnerStore';
import { HEATMAP_LEVELS } from '../../theme/heatmapColors';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText, type AppTextProps } from '../AppText';

// Seven columns leave no room for larger text. Each cell has a label for screen readers.
function GridText(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="labelSmall"
      weight="medium"
      color="textMuted"
      maxFontSizeMultiplier={1}
      {...textProps}
    />
  );
}

function HeatmapCell({ name, accuracy }: { name: string; accuracy: number | null }): ReactElement {
  const { t } = useTranslation();
  const { tones, isDark } = useAppTheme();
  const percent = accuracy === null ? null : Math.round(accuracy * 100);
  const level = HEATMAP_LEVELS.filter(
    ({ minPercent }) => percent !== null && percent >= minPercent,
  ).at(-1);
  const { foreground, background } = level?.[isDark ? 'dark' : 'light'] ?? tones.neutral;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${percent === null ? t('stats.noAnswers') : `${percent}%`}`}
      style={[layout.center, styles.cell, { backgroundColor: background }]}
    >
      <GridText weight={percent === null ? 'regular' : 'bold'} style={{ color: foreground }}>
        {percent ?? MISSING_VALUE}
      </GridText>
    </View>
  );
}

export function HeatmapLegend(): ReactElement {
  const { isDark } = useAppTheme();
  return (
    <View aria-hidden style={styles.row}>
      <GridText>{`<${HEATMAP_LEVELS[1].minPercent}`}</GridText>
      {HEATMAP_LEVELS.map(({ minPercent, light, dark }) => (
        <View
          key={minPercent}
          style={[styles.swatch, { backgroundColor: (isDark ? dark : light).background }]}
        />
      ))}
      <GridText>{`${HEATMAP_LEVELS[HEATMAP_LEVELS.length - 1].minPercent}%+`}</GridText>
    </View>
  );
}

export function AccuracyHeatmap({ rows }: { rows: HeatmapRow[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const week = getPeriod('week', useToday(), 0);
  const weekdays = listDates(week.startDate, week.endDate).map(date => formatDate(date, 'weekday'));
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.header}>
        {weekdays.map(weekday => (
          <GridText key={weekday} align="center" style={layout.fill}>
            {weekday}
          </GridText>
        ))}
      </View>
      {rows.map(({ dayPart, accuracies }) => {
        const dayPartName = t(`stats.timeOfDay.${dayPart.name}`);
        return (
          <View key={dayPart.name} style={styles.row}>
            <View accessible style={styles.rowLabel}>
              <GridText color="textPrimary">{dayPartName}</GridText>
              <GridText weight="regular">{`${dayPart.startHour}–${dayPart.endHour}`}</GridText>
            </View>
            {accuracies.map((accuracy, index) => (
              <HeatmapCell
                key={index}
                name={`${weekdays[index]} ${dayPartName}`}
                accuracy={accuracy}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const CELL_GAP = 3;
const ROW_LABEL_WIDTH = 52;

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  header: {
    flexDirection: 'row',
    marginLeft: ROW_LABEL_WIDTH + CELL_GAP / 2,
    marginRight: -CELL_GAP / 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  rowLabel: { width: ROW_LABEL_WIDTH },
  cell: { flex: 1, height: 34, borderRadius: RADII.small },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
