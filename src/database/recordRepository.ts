import { groupBy } from 'es-toolkit/array';
import type { RecordKind, RecordValues, SyncRecord } from '../domain/syncRecord';
import type { SqlStatement } from '../types/database';
import { buildChallengeRunProjection } from './challengeRunRepository';
import type { Database } from './database';
import { buildOwnCardProjection } from './ownCardProjection';
import { buildInserts, buildListStatements, selectAllRows, type SyncStatus } from './sql';

type RecordReference = Pick<SyncRecord, 'kind' | 'key'>;

export interface RecordRow extends RecordReference {
  value: string | null;
  updatedAt: string;
}

export const RECORD_COLUMNS = 'kind, key, value, updated_at AS updatedAt';

export function parseRecordRow(row: RecordRow): SyncRecord {
  return { ...row, value: row.value === null ? null : JSON.parse(row.value) };
}

export function getRecordId({ kind, key }: RecordReference): string {
  return `${kind}/${key}`;
}

export function buildRecordUpserts(records: SyncRecord[], syncStatus: SyncStatus): SqlStatement[] {
  const rows = records.map(record => ({
    kind: record.kind,
    key: record.key,
    value: record.value === null ? null : JSON.stringify(record.value),
    updated_at: record.updatedAt,
    sync_status: syncStatus,
  }));
  return [
    ...buildInserts('records', 'REPLACE', rows),
    ...buildChallengeRunProjection(records),
    ...buildOwnCardProjection(records),
  ];
}

/** Returns the stored versions of `references`, tombstones included, keyed by `getRecordId`. */
export async function getRecordsById(
  database: Database,
  references: RecordReference[],
): Promise<Map<string, SyncRecord>> {
  const queries = Object.entries(groupBy(references, reference => reference.kind)).flatMap(
    ([kind, group]) =>
      buildListStatements(
        group.map(reference => reference.key),
        keys => `SELECT ${RECORD_COLUMNS} FROM records WHERE kind = ? AND key IN ${keys}`,
        [kind],
      ),
  );
  const rows = await selectAllRows<RecordRow>(database, queries);
  return new Map(rows.map(row => [getRecordId(row), parseRecordRow(row)]));
}

/** Returns the values of `kind` by key, without tombstones. */
export async function getRecordValues<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
): Promise<Map<string, RecordValues[Kind]>> {
  const rows = await database.selectRows<{ key: string; value: string }>(
    'SELECT key, value FROM records WHERE kind = ? AND value IS NOT NULL',
    [kind],
  );
  return new Map(rows.map(row => [row.key, JSON.parse(row.value)]));
}

export async function findRecordValue<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  key: string,
): Promise<RecordValues[Kind] | null> {
  const [row] = await database.selectRows<{ value: string }>(
    'SELECT value FROM records WHERE kind = ? AND key = ? AND value IS NOT NULL',
    [kind, key],
  );
  return row ? JSON.parse(row.value) : null;
}
