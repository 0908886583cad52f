import { getCardState } from '../../src/database/cardStateRepository';
import { listSubjectTotals } from '../../src/database/hourlyStatisticsRepository';
import { importCatalogSeed } from '../../src/services/catalogImport';
import { setLogFlag } from '../../src/services/reviewLogs';
import { getPendingChanges, getRestoreProgress } from '../../src/services/sync/syncStatus';
import { createCatalogSeed, createTheory, TEST_THEORIES } from '../support/catalog';
import {
  countRows,
  createAccountDevices,
  createDevice,
  interceptRoute,
  listServerLogs,
  readStudyData,
  recordRoutes,
  relaunchApp,
  runBeforeResponse,
  storeLogs,
  syncInOrder,
  throwTimeout,
} from '../support/devices';
import { gradeCard } from '../support/services';

describe('edge case: two devices', () => {
  test.each([
    ['A', [0, 1, 0]],
    ['B', [1, 0, 1]],
  ])('both hold both logs when %s syncs first', async (_name, deviceIndexes) => {
    const devices = await createAccountDevices(2);
    const [deviceA, deviceB] = devices;
    await gradeCard(deviceA, 'piaget-flash', 'knewIt');
    deviceA.clock.setTime('2027-03-03T09:00:00+09:00');
    await gradeCard(deviceA, 'piaget-flash', 'knewIt');
    await syncInOrder(deviceA, deviceB);
    deviceA.clock.setTime('2027-03-09T09:00:00+09:00');
    deviceB.clock.setTime('2027-03-09T10:00:00+09:00');
    await gradeCard(deviceA, 'piaget-flash', 'knewIt');
    await gradeCard(deviceB, 'piaget-flash', 'dontKnow');

    await syncInOrder(...deviceIndexes.map(index => devices[index]));

    for (const device of devices) {
      expect(await countRows(device, 'review_logs')).toBe(4);
      expect(await getCardState(device.database, 'piaget-flash')).toMatchObject({
        reps: 0,
        intervalDays: 1,
        ef: 1.96,
      });
    }
  });
});

describe('edge case: lost response', () => {
  test('stores six logs after a timeout before the commit and one after it', async () => {
    const device = await createDevice();
    await storeLogs(device, 5);
    interceptRoute(
      device,
      'post /sync/logs',
      throwTimeout,
      sendRequest => sendRequest().then(throwTimeout),
      sendRequest => gradeCard(device, 'piaget-flash', 'knewIt').then(sendRequest),
    );

    for (const expectedServerCount of [0, 5]) {
      await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'unreachable' });
      expect(await listServerLogs(device)).toHaveLength(expectedServerCount);
      expect((await getPendingChanges(device)).answerCount).toBe(5);
    }
    await device.sync.syncNow();

    expect(await listServerLogs(device)).toHaveLength(6);
    expect((await getPendingChanges(device)).answerCount).toBe(0);
  });

  test("keeps the queue when a captive portal answers in the server's place", async () => {
    const device = await createDevice();
    await storeLogs(device, 5);
    interceptRoute(device, 'post /sync/logs', () => ({ status: 200, data: '<html>Wi-Fi</html>' }));

    await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'unreachable' });

    expect((await getPendingChanges(device)).answerCount).toBe(5);
  });
});

describe('edge case: undo in flight', () => {
  test.each(['post /sync/logs', 'get /sync/logs', 'put /sync/card-states'])(
    'voids the log everywhere after an undo during %s',
    async route => {
      const [phone, tablet] = await createAccountDevices(2);
      const log = await gradeCard(phone, 'piaget-flash', 'knewIt');
      runBeforeResponse(phone, route, () => setLogFlag(phone, [log], 'isVoided'));

      await syncInOrder(phone, tablet, phone, tablet);

      expect(await listServerLogs(phone)).toEqual([{ ...log, isVoided: true }]);
      expect((await getCardState(phone.database, 'piaget-flash')).dueAt).toBeNull();
      expect(await readStudyData(tablet)).toEqual(await readStudyData(phone));
    },
  );
});

