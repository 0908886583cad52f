import { completeOnboarding } from '../../src/services/onboarding';
import { startSyncScheduler } from '../../src/services/sync/syncScheduler';
import { throwTimeout } from '../support/devices';
import { createTestServices, gradeCard } from '../support/services';

let services;
let stopScheduler;
let isServerReachable;
let runStartTimes;

/** Acknowledges every request. Fake timers cannot drive a real server's sockets. */
async function answerRequest({ data = '{}' }) {
  if (!isServerReachable) {
    throwTimeout();
  }
  const acceptedIds = (JSON.parse(data).logs ?? []).map(log => log.id);
  const emptyLists = { logs: [], records: [], rejectedRecords: [] };
  return {
    status: 200,
    data: { userId: 'guest', token: 'token', syncEpoch: 1, acceptedIds, ...emptyLists },
  };
}

beforeEach(async () => {
  services = await createTestServices({ apiBaseUrl: '' });
  services.httpClient.defaults.adapter = answerRequest;
  isServerReachable = true;
  runStartTimes = [];
  jest.useFakeTimers({ now: 0 });
  services.sync.subscribe(({ isSyncing }) => isSyncing && runStartTimes.push(Date.now()));
  stopScheduler = startSyncScheduler(services);
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('creates no account before onboarding ends', async () => {
  services.lifecycle.reenterForeground();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.session.getState().owner).toBeNull();
});

describe('after onboarding', () => {
  beforeEach(async () => {
    await completeOnboarding(services);
    await jest.advanceTimersByTimeAsync(60_000);
    jest.setSystemTime(0);
    runStartTimes = [];
  });

  test('uploads a burst of answers in one run, whose commits start no other', async () => {
    await gradeCard(services, 'piaget-flash', 'knewIt');
    await jest.advanceTimersByTimeAsync(2000);
    await gradeCard(services, 'tyler-flash', 'knewIt');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(runStartTimes).toEqual([5000]);
  });

  test('waits while offline and runs on reconnect', async () => {
    services.network.setOnline(false);
    await gradeCard(services, 'piaget-flash', 'knewIt');
    await jest.advanceTimersByTimeAsync(60_000);

    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runStartTimes).toEqual([60_000]);
  });

  test('uploads the queue at once when the app leaves the foreground', async () => {
    await gradeCard(services, 'piaget-flash', 'knewIt');

    services.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runStartTimes).toEqual([0]);
  });

  test('doubles the retry delay up to five minutes', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    isServerReachable = false;

    services.lifecycle.reenterForeground();
    await jest.advanceTimersByTimeAsync(1_200_000);

    const startSeconds = runStartTimes.map(startMs => startMs / 1000);
    expect(startSeconds).toEqual([0, 4, 12, 28, 60, 124, 252, 508, 808, 1108]);
  });

  test('shortens a retry delay by the jitter, and stops retrying after a success', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    isServerReachable = false;
    services.lifecycle.reenterForeground();
    await jest.advanceTimersByTimeAsync(3000);

    isServerReachable = true;
    await jest.advanceTimersByTimeAsync(600_000);

    expect(runStartTimes).toEqual([0, 2000, 6000]);
  });
});
