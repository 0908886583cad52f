import { createMemoryStorage } from '../../dev/standIns/device';
import { calculateUtcOffsetMinutes, createClock } from '../../src/native/clock';
import { createHttpClient } from '../../src/native/httpClient';
import { createPermissionTracker } from '../../src/native/permissionTracker';
import { createPressDispatcher } from '../../src/native/pressDispatcher';
import { createWakeLock } from '../../src/native/wakeLock';

describe('clock', () => {
  test.each([
    ['2027-01-09T15:30:45.500Z', 'Asia/Seoul', 540],
    ['2027-01-09T00:00:00.000Z', 'Asia/Kathmandu', 345],
    ['2027-01-01T02:00:00.000Z', 'America/New_York', -300],
    ['2027-07-01T02:00:00.000Z', 'America/New_York', -240],
  ])('calculates the offset at %s in %s', (timestamp, timeZone, expectedMinutes) => {
    expect(calculateUtcOffsetMinutes(Date.parse(timestamp), timeZone)).toBe(expectedMinutes);
  });

  test('follows a change of time zone while the app runs', () => {
    let timeZone = 'Asia/Seoul';
    const clock = createClock(() => timeZone);

    timeZone = 'Asia/Kathmandu';

    expect(clock.getUtcOffsetMinutes()).toBe(345);
  });

  test.each([
    ['2027-11-07T05:59:00.000Z', -240],
    ['2027-11-07T06:00:00.000Z', -300],
  ])('returns the offset of the instant %s, not the current one', (timestamp, expectedMinutes) => {
    let timeZone = 'Asia/Seoul';
    const clock = createClock(() => timeZone);

    timeZone = 'America/New_York';

    expect(clock.getUtcOffsetMinutes(Date.parse(timestamp))).toBe(expectedMinutes);
  });
});

describe('notification permission', () => {
  const createTracker = (systemStatus, storage = createMemoryStorage()) =>
    createPermissionTracker(
      { getPermission: async () => systemStatus, requestPermission: async () => systemStatus },
      storage,
    );

  test.each([
    ['denied', 'undetermined'],
    ['granted', 'granted'],
  ])('reports %s as %s before the first request', async (systemStatus, expectedStatus) => {
    expect(await createTracker(systemStatus).getPermission()).toBe(expectedStatus);
  });

  test('reports a refused request as denied after a relaunch', async () => {
    const storage = createMemoryStorage();

    await createTracker('denied', storage).requestPermission();

    expect(await createTracker('denied', storage).getPermission()).toBe('denied');
  });
});

describe('HTTP client', () => {
  test('names API_URL when it is missing', () => {
    expect(() => createHttpClient(undefined)).toThrow('API_URL is not set');
  });
});

describe('notification presses', () => {
  test('delivers a press that arrived before the first listener', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();

    dispatcher.dispatchPress('review', 1000);
    dispatcher.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['review']]);
  });

  test.each([
    ['once when two sources report it', 1000, 1],
    ['again for a later notification with the same id', 2000, 2],
  ])('delivers a press %s', (_, secondEpochMs, expectedCount) => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribeToPresses(listener);

    dispatcher.dispatchPress('review', 1000);
    dispatcher.dispatchPress('review', secondEpochMs);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('wake lock', () => {
  test('keeps the screen on until the last holder releases it', () => {
    let isActive = false;
    const wakeLock = createWakeLock(
      () => (isActive = true),
      () => (isActive = false),
    );
    const releaseFirst = wakeLock.acquire();
    const releaseSecond = wakeLock.acquire();

    releaseFirst();
    expect(isActive).toBe(true);

    releaseSecond();
    expect(isActive).toBe(false);
  });
});
