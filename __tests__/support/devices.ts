import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { addDays } from '../../src/domain/calendar';
import { requestEmailCode, signInWithEmail } from '../../src/services/account/signIn';
import { buildLogChanges } from '../../src/services/reviewLogs';
import { initializeServices } from '../../src/services/services';
import { createTestServices } from './services';

export function createDevice(options = {}) {
  return createTestServices({ apiBaseUrl: process.env.TEST_API_URL, ...options });
}

/** Starts the app again on the storage of `device`. */
export function relaunchApp(device) {
  return initializeServices(device);
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function readLatestCode(device, email) {
  const { data } = await device.httpClient.get('/dev/inbox', { params: { to: email } });
  return data.messages[0].code;
}

export async function receiveCode(device, email) {
  await requestEmailCode(device, { email, language: 'en' });
  return readLatestCode(device, email);
}

export async function signInAs(device, email) {
  return signInWithEmail(device, { email, code: await receiveCode(device, email) });
}

/** Returns `deviceCount` synced devices of one new email account. */
export async function createAccountDevices(deviceCount, options = {}) {
  const email = createEmail();
  const devices = [];
  for (let index = 0; index < deviceCount; index += 1) {
    devices.push(await createDevice(options));
    await signInAs(devices[index], email);
  }
  await syncInOrder(...devices, ...devices);
  return devices;
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}

export function getEmail(device) {
  return device.session.getState().owner.email;
}

export function throwTimeout() {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/** Passes each request of `device` to `handleRequest(sendRequest, route)`, like a faulty network. */
export function interceptRequests(device, handleRequest) {
  const sendOverHttp = axios.getAdapter('http');
  device.httpClient.defaults.adapter = config =>
    handleRequest(() => sendOverHttp(config), `${config.method} ${config.url}`);
}

/** Each of `handlers` receives one request to `route`. Other requests pass unchanged. */
export function interceptRoute(device, route, ...handlers) {
  interceptRequests(device, async (sendRequest, requestRoute) =>
    requestRoute === route && handlers.length > 0 ? handlers.shift()(sendRequest) : sendRequest(),
  );
}

/** Runs `action` after the server has answered the next request to `route`, before `device` reads it. */
export function runBeforeResponse(device, route, action) {
  interceptRoute(device, route, async sendRequest => {
    const response = await sendRequest();
    await action();
    return response;
  });
}

/** Returns an array to which the route of each later request is appended. */
export function recordRoutes(device) {
  const routes = [];
  interceptRequests(device, (sendRequest, route) => {
    routes.push(route);
    return sendRequest();
  });
  return routes;
}

/** Queues `logCount` passing grades, 100 a day from 2026-01-01. */
export async function storeLogs(device, logCount, overrides = {}) {
  const logs = Array.from({ length: logCount }, (_, index) => {
    const localDate = addDays('2026-01-01', Math.floor(index / 100));
    return {
      id: randomUUID(),
      cardId: `archive-${index % 100}`,
      grade: 2,
      mode: 'review',
      correct: null,
      hintsUsed: 0,
      msTaken: 5000,
      at: `${localDate}T00:00:00.000Z`,
      localDate,
      localHour: 9,
      isVoided: false,
      isMarkedWeak: false,
      ...overrides,
    };
  });
  await device.database.commitStatements(buildLogChanges([], logs));
  return logs;
}

export async function listServerLogs(device) {
  return (await device.api.request('get', '/sync/logs', { query: { limit: 2000 } })).logs;
}

export async function countRows({ database }, table) {
  return (await database.selectRows(`SELECT count(*) AS rowCount FROM ${table}`))[0].rowCount;
}

/** Reads the synced tables and everything that is derived from them. */
export async function readStudyData({ database }) {
  return {
    logs: await database.selectRows('SELECT * FROM review_logs ORDER BY id'),
    cardStates: await database.selectRows('SELECT * FROM card_states ORDER BY card_id'),
    statistics: await database.selectRows('SELECT * FROM hourly_statistics ORDER BY 1, 2, 3'),
    records: await database.selectRows('SELECT * FROM records ORDER BY kind, key'),
  };
}
