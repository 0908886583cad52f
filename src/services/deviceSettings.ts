import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '../domain/catalog';
import type { CachedEntitlement } from '../domain/quota';
import type { ChallengeSetup } from '../domain/syncRecord';
import type { KeyValueStorage } from '../types/device';

const STORAGE_KEY = 'deviceSettings';

type ThemePreference = 'system' | 'light' | 'dark';

/** Small values that belong to this device and are never synced. */
export interface DeviceSettings {
  installId: string;
  isOnboarded: boolean;
  /** Kept through sign-out and account deletion. */
  trialStartedAt: string | null;
  entitlement: CachedEntitlement | null;
  theme: ThemePreference;
  language: Language | 'system';
  challengeSetup: ChallengeSetup | null;
  areRemindersEnabled: boolean;
  areGoldenHourAlertsEnabled: boolean;
  photoFileName: string | null;
}

export interface SettingsStore extends Omit<StoreApi<DeviceSettings>, 'setState'> {
  /** The state changes only after `changes` are stored. */
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
}

const DEFAULT_SETTINGS: Omit<DeviceSettings, 'installId'> = {
  isOnboarded: false,
  trialStartedAt: null,
  entitlement: null,
  theme: 'system',
  language: 'system',
  challengeSetup: null,
  areRemindersEnabled: false,
  areGoldenHourAlertsEnabled: false,
  photoFileName: null,
};

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  const { setState, ...store } = createStore<DeviceSettings>(() => ({
    ...DEFAULT_SETTINGS,
    installId: createUuid(),
    ...JSON.parse(storedJson ?? '{}'),
  }));
  const writeMutex = new Mutex();
  const updateSettings: SettingsStore['updateSettings'] = changes =>
    writeMutex.runExclusive(async () => {
      await storage.setItem(STORAGE_KEY, JSON.stringify({ ...store.getState(), ...changes }));
      setState(changes);
    });

  if (storedJson === null) {
    await updateSettings(store.getState());
  }
  return { ...store, updateSettings };
}
