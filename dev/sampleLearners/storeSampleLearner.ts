import type { Database } from '../../src/database/database';
import { buildRecordUpserts } from '../../src/database/recordRepository';
import { v4 as createUuid } from 'uuid';
import { addDays, MS_PER_DAY } from '../../src/domain/calendar';
import type { RecordChange } from '../../src/domain/syncRecord';
import type { DeviceSettings } from '../../src/services/deviceSettings';
import { getTimestamp, getToday } from '../../src/services/localTime';
import { buildLogChanges } from '../../src/services/reviewLogs';
import type { PlatformServices } from '../../src/types/platformServices';
import { generateHistory } from './generateHistory';
import type { SampleLearner } from './learners';

/** Writes the learner's history into `database`, and returns the matching device settings. */
export async function storeSampleLearner(
  {
    database,
    clock,
    catalogSeed,
  }: Pick<PlatformServices, 'clock' | 'catalogSeed'> & { database: Database },
  learner: SampleLearner,
): Promise<Partial<DeviceSettings>> {
  const today = getToday(clock);
  const history = generateHistory(
    await catalogSeed.loadTheories(),
    today,
    clock.getUtcOffsetMinutes(),
    learner,
  );
  const trialStartedAt = new Date(clock.getEpochMs() - learner.dayCount * MS_PER_DAY).toISOString();
  const changes: RecordChange[] = [
    { kind: 'profile', key: 'nickname', value: 'Owl27' },
    { kind: 'profile', key: 'examDate', value: addDays(today, learner.daysToExam) },
    { kind: 'profile', key: 'newCardsPerDay', value: learner.newCardsPerDay },
    { kind: 'profile', key: 'trialStartedAt', value: trialStartedAt },
    ...history.challengeRuns.map((value): RecordChange => ({
      kind: 'challengeRun',
      key: createUuid(),
      value,
    })),
  ];
  const records = changes.map(change => ({ ...change, updatedAt: getTimestamp(clock) }));
  await database.commitStatements([
    ...buildLogChanges([], history.logs),
    ...buildRecordUpserts(records, 'pending'),
  ]);
  return { isOnboarded: true, trialStartedAt };
}
