import { listWeekdayHourCounts } from '../database/hourlyStatisticsRepository';
import { selectGoldenHours, type GoldenHour } from '../domain/timeOfDay';
import type { Services } from './services';

/** Lists up to two hours, most accurate first. It is empty until an hour has enough answers. */
export async function listGoldenHours({ database }: Services): Promise<GoldenHour[]> {
  return selectGoldenHours(await listWeekdayHourCounts(database));
}
