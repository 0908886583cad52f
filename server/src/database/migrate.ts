import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths.js';
import type { Database } from './connection.js';

export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    // Serializes concurrent deployments.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closes the connection, which releases the lock.
    client.release(true);
  }
}
