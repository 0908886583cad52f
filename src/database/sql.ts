import { chunk } from 'es-toolkit/array';
import type { SqlStatement, SqlValue } from '../types/database';
import type { Database } from './database';

// SQLite allows 999 parameters. The remainder is left for a statement's other conditions.
const MAX_LIST_PARAMETER_COUNT = 990;

/** `rejected` rows were refused by the server. They stay on the phone and leave the queue. */
export type SyncStatus = 'pending' | 'synced' | 'rejected';

/** `Entity` as SQLite returns it, with booleans as 0 and 1. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: true extends Entity[Key]
    ? Exclude<Entity[Key], boolean> | number
    : Entity[Key];
};

type InsertRow = Record<string, SqlValue | boolean>;

export function createPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

/** Builds multi-row INSERT statements. The keys of the first row are the column names. */
export function buildInserts(
  table: string,
  conflictAction: 'REPLACE' | 'IGNORE',
  rows: InsertRow[],
): SqlStatement[] {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = createPlaceholders(columns.length);
  return chunk(rows, Math.floor(MAX_LIST_PARAMETER_COUNT / columns.length)).map(rowChunk => ({
    sql: `INSERT OR ${conflictAction} INTO ${table} (${columns.join(', ')})
      VALUES ${rowChunk.map(() => rowPlaceholders).join(', ')}`,
    parameters: rowChunk
      .flatMap(row => columns.map(column => row[column]))
      .map(value => (typeof value === 'boolean' ? Number(value) : value)),
  }));
}

/**
 * Splits an IN list across statements. `createSql` receives the parenthesized placeholders, which
 * must follow the placeholders of `leadingParameters`.
 */
export function buildListStatements(
  values: SqlValue[],
  createSql: (placeholders: string) => string,
  leadingParameters: SqlValue[] = [],
): SqlStatement[] {
  return chunk(values, MAX_LIST_PARAMETER_COUNT).map(valueChunk => ({
    sql: createSql(createPlaceholders(valueChunk.length)),
    parameters: [...leadingParameters, ...valueChunk],
  }));
}

/** Concatenates the rows of `queries`. */
export async function selectAllRows<Row>(
  database: Database,
  queries: SqlStatement[],
): Promise<Row[]> {
  const results = await Promise.all(
    queries.map(query => database.selectRows<Row>(query.sql, query.parameters)),
  );
  return results.flat();
}
