import { systemClock } from './clock.js';
import { loadDatabaseUrl } from './config.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { createLogger } from './logger.js';
import { describeCommandError, runCommand } from './runCommand.js';

const database = connectDatabase(loadDatabaseUrl(process.env), createLogger('warn'));

try {
  console.log(await runCommand({ database, clock: systemClock }, process.argv.slice(2)));
} catch (error) {
  console.error(describeCommandError(error));
  process.exitCode = 1;
} finally {
  await closeDatabase(database);
}
