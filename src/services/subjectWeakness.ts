import { listSubjectTotals } from '../database/hourlyStatisticsRepository';
import { addDays } from '../domain/calendar';
import {
  rankSubjectWeakness,
  WEAKNESS_WINDOW_DAYS,
  type SubjectWeakness,
} from '../domain/subjectWeakness';
import { getToday } from './localTime';
import type { Services } from './services';

/** Ranks the subjects over the 30 days that end today, weakest first. */
export async function listSubjectWeaknesses({
  database,
  clock,
}: Services): Promise<SubjectWeakness[]> {
  const today = getToday(clock);
  return rankSubjectWeakness(
    await listSubjectTotals(database, addDays(today, 1 - WEAKNESS_WINDOW_DAYS), today),
  );
}
