import { defineMetadataEntry } from '../../database/metadataRepository';
import { buildRecordUpserts, getRecordsById } from '../../database/recordRepository';
import { createLaterTimestamp } from '../../domain/timestamp';
import type { SqlStatement } from '../../types/database';
import type { Services } from '../services';

const reportedTimeZoneEntry = defineMetadataEntry<string>('reportedTimeZone');

/**
 * Writes the profile's time zone when this device's own has changed. A comparison with the profile
 * would make two devices in different zones overwrite each other in every run.
 */
export async function buildTimeZoneUpdate({ database, clock }: Services): Promise<SqlStatement[]> {
  const timeZone = clock.getTimeZone();
  if ((await reportedTimeZoneEntry.getValue(database)) === timeZone) {
    return [];
  }
  const change = { kind: 'profile', key: 'timeZone', value: timeZone } as const;
  const storedRecords = [...(await getRecordsById(database, [change])).values()];
  const updatedAt = createLaterTimestamp(
    clock.getEpochMs(),
    storedRecords.map(record => record.updatedAt),
  );
  return [
    ...buildRecordUpserts([{ ...change, updatedAt }], 'pending'),
    ...reportedTimeZoneEntry.buildUpdate(timeZone),
  ];
}
