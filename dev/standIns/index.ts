import type { Language } from '../../src/domain/catalog';
import type { CatalogSeed, PlatformServices } from '../../src/types/platformServices';
import { createFakeAppleSignIn } from './appleSignIn';
import { createBillingScript, type BillingScript } from './billing';
import type { AdjustableClock } from './clock';
import {
  createFakeLifecycle,
  createFakeNetwork,
  createFakeOperatingSystem,
  createFakeWakeLock,
  createMemoryStorage,
  type FakeLifecycle,
  type FakeNetwork,
  type FakeOperatingSystem,
  type FakeWakeLock,
} from './device';
import { createSwitchableHttpClient } from './httpClient';
import { createFakePhotoGateway, type FakePhotoGateway } from './photoGateway';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeShareGateway, type FakeShareGateway } from './shareGateway';
import type { SqlJsConnection } from './sqlConnection';

export interface StandIns extends PlatformServices {
  billingScript: BillingScript;
  clock: AdjustableClock;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  operatingSystem: FakeOperatingSystem;
  photoGateway: FakePhotoGateway;
  pushGateway: FakePushGateway;
  shareGateway: FakeShareGateway;
  sqlConnection: SqlJsConnection;
  wakeLock: FakeWakeLock;
}

interface StandInOptions {
  apiBaseUrl: string;
  catalogSeed: CatalogSeed;
  clock: AdjustableClock;
  language: Language;
  sqlConnection: SqlJsConnection;
}

/** Replaces everything that needs a phone. The preview and the tests both pass these to the app. */
export function createStandIns({
  apiBaseUrl,
  catalogSeed,
  clock,
  language,
  sqlConnection,
}: StandInOptions): StandIns {
  const network = createFakeNetwork();
  const httpClient = createSwitchableHttpClient(apiBaseUrl, network);
  const billingScript = createBillingScript(httpClient, clock);
  return {
    appleSignIn: createFakeAppleSignIn(),
    billingScript,
    catalogSeed,
    clock,
    createBilling: billingScript.createBilling,
    httpClient,
    lifecycle: createFakeLifecycle(),
    network,
    openSqlConnection: async () => sqlConnection,
    operatingSystem: createFakeOperatingSystem(language),
    photoGateway: createFakePhotoGateway(),
    pushGateway: createFakePushGateway(clock),
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    shareGateway: createFakeShareGateway(),
    sqlConnection,
    wakeLock: createFakeWakeLock(),
  };
}
