import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/databases.js';

// A worker reuses its databases: creating and dropping one takes longer than most tests.
const idleDatabaseUrls = [];

/** Returns the URL of a migrated database with no rows. */
export async function acquireDatabase() {
  if (idleDatabaseUrls.length > 0) {
    return idleDatabaseUrls.pop();
  }
  const templateName = inject('templateName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return getDatabaseUrl(databaseName);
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
  idleDatabaseUrls.push(databaseUrl);
}
