import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { createPage, type Page, type PageRequest } from './pagination.js';
import type { ConflictResolver } from './recordConflicts.js';
import type { RecordKind, SyncRecord } from './recordSchemas.js';
import { insertSequencedRows } from './sequences.js';
import { records } from './tables.js';

function parseRow({ kind, key, valueJson, updatedAt }: typeof records.$inferSelect): SyncRecord {
  return { kind, key, value: JSON.parse(valueJson), updatedAt: updatedAt.toISOString() };
}

function getRecordId({ kind, key }: SyncRecord): string {
  return `${kind}/${key}`;
}

async function findStoredVersions(
  database: Queryable,
  userId: string,
  incomingRecords: SyncRecord[],
): Promise<Map<string, SyncRecord>> {
  const keys = incomingRecords.map(record => record.key);
  const rows = await database
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.key, keys)));
  return new Map(rows.map(parseRow).map(record => [getRecordId(record), record]));
}

/** The caller holds the user's lock. */
export async function storeRecords(
  transaction: Queryable,
  userId: string,
  incomingRecords: SyncRecord[],
  resolveConflict: ConflictResolver,
): Promise<void> {
  const storedVersions = await findStoredVersions(transaction, userId, incomingRecords);
  const newVersions = new Map<string, SyncRecord>();
  for (const incoming of incomingRecords) {
    const recordId = getRecordId(incoming);
    const current = newVersions.get(recordId) ?? storedVersions.get(recordId);
    const resolved = current ? resolveConflict(current, incoming) : incoming;
    if (resolved !== current) {
      newVersions.set(recordId, resolved);
    }
  }
  await insertSequencedRows(
    transaction,
    userId,
    [...newVersions.values()].map(record => ({ ...record, value: JSON.stringify(record.value) })),
    { kind: 'text', key: 'text', value: 'text', updatedAt: 'timestamptz' },
    sql`INSERT INTO records (user_id, sequence, kind, key, value_json, updated_at)
      SELECT * FROM sequenced_rows
      ON CONFLICT (user_id, kind, key) DO UPDATE SET
        sequence = excluded.sequence,
        value_json = excluded.value_json,
        updated_at = excluded.updated_at`,
  );
}

export async function getRecordPage(
  database: Queryable,
  userId: string,
  request: PageRequest,
): Promise<Page<SyncRecord>> {
  const rows = await database
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.sequence, request.afterSequence)))
    .orderBy(records.sequence)
    .limit(request.limit + 1);
  return createPage(
    rows.map(row => ({ sequence: row.sequence, item: parseRow(row) })),
    request,
  );
}

/** Includes tombstones. */
export async function listRecords(
  database: Queryable,
  userId: string,
  kinds: RecordKind[],
): Promise<SyncRecord[]> {
  const rows = await database
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.kind, kinds)))
    .orderBy(records.kind, records.key);
  return rows.map(parseRow);
}
