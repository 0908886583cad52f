import { systemClock } from './clock.js';
import { loadDatabaseUrl } from './config.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { createLogger } from './logger.js';
import { raiseSyncEpoch } from './sync/epoch.js';

const commandName = process.argv[2];
const databaseUrl = loadDatabaseUrl(process.env);

if (commandName === 'migrate') {
  await migrateDatabase(databaseUrl);
  console.log('The database schema is up to date.');
} else if (commandName === 'raise-sync-epoch') {
  const database = connectDatabase(databaseUrl, createLogger('warn'));
  const epoch = await raiseSyncEpoch(database, systemClock.getNow());
  await closeDatabase(database);
  console.log(
    `The sync epoch is now ${epoch}. Each device uploads its data again on its next sync.`,
  );
} else {
  throw new Error(`Unknown command ${commandName}: expected migrate or raise-sync-epoch`);
}
