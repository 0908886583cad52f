import type { Database } from '../database/database';
import { listDueCounts, type DueCount } from '../database/dueForecastRepository';
import {
  findFirstAnswerDate,
  getTotals,
  listDateTotals,
  listHourTotals,
  listWeekdayHourCounts,
} from '../database/hourlyStatisticsRepository';
import type { AnswerTotals } from '../domain/answerTotals';
import { addDays, listDates, type LocalDate } from '../domain/calendar';
import {
  fillBuckets,
  getBaselinePeriod,
  getPeriod,
  sumTotals,
  type BucketTotals,
  type Period,
  type PeriodUnit,
} from '../domain/period';
import type { SubjectWeakness } from '../domain/subjectWeakness';
import {
  buildAccuracyHeatmap,
  selectGoldenHours,
  type GoldenHour,
  type HeatmapRow,
} from '../domain/timeOfDay';
import { getToday } from './localTime';
import type { Services } from './services';
import { listSubjectWeaknesses } from './subjectWeakness';

const FORECAST_DAY_COUNT = 7;

export interface PeriodStatistics {
  period: Period;
  buckets: BucketTotals[];
  totals: AnswerTotals;
  /** The first date with an answer in all history; null when there is none. */
  firstAnswerDate: LocalDate | null;
}

export interface Statistics extends PeriodStatistics {
  baselinePeriod: Period;
  baselineTotals: AnswerTotals;
}

/** The statistics that do not depend on the selected period. */
export interface StudyOverview {
  weaknesses: SubjectWeakness[];
  heatmap: HeatmapRow[];
  goldenHours: GoldenHour[];
  dueForecast: DueCount[];
}

export async function getPeriodStatistics(
  { database }: Services,
  period: Period,
): Promise<PeriodStatistics> {
  const [storedBuckets, firstAnswerDate] = await Promise.all([
    period.unit === 'day'
      ? listHourTotals(database, period.startDate)
      : listDateTotals(database, period.startDate, period.endDate),
    findFirstAnswerDate(database),
  ]);
  const buckets = fillBuckets(period, storedBuckets);
  return { period, buckets, totals: sumTotals(buckets), firstAnswerDate };
}

async function getDueForecast(database: Database, today: LocalDate): Promise<DueCount[]> {
  const endDate = addDays(today, FORECAST_DAY_COUNT - 1);
  const dueCounts = await listDueCounts(database, today, endDate);
  return listDates(today, endDate).map(
    date => dueCounts.find(dueCount => dueCount.date === date) ?? { date, cardCount: 0 },
  );
}

/** `offset` is 0 for the current period, -1 for the one before it, and so on. */
export async function getStatistics(
  services: Services,
  unit: PeriodUnit,
  offset: number,
): Promise<Statistics> {
  const { database, clock } = services;
  const today = getToday(clock);
  const period = getPeriod(unit, today, offset);
  const baselinePeriod = getBaselinePeriod(period, today);
  const [periodStatistics, baselineTotals] = await Promise.all([
    getPeriodStatistics(services, period),
    getTotals(database, baselinePeriod.startDate, baselinePeriod.endDate),
  ]);
  return { ...periodStatistics, baselinePeriod, baselineTotals };
}

export async function getStudyOverview(services: Services): Promise<StudyOverview> {
  const { database, clock } = services;
  const [weaknesses, weekdayHourCounts, dueForecast] = await Promise.all([
    listSubjectWeaknesses(services),
    listWeekdayHourCounts(database),
    getDueForecast(database, getToday(clock)),
  ]);
  return {
    weaknesses,
    heatmap: buildAccuracyHeatmap(weekdayHourCounts),
    goldenHours: selectGoldenHours(weekdayHourCounts),
    dueForecast,
  };
}
