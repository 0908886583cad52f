import { bundledCatalogSeed } from '../../src/assets/catalog';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrations';
import { importCatalogSeed } from '../../src/services/catalogImport';
import { loadSettingsStore, type DeviceSettings } from '../../src/services/deviceSettings';
import { getTimestamp } from '../../src/services/localTime';
import type { KeyValueStorage } from '../../src/types/device';
import type { SampleLearner } from '../sampleLearners/learners';
import { storeSampleLearner } from '../sampleLearners/storeSampleLearner';
import { createStandIns, type StandIns } from '../standIns';
import { createAdjustableClock } from '../standIns/clock';
import {
  createSnapshot,
  replaceStoredDatabase,
  type PersistentConnection,
} from './persistentConnection';

const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';

export interface PreviewServices extends StandIns {
  sqlConnection: PersistentConnection;
  /** Erases the device's data. Reload the page afterwards. */
  resetDevice(): Promise<void>;
  /** Replaces the device's data and keeps its clock. Reload the page afterwards. */
  loadSampleLearner(learner: SampleLearner): Promise<void>;
}

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}.${key}`),
  };
}

/** Returns stand-ins whose data, clock and network state survive a reload. */
export function createPreviewServices(sqlConnection: PersistentConnection): PreviewServices {
  const clock = createAdjustableClock({
    getBaseEpochMs: Date.now,
    getBaseMonotonicMs: () => performance.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    initialOffsetMs: Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
    onOffsetChange: offsetMs => localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
  });
  const standIns = createStandIns({
    apiBaseUrl: import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3000',
    catalogSeed: bundledCatalogSeed,
    clock,
    language: navigator.language.startsWith('ko') ? 'ko' : 'en',
    sqlConnection,
  });

  standIns.network.setOnline(localStorage.getItem('preview.isOnline') !== 'false');
  standIns.network.subscribe(isOnline =>
    localStorage.setItem('preview.isOnline', String(isOnline)),
  );
  window.addEventListener('online', () => standIns.network.setOnline(true));
  window.addEventListener('offline', () => standIns.network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    standIns.lifecycle.setForeground(!document.hidden),
  );

  const settingsStorage = createLocalStorage('settings');

  async function resetDevice(snapshot: Uint8Array | null = null): Promise<void> {
    // The running app must not reach the server or the storage before the page reloads.
    standIns.network.setOnline(false);
    sqlConnection.close();
    await replaceStoredDatabase(snapshot);
    localStorage.clear();
  }

  async function loadSampleLearner(learner: SampleLearner): Promise<void> {
    const settings: Partial<DeviceSettings> = {};
    const snapshot = await createSnapshot(async connection => {
      await migrateDatabase(connection);
      const database = createDatabase(connection);
      await importCatalogSeed(database, bundledCatalogSeed);
      Object.assign(settings, await storeSampleLearner({ ...standIns, database }, learner));
    });
    await resetDevice(snapshot);
    clock.setTime(getTimestamp(clock));
    await (await loadSettingsStore(settingsStorage)).updateSettings(settings);
  }

  return {
    ...standIns,
    sqlConnection,
    secureStorage: createLocalStorage('keychain'),
    settingsStorage,
    resetDevice,
    loadSampleLearner,
  };
}
