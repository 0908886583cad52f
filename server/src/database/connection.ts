import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** `$client` is the connection pool. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients, and
  // a checked-out client emits it itself, in addition to rejecting its query.
  pool.on('error', error => logger.warn({ err: error }, 'Idle PostgreSQL connection lost'));
  pool.on('connect', client => {
    client.on('error', error => logger.debug({ err: error }, 'PostgreSQL connection lost'));
  });
  // Drizzle never releases a pooled client whose BEGIN fails, so outages would exhaust the pool.
  const transaction: Database['transaction'] = async (runStatements, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(runStatements, config);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** For statements that always produce a row, such as `INSERT ... RETURNING` and aggregates. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected at least 1 row, received 0');
  }
  return row;
}
