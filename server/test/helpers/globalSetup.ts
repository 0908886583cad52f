import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { bundleEntry } from '../../dev/bundleEntry.js';
import { compileWorkbookWorker } from '../../dev/compileWorker.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '../../dev/databases.js';
import { closeDatabase, connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';

/** Migrates the template that the test databases copy, and bundles the production entry. */
export default async function prepareTestRun(project) {
  const templateName = `chalkdeck_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(templateName);
  const template = connectDatabase(getDatabaseUrl(templateName), createLogger('error'));
  await migrateDatabase(template);
  await closeDatabase(template);
  await compileWorkbookWorker();
  const serverBundlePath = await bundleEntry('src/main.ts');
  project.provide('templateName', templateName);
  project.provide('serverBundlePath', serverBundlePath);

  return async () => {
    await rm(serverBundlePath);
    const databaseNames = (await listDatabaseNames()).filter(name => name.startsWith(templateName));
    await Promise.all(databaseNames.map(dropDatabase));
  };
}
