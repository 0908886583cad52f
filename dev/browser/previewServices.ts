import { bundledCatalogSeed } from '../../src/assets/catalog';
import type { KeyValueStorage } from '../../src/types/device';
import { createStandIns, type StandIns } from '../standIns';
import { createAdjustableClock } from '../standIns/clock';
import {
  openPersistentConnection,
  replaceStoredDatabase,
  type PersistentConnection,
} from './persistentConnection';

const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';

export interface PreviewServices extends StandIns {
  sqlConnection: PersistentConnection;
  /** Erases the device's data. Reload the page afterwards. */
  resetDevice(): Promise<void>;
}

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}.${key}`),
  };
}

/** Returns stand-ins whose data, clock and network state survive a reload. */
export async function createPreviewServices(): Promise<PreviewServices> {
  const clock = createAdjustableClock({
    getBaseEpochMs: Date.now,
    getBaseMonotonicMs: () => performance.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    initialOffsetMs: Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
    onOffsetChange: offsetMs => localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
  });
  const sqlConnection = await openPersistentConnection();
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

  return {
    ...standIns,
    sqlConnection,
    secureStorage: createLocalStorage('keychain'),
    settingsStorage: createLocalStorage('settings'),
    async resetDevice() {
      sqlConnection.close();
      localStorage.clear();
      await replaceStoredDatabase(null);
    },
  };
}
