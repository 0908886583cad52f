import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/chalkdeck';

/** The URL of another database on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runMaintenanceStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await runMaintenanceStatement('SELECT datname FROM pg_database');
  return rows.map(row => row.datname);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function ensureDatabase(): Promise<void> {
  const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing || client.database === undefined) {
      throw error;
    }
    await createDatabase(client.database);
  } finally {
    await client.end();
  }
}
