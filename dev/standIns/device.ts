import { createStore } from 'zustand/vanilla';
import type { Language } from '../../src/domain/catalog';
import type {
  AppLifecycle,
  KeyValueStorage,
  NetworkMonitor,
  OperatingSystem,
  WakeLock,
} from '../../src/types/device';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: getState, setOnline: isOnline => setState(isOnline), subscribe };
}

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  /** Moves the app to the background and back. */
  reenterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return {
    isForeground: getState,
    subscribe,
    setForeground: isForeground => setState(isForeground),
    reenterForeground() {
      setState(false);
      setState(true);
    },
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

export interface FakeWakeLock extends WakeLock {
  isHeld: boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    isHeld: false,
    acquire() {
      wakeLock.isHeld = true;
      return () => {
        wakeLock.isHeld = false;
      };
    },
  };
  return wakeLock;
}

export interface FakeOperatingSystem extends OperatingSystem {
  language: Language;
  settingsOpenCount: number;
  openedUrls: string[];
  clipboardText: string;
}

export function createFakeOperatingSystem(language: Language): FakeOperatingSystem {
  const system: FakeOperatingSystem = {
    language,
    settingsOpenCount: 0,
    openedUrls: [],
    clipboardText: '',
    getPreferredLanguage: () => system.language,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    copyText(text) {
      system.clipboardText = text;
    },
  };
  return system;
}
