import type { CardState } from '../domain/cardState';
import type { ReviewLog } from '../domain/reviewLog';
import type { SyncRecord } from '../domain/syncRecord';
import type { SqlStatement } from '../types/database';
import { CARD_STATE_COLUMNS, parseCardStateRow } from './cardStateRepository';
import type { Database } from './database';
import {
  getRecordId,
  getRecordsById,
  parseRecordRow,
  RECORD_COLUMNS,
  type RecordRow,
} from './recordRepository';
import { LOG_COLUMNS, parseLogRow } from './reviewLogRepository';
import { buildListStatements, selectAllRows, type SqlRow, type SyncStatus } from './sql';

const UPLOAD_BATCH_SIZE = 500;
// A record can be 16 KB, and a batch must upload within the request timeout on a slow network.
const RECORD_BATCH_SIZE = 50;
const PENDING_CLAUSE = "WHERE sync_status = 'pending'";
const QUEUE_TABLES = ['review_logs', 'records', 'card_states'];

/** The rows of one table that wait for upload. */
export interface SyncQueue<Item> {
  getId(item: Item): string;
  listPendingBatch(database: Database): Promise<Item[]>;
  listStoredVersions(database: Database, items: Item[]): Promise<Item[]>;
  buildStatusUpdates(items: Item[], syncStatus: SyncStatus): SqlStatement[];
}

interface QueueTable<Item> {
  table: string;
  idColumn: string;
  columns: string;
  parseRow(row: SqlRow<Item>): Item;
  getId(item: Item): string;
}

function defineQueue<Item>(queueTable: QueueTable<Item>): SyncQueue<Item> {
  const { table, idColumn, columns, parseRow, getId } = queueTable;
  const selectClause = `SELECT ${columns} FROM ${table}`;
  const selectItems = async (database: Database, queries: SqlStatement[]): Promise<Item[]> =>
    (await selectAllRows<SqlRow<Item>>(database, queries)).map(parseRow);
  return {
    getId,
    listPendingBatch: database =>
      selectItems(database, [
        { sql: `${selectClause} ${PENDING_CLAUSE} LIMIT ${UPLOAD_BATCH_SIZE}` },
      ]),
    listStoredVersions: (database, items) =>
      selectItems(
        database,
        buildListStatements(items.map(getId), ids => `${selectClause} WHERE ${idColumn} IN ${ids}`),
      ),
    buildStatusUpdates: (items, syncStatus) =>
      buildListStatements(
        items.map(getId),
        ids => `UPDATE ${table} SET sync_status = ? WHERE ${idColumn} IN ${ids}`,
        [syncStatus],
      ),
  };
}

export const logQueue = defineQueue<ReviewLog>({
  table: 'review_logs',
  idColumn: 'id',
  columns: LOG_COLUMNS,
  parseRow: parseLogRow,
  getId: log => log.id,
});

export const cardStateQueue = defineQueue<CardState>({
  table: 'card_states',
  idColumn: 'card_id',
  columns: CARD_STATE_COLUMNS,
  parseRow: parseCardStateRow,
  getId: state => state.cardId,
});

export const recordQueue: SyncQueue<SyncRecord> = {
  getId: getRecordId,
  async listPendingBatch(database) {
    const rows = await database.selectRows<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM records ${PENDING_CLAUSE} LIMIT ${RECORD_BATCH_SIZE}`,
    );
    return rows.map(parseRecordRow);
  },
  async listStoredVersions(database, records) {
    return [...(await getRecordsById(database, records)).values()];
  },
  buildStatusUpdates: (records, syncStatus) =>
    records.map(({ kind, key }) => ({
      sql: 'UPDATE records SET sync_status = ? WHERE kind = ? AND key = ?',
      parameters: [syncStatus, kind, key],
    })),
};

/** Queues every row for upload again. */
export function buildSyncStatusReset(): SqlStatement[] {
  return QUEUE_TABLES.map(table => ({
    sql: `UPDATE ${table} SET sync_status = 'pending' WHERE sync_status <> 'pending'`,
  }));
}

export interface ChangeCounts {
  answerCount: number;
  recordCount: number;
}

export async function countChanges(
  database: Database,
  ...syncStatuses: SyncStatus[]
): Promise<ChangeCounts> {
  const condition = `sync_status IN (${syncStatuses.map(() => '?').join(', ')})`;
  const [counts] = await database.selectRows<ChangeCounts>(
    `SELECT (SELECT count(*) FROM review_logs WHERE ${condition}) AS answerCount,
      (SELECT count(*) FROM records WHERE ${condition}) AS recordCount`,
    [...syncStatuses, ...syncStatuses],
  );
  return counts;
}

/** Unlike `countChanges`, it takes the same time however many rows wait. */
export async function hasPendingChanges(database: Database): Promise<boolean> {
  const rows = await database.selectRows(
    `SELECT 1 AS isPending FROM review_logs ${PENDING_CLAUSE}
    UNION ALL SELECT 1 FROM records ${PENDING_CLAUSE} LIMIT 1`,
  );
  return rows.length > 0;
}

/** An own card's id is unique, so its tombstone cannot match another account's record and stays. */
export function buildTombstoneDeletion(): SqlStatement[] {
  return [{ sql: "DELETE FROM records WHERE value IS NULL AND kind <> 'ownCard'" }];
}