describe('edge case: invalid row', () => {
  test.each([
    ['the year 0000', { at: '0000-01-01T00:00:00.000Z' }],
    ['a card id that also makes its card state invalid', { cardId: 'x'.repeat(201) }],
  ])('keeps a log with %s on the phone and uploads the rest', async (_name, invalidFields) => {
    const device = await createDevice();
    await storeLogs(device, 4);
    const [invalidLog] = await storeLogs(device, 1, { cardId: 'tyler-flash', ...invalidFields });

    await device.sync.syncNow();

    const { logs, cardStates } = await readStudyData(device);
    expect(await listServerLogs(device)).toHaveLength(4);
    expect(logs.filter(log => log.sync_status !== 'synced')).toMatchObject([
      { id: invalidLog.id, sync_status: 'rejected' },
    ]);
    expect(cardStates.filter(state => state.sync_status === 'pending')).toEqual([]);
  });
});

describe('edge case: unknown card', () => {
  test('keeps the logs and applies them when the card arrives', async () => {
    const [phone, tablet] = await createAccountDevices(2);
    const theories = [...TEST_THEORIES, createTheory('dewey', 'philosophy', 'tyler')];
    await importCatalogSeed(phone.database, createCatalogSeed(theories, 2));
    await gradeCard(phone, 'dewey-flash', 'knewIt');
    await syncInOrder(phone, tablet);

    await importCatalogSeed(tablet.database, createCatalogSeed(theories, 2));

    expect((await getCardState(tablet.database, 'dewey-flash')).dueAt).toBe('2027-03-03');
    expect(await listSubjectTotals(tablet.database, '2027-03-02', '2027-03-02')).toMatchObject([
      { subjectId: 'philosophy', reviewCount: 1 },
    ]);
  });
});

describe('an interrupted restore', () => {
  test('resumes at the next page after a relaunch', async () => {
    const [phone, tablet] = await createAccountDevices(2);
    await storeLogs(phone, 2100);
    await phone.sync.syncNow();
    interceptRoute(tablet, 'get /sync/logs', sendRequest => sendRequest(), throwTimeout);
    await expect(tablet.sync.syncNow()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await getRestoreProgress(tablet)).toEqual({ downloadedCount: 2000, totalCount: 2100 });
    const routes = recordRoutes(tablet);

    await (await relaunchApp(tablet)).sync.syncNow();

    expect(routes.filter(route => route === 'get /sync/logs')).toHaveLength(1);
    expect(await getRestoreProgress(tablet)).toBeNull();
    expect(await readStudyData(tablet)).toEqual(await readStudyData(phone));
  });

  test('replays the cards after a crash between the download and the replay', async () => {
    const [phone, tablet] = await createAccountDevices(2);
    await gradeCard(phone, 'piaget-flash', 'knewIt');
    tablet.sqlConnection.failStatements('INTO card_states');
    await expect(syncInOrder(phone, tablet)).rejects.toThrow('disk I/O error');
    tablet.sqlConnection.failStatements(null);

    await (await relaunchApp(tablet)).sync.syncNow();

    expect(await readStudyData(tablet)).toEqual(await readStudyData(phone));
  });
});

describe('a run with nothing to exchange', () => {
  let device;

  beforeEach(async () => {
    [device] = await createAccountDevices(1);
    await gradeCard(device, 'piaget-flash', 'knewIt');
    await device.sync.syncNow();
    device.clock.setTime('2027-03-02T12:00:00Z');
  });

  test('commits nothing', async () => {
    const commitListener = jest.fn();
    device.database.subscribe(commitListener);

    await device.sync.syncNow();

    expect(commitListener).not.toHaveBeenCalled();
  });

  test('stores its time', async () => {
    await device.sync.syncNow();

    const { sync } = await relaunchApp(device);
    expect(sync.getState().lastSyncedAt).toBe('2027-03-02T12:00:00.000Z');
  });
});

test('simultaneous calls share one run', async () => {
  const [device] = await createAccountDevices(1);
  const routes = recordRoutes(device);

  await Promise.all([device.sync.syncNow(), device.sync.syncNow(), device.sync.syncNow()]);

  expect(routes).toEqual(['get /sync/records', 'get /sync/logs']);
});
