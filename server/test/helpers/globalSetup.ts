import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrate.js';

/** Migrates one template database, which each test database then copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `chalkdeck_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
