import type { AxiosInstance } from 'axios';
import type { CatalogTheory } from '../domain/catalog';
import type { AppleSignIn } from './appleSignIn';
import type { BillingFactory } from './billing';
import type { SqlConnection } from './database';
import type {
  AppLifecycle,
  Clock,
  KeyValueStorage,
  NetworkMonitor,
  OperatingSystem,
  WakeLock,
} from './device';
import type { PhotoGateway } from './photoGateway';
import type { PushGateway } from './pushGateway';
import type { ShareGateway } from './shareGateway';

export interface CatalogSeed {
  version: number;
  loadTheories(): Promise<CatalogTheory[]>;
}

/** Everything that an entry point passes to the app. */
export interface PlatformServices {
  appleSignIn: AppleSignIn;
  catalogSeed: CatalogSeed;
  clock: Clock;
  createBilling: BillingFactory;
  /** Its `baseURL` is the server's address. */
  httpClient: AxiosInstance;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  openSqlConnection(): Promise<SqlConnection>;
  operatingSystem: OperatingSystem;
  photoGateway: PhotoGateway;
  pushGateway: PushGateway;
  /** Backed by the keychain. */
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  shareGateway: ShareGateway;
  wakeLock: WakeLock;
}
