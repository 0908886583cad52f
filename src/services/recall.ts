import { findRecordValue } from '../database/recordRepository';
import type { RecallResult } from '../domain/syncRecord';
import { getToday } from './localTime';
import { saveRecords } from './records';
import type { Services } from './services';

export interface RecallAttempt extends Omit<RecallResult, 'recalledOn'> {
  theoryId: string;
}

export function saveRecallResult(
  services: Services,
  { theoryId, recalledCount, keyPointCount }: RecallAttempt,
): Promise<void> {
  const value = { recalledCount, keyPointCount, recalledOn: getToday(services.clock) };
  return saveRecords(services, [{ kind: 'recallResult', key: theoryId, value }]);
}

export function findRecallResult(
  { database }: Services,
  theoryId: string,
): Promise<RecallResult | null> {
  return findRecordValue(database, 'recallResult', theoryId);
}
