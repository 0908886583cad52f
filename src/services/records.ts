import { buildRecordUpserts, getRecordId, getRecordsById } from '../database/recordRepository';
import type { RecordChange } from '../domain/syncRecord';
import { createLaterTimestamp } from '../domain/timestamp';
import type { Services } from './services';

/** Stores `changes` in one transaction, each stamped later than the version that it replaces. */
export function saveRecords({ database, clock }: Services, changes: RecordChange[]): Promise<void> {
  return database.runTransaction(async transaction => {
    const storedRecords = await getRecordsById(database, changes);
    const records = changes.map(change => {
      const storedRecord = storedRecords.get(getRecordId(change));
      const earlierTimestamps = storedRecord ? [storedRecord.updatedAt] : [];
      return { ...change, updatedAt: createLaterTimestamp(clock.getEpochMs(), earlierTimestamps) };
    });
    transaction.addStatements(buildRecordUpserts(records, 'pending'));
  });
}
