import { createDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrations';
import type { PlatformServices } from '../types/platformServices';
import { finishInterruptedReset } from './account/deviceReset';
import { loadSessionStore, type SessionStore } from './account/session';
import { createApiClient, type ApiClient } from './api/apiClient';
import { importCatalogSeed } from './catalogImport';
import { loadSettingsStore, type SettingsStore } from './deviceSettings';
import { loadSyncEngine, type SyncEngine } from './sync/syncEngine';

/** The first argument of every use case. */
export interface Services extends PlatformServices {
  api: ApiClient;
  database: Database;
  session: SessionStore;
  settings: SettingsStore;
  sync: SyncEngine;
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
  const getServices = (): Services => services;
  const [session, sync] = await Promise.all([
    loadSessionStore(database, platform.secureStorage),
    loadSyncEngine(platform.settingsStorage, getServices),
  ]);
  const api = createApiClient(getServices);
  const services: Services = { ...platform, api, database, session, settings, sync };
  await finishInterruptedReset(services);
  return services;
}
