import type { Language } from '../domain/catalog';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  getEpochMs(): number;
  /** For durations: changes to the wall clock do not affect it. */
  getMonotonicMs(): number;
  /** Positive east of UTC: 540 in Seoul. `epochMs` defaults to the current time. */
  getUtcOffsetMinutes(epochMs?: number): number;
  /** IANA name. */
  getTimeZone(): string;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface OperatingSystem {
  getPreferredLanguage(): Language;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): void;
}
