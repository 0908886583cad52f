import { createDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrations';
import type { PlatformServices } from '../types/platformServices';
import { importCatalogSeed } from './catalogImport';
import { loadSettingsStore, type SettingsStore } from './deviceSettings';

/** The first argument of every use case. */
export interface Services extends PlatformServices {
  database: Database;
  settings: SettingsStore;
}

/** Opens and migrates local storage. It needs no network. */
export async function initializeServices(platform: PlatformServices): Promise<Services> {
  const [connection, settings] = await Promise.all([
    platform.openSqlConnection(),
    loadSettingsStore(platform.settingsStorage),
  ]);
  await migrateDatabase(connection);
  const database = createDatabase(connection);
  await importCatalogSeed(database, platform.catalogSeed);
  return { ...platform, database, settings };
}
