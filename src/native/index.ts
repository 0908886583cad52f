import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';
import { getTimeZone } from 'react-native-localize';
import { bundledCatalogSeed } from '../assets/catalog';
import { createActivationCodeBilling } from '../services/billing/activationCodeBilling';
import type { PlatformServices } from '../types/platformServices';
import { appleSignIn } from './appleSignIn';
import { createClock } from './clock';
import { createHttpClient } from './httpClient';
import { createAppLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { operatingSystem } from './operatingSystem';
import { photoGateway } from './photoGateway';
import { createPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { shareGateway } from './shareGateway';
import { openSqlConnection } from './sqlConnection';
import { createWakeLock } from './wakeLock';

/** Call once, at the top level of the entry file: it registers listeners for the whole process. */
export function createNativeServices(): PlatformServices {
  const settingsStorage = createAsyncStorage('settings');
  return {
    appleSignIn,
    catalogSeed: bundledCatalogSeed,
    clock: createClock(getTimeZone),
    createBilling: createActivationCodeBilling,
    httpClient: createHttpClient(Config.API_URL),
    lifecycle: createAppLifecycle(),
    network: createNetworkMonitor(),
    openSqlConnection,
    operatingSystem,
    photoGateway,
    pushGateway: createPushGateway(settingsStorage),
    secureStorage,
    settingsStorage,
    shareGateway,
    wakeLock: createWakeLock(activateKeepAwake, deactivateKeepAwake),
  };
}
