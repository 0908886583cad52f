import { catalogVersionEntry } from '../../src/database/catalogRepository';
import { deleteAccount } from '../../src/services/account/accountDeletion';
import { getLastResetReason } from '../../src/services/account/deviceReset';
import { forceSignOut, signOut } from '../../src/services/account/signOut';
import { createTransport } from '../../src/services/api/transport';
import { fetchGroupRankings } from '../../src/services/groups';
import { completeOnboarding } from '../../src/services/onboarding';
import { saveRecords } from '../../src/services/records';
import {
  countRows,
  createAccountDevices,
  interceptRoute,
  listServerLogs,
  readStudyData,
  recordRoutes,
  relaunchApp,
  runBeforeResponse,
  storeLogs,
  throwTimeout,
} from '../support/devices';
import { createTestServices, gradeCard } from '../support/services';

const NO_STUDY_DATA = { logs: [], cardStates: [], statistics: [], records: [] };

let phone;
let tablet;

beforeEach(async () => {
  [phone, tablet] = await createAccountDevices(2);
  await completeOnboarding(phone);
  await phone.sync.syncNow();
  await gradeCard(phone, 'piaget-flash', 'knewIt');
});

describe('sign-out', () => {
  test('uploads the queue', async () => {
    expect(await signOut(phone)).toBeNull();

    expect(await listServerLogs(tablet)).toHaveLength(1);
  });

  test('clears the device', async () => {
    await signOut(phone);

    expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
  });

  test('revokes the token', async () => {
    const sendRequest = createTransport(phone.httpClient, phone.session.getState().token);

    await signOut(phone);

    await expect(sendRequest('get', '/account')).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('offline, counts the answers that would be lost and clears nothing', async () => {
    phone.network.setOnline(false);

    expect(await signOut(phone)).toEqual({ answerCount: 1, recordCount: 0 });

    expect(await countRows(phone, 'review_logs')).toBe(1);
  });

  test('counts the answers that the server rejected', async () => {
    await storeLogs(phone, 2, { at: '0000-01-01T00:00:00.000Z' });

    expect(await signOut(phone)).toEqual({ answerCount: 2, recordCount: 0 });
  });

  test('discards a download that was in flight', async () => {
    runBeforeResponse(phone, 'get /sync/logs', () => forceSignOut(phone));

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'session_changed' });

    expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
  });

  test('cancels a queued run, which would create a guest account', async () => {
    const signOutResult = forceSignOut(phone);

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'session_changed' });

    await signOutResult;
    expect(phone.session.getState().owner).toBeNull();
  });

  test('is finished by the next launch after a crash', async () => {
    phone.sqlConnection.failStatements('DELETE FROM review_logs');
    await expect(forceSignOut(phone)).rejects.toThrow('disk I/O error');
    phone.sqlConnection.failStatements(null);

    const { session } = await relaunchApp(phone);

    expect(session.getState()).toEqual({ owner: null, token: null, isRefused: false });
    expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
  });
});

describe('account deletion', () => {
  test("removes the learner's data and own cards, and keeps the catalog", async () => {
    const value = { subjectId: 'history', front: 'Front', back: 'Back' };
    await saveRecords(phone, [{ kind: 'ownCard', key: 'own-1', value }]);

    await deleteAccount(phone);

    expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
    expect(await countRows(phone, 'cards')).toBe(12);
    expect(await countRows(phone, 'card_texts')).toBe(24);
    expect(await countRows(phone, 'card_search_texts')).toBe(12);
    expect(await catalogVersionEntry.getValue(phone.database)).toBe(1);
  });

  test('removes the token', async () => {
    await deleteAccount(phone);

    expect(await phone.secureStorage.getItem('credentials')).toBeNull();
  });

  test('removes the photo', async () => {
    const deletePhoto = jest.spyOn(phone.photoGateway, 'deletePhoto');
    await phone.settings.updateSettings({ photoFileName: 'photo.jpg' });

    await deleteAccount(phone);

    expect(deletePhoto).toHaveBeenCalledWith('photo.jpg');
    expect(phone.settings.getState().photoFileName).toBeNull();
  });

  test('cancels the reminders', async () => {
    const cancelNotifications = jest.spyOn(phone.pushGateway, 'cancel');
    await phone.settings.updateSettings({ areRemindersEnabled: true });

    await deleteAccount(phone);

    expect(cancelNotifications).toHaveBeenCalledTimes(1);
    expect(phone.settings.getState().areRemindersEnabled).toBe(false);
  });

  test('removes the entitlement', async () => {
    await phone.settings.updateSettings({
      entitlement: {
        expiresAt: '2028-01-01T00:00:00.000Z',
        refreshedAt: '2027-03-01T00:00:00.000Z',
      },
    });

    await deleteAccount(phone);

    expect(phone.settings.getState().entitlement).toBeNull();
  });

  test('returns to onboarding without a new trial', async () => {
    await deleteAccount(phone);

    expect(phone.settings.getState()).toMatchObject({
      isOnboarded: false,
      trialStartedAt: '2027-03-01T23:30:00.000Z',
    });
  });

  test('removes the files that were shared', async () => {
    await phone.shareGateway.shareCsv('notes', 'mnemonic');

    await deleteAccount(phone);

    expect(phone.shareGateway.sharedItems).toEqual([]);
  });

  describe('whose response was lost', () => {
    beforeEach(async () => {
      interceptRoute(phone, 'delete /account', sendRequest => sendRequest().then(throwTimeout));
      await expect(deleteAccount(phone)).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('keeps the data', async () => {
      expect(await countRows(phone, 'review_logs')).toBe(1);
    });

    test('is completed by a retry', async () => {
      await deleteAccount(phone);

      expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
      expect(await getLastResetReason(phone)).toBe('deleted');
    });
  });

  test('needs no network on a device that has never connected', async () => {
    const offlineDevice = await createTestServices();
    await gradeCard(offlineDevice, 'piaget-flash', 'knewIt');

    await deleteAccount(offlineDevice);

    expect(await readStudyData(offlineDevice)).toEqual(NO_STUDY_DATA);
  });
});

describe('edge case: deleted elsewhere', () => {
  describe('the next sync', () => {
    let routes;

    beforeEach(async () => {
      await deleteAccount(tablet);
      routes = recordRoutes(phone);
      await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'account_deleted' });
    });

    test('clears the device', async () => {
      expect(await readStudyData(phone)).toEqual(NO_STUDY_DATA);
    });

    test('records the reason for the reset', async () => {
      expect(await getLastResetReason(phone)).toBe('deletedElsewhere');
    });

    test('sends nothing after the refused request', () => {
      expect(routes).toEqual(['post /sync/logs']);
    });
  });

  test('creates no guest account when the Groups tab is the first to find out', async () => {
    await deleteAccount(tablet);

    await expect(fetchGroupRankings(phone)).rejects.toMatchObject({ code: 'account_deleted' });

    expect(phone.session.getState().owner).toBeNull();
  });
});
