import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { connectDatabase } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';

// A worker reuses its databases and their connections, which take longer to create than most tests.
const idleDatabases = [];

/** Returns a migrated database with no rows, and its URL. */
export async function acquireDatabase() {
  if (idleDatabases.length > 0) {
    return idleDatabases.pop();
  }
  const templateName = inject('templateName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const url = new URL(getDatabaseUrl(databaseName));
  // No test stops PostgreSQL itself, so a commit need not wait for the disk.
  url.searchParams.set('options', '-c synchronous_commit=off');
  return { databaseUrl: url.href, database: connectDatabase(url.href, createLogger('silent')) };
}

export async function releaseDatabase(databaseUrl, database) {
  const { rows } = await database.execute(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletions = rows.map(
    ({ tablename }) => `cleared_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await database.execute(`
    WITH ${deletions.join()} SELECT;
    SELECT setval(sequencename::text, 1, false) FROM pg_sequences WHERE schemaname = 'public';
    DROP SCHEMA IF EXISTS pgboss CASCADE`);
  idleDatabases.push({ databaseUrl, database });
}
