import { createMemoryStorage } from '../../dev/standIns/device';
import { findRecordValue } from '../../src/database/recordRepository';
import { continueAsGuest } from '../../src/services/account/sessionStart';
import { cancelSignIn, confirmSignIn, signInWithEmail } from '../../src/services/account/signIn';
import { revokeToken } from '../../src/services/account/signOut';
import { createTransport } from '../../src/services/api/transport';
import { completeOnboarding } from '../../src/services/onboarding';
import { getProfile, updateProfile } from '../../src/services/profile';
import { saveRecords } from '../../src/services/records';
import {
  countRows,
  createAccountDevices,
  createDevice,
  createEmail,
  getEmail,
  interceptRoute,
  listServerLogs,
  receiveCode,
  relaunchApp,
  runBeforeResponse,
  signInAs,
  storeLogs,
  syncInOrder,
  throwTimeout,
} from '../support/devices';
import { gradeCard } from '../support/services';

test('a new email upgrades the guest account', async () => {
  const device = await createDevice();
  await storeLogs(device, 3);
  await device.sync.syncNow();
  const { userId } = device.session.getState().owner;
  const email = createEmail();

  await signInAs(device, email);

  const { session } = await relaunchApp(device);
  expect(session.getState().owner).toEqual({ userId, signInMethod: 'email', email });
  expect(await listServerLogs(device)).toHaveLength(3);
});

describe('after the response to a guest upgrade was lost', () => {
  let device;
  let email;

  beforeEach(async () => {
    device = await createDevice();
    email = createEmail();
    await storeLogs(device, 3);
    await device.sync.syncNow();
    interceptRoute(device, 'post /auth/email/verify', sendRequest =>
      sendRequest().then(throwTimeout),
    );
    await expect(signInAs(device, email)).rejects.toThrow('timeout');
  });

  test('the same email signs in without a confirmation', async () => {
    await signInAs(device, email);
    await device.sync.syncNow();

    expect(getEmail(device)).toBe(email);
    expect(await listServerLogs(device)).toHaveLength(3);
  });

  test('a different account gets nothing without a confirmation', async () => {
    const [otherDevice] = await createAccountDevices(1);

    const signIn = await signInAs(device, getEmail(otherDevice));
    await device.sync.syncNow();

    expect(signIn.needsConfirmation).toBe(true);
    expect(await listServerLogs(otherDevice)).toEqual([]);
  });
});

describe('a wrong code', () => {
  let device;
  let email;
  let code;
  const submitWrongCode = () =>
    signInWithEmail(device, { email, code: code === '000000' ? '000001' : '000000' });

  beforeEach(async () => {
    device = await createDevice();
    email = createEmail();
    code = await receiveCode(device, email);
  });

  test('is refused', async () => {
    await expect(submitWrongCode()).rejects.toMatchObject({ code: 'email_code_invalid' });
  });

  test('leaves the right code valid', async () => {
    await expect(submitWrongCode()).rejects.toThrow();

    expect((await signInWithEmail(device, { email, code })).outcome).toBe('created');
  });
});

describe('edge case: guest merge', () => {
  let phone;
  let newInstall;

  beforeEach(async () => {
    [phone] = await createAccountDevices(1);
    await storeLogs(phone, 200);
    await updateProfile(phone, {
      nickname: 'Owl27',
      examDate: '2027-11-27',
      preferredSubjectIds: [],
    });
    await saveRecords(phone, [{ kind: 'note', key: 'piaget-flash', value: 'Schema' }]);
    await completeOnboarding(phone);
    await phone.sync.syncNow();

    newInstall = await createDevice();
    newInstall.clock.setTime('2027-10-01T09:00:00+09:00');
    await updateProfile(newInstall, {
      nickname: 'Guest',
      examDate: '2028-11-25',
      preferredSubjectIds: ['history'],
    });
    await saveRecords(newInstall, [{ kind: 'note', key: 'piaget-flash', value: null }]);
    await completeOnboarding(newInstall);
    for (const cardId of ['piaget-flash', 'piaget-mcq', 'tyler-flash']) {
      await gradeCard(newInstall, cardId, 'knewIt');
    }
  });

  async function expectMergedAccount() {
    await syncInOrder(newInstall, phone);
    for (const device of [phone, newInstall]) {
      expect(await countRows(device, 'review_logs')).toBe(203);
      expect(await listServerLogs(device)).toHaveLength(203);
      expect(await findRecordValue(device.database, 'note', 'piaget-flash')).toBe('Schema');
      expect(await getProfile(device)).toMatchObject({
        nickname: 'Owl27',
        examDate: '2027-11-27',
        preferredSubjectIds: ['history'],
        trialStartedAt: '2027-03-01T23:30:00.000Z',
      });
    }
  }

  test('merges a guest that has synced', async () => {
    await newInstall.sync.syncNow();

    expect((await signInAs(newInstall, getEmail(phone))).outcome).toBe('merged');

    await expectMergedAccount();
  });

  test('merges an install that has never connected', async () => {
    expect((await signInAs(newInstall, getEmail(phone))).outcome).toBe('signedIn');

    await expectMergedAccount();
  });

  test("discards the guest's run that was in flight during the sign-in", async () => {
    runBeforeResponse(newInstall, 'get /sync/records', () => signInAs(newInstall, getEmail(phone)));

    await expect(newInstall.sync.syncNow()).rejects.toMatchObject({ code: 'session_changed' });

    await expectMergedAccount();
  });

  test('completes with a second code when the response to the first was lost', async () => {
    await newInstall.sync.syncNow();
    interceptRoute(newInstall, 'post /auth/email/verify', sendRequest =>
      sendRequest().then(throwTimeout),
    );
    await expect(signInAs(newInstall, getEmail(phone))).rejects.toThrow('timeout');
    await expect(newInstall.sync.syncNow()).rejects.toMatchObject({ code: 'unauthorized' });

    await signInAs(newInstall, getEmail(phone));

    await expectMergedAccount();
  });

  test('completes after a crash between the keychain write and the database write', async () => {
    await newInstall.sync.syncNow();
    newInstall.sqlConnection.failStatements('INTO metadata');
    await expect(signInAs(newInstall, getEmail(phone))).rejects.toThrow('disk I/O error');
    newInstall.sqlConnection.failStatements(null);
    newInstall = await relaunchApp(newInstall);
    expect(newInstall.session.getState().isRefused).toBe(true);

    await signInAs(newInstall, getEmail(phone));

    await expectMergedAccount();
  });
});

describe('after a refused token', () => {
  let device;

  beforeEach(async () => {
    [device] = await createAccountDevices(1);
    await gradeCard(device, 'piaget-flash', 'knewIt');
    await device.sync.syncNow();
    await revokeToken(device, device.session.getState().token);
    await gradeCard(device, 'tyler-flash', 'knewIt');
    await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('the device keeps its data and creates no guest account by itself', async () => {
    await expect(listServerLogs(device)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(device.session.getState().isRefused).toBe(true);
    expect(await countRows(device, 'review_logs')).toBe(2);
  });

  test('the same account signs in without a confirmation and gets the queue', async () => {
    const signIn = await signInAs(device, getEmail(device));
    await device.sync.syncNow();

    expect(signIn.needsConfirmation).toBe(false);
    expect(await listServerLogs(device)).toHaveLength(2);
  });

  test('a new guest account gets everything', async () => {
    await continueAsGuest(device);
    await device.sync.syncNow();

    expect(device.session.getState().owner.signInMethod).toBe('guest');
    expect(await listServerLogs(device)).toHaveLength(2);
  });

  test('a different account gets everything after a confirmation', async () => {
    const signIn = await signInAs(device, createEmail());
    expect(signIn.needsConfirmation).toBe(true);

    await confirmSignIn(device, signIn);
    await device.sync.syncNow();

    expect(await listServerLogs(device)).toHaveLength(2);
  });

  test('declining a different account uploads nothing and revokes its token', async () => {
    const [otherDevice] = await createAccountDevices(1);
    const signIn = await signInAs(device, getEmail(otherDevice));

    await cancelSignIn(device, signIn);

    const sendRequest = createTransport(device.httpClient, signIn.token);
    await expect(sendRequest('get', '/account')).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(device.sync.syncNow()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await listServerLogs(otherDevice)).toEqual([]);
  });
});

test('a reinstall ignores the token that the keychain has kept', async () => {
  const [oldInstall] = await createAccountDevices(1);
  const { secureStorage } = oldInstall;
  const newInstall = await relaunchApp({ ...(await createDevice()), secureStorage });
  await gradeCard(newInstall, 'piaget-flash', 'knewIt');

  await newInstall.sync.syncNow();

  expect(newInstall.session.getState().owner.signInMethod).toBe('guest');
  expect(await listServerLogs(oldInstall)).toEqual([]);
});

test('a database restored without its token asks for a sign-in and keeps its data', async () => {
  const [oldPhone] = await createAccountDevices(1);
  await gradeCard(oldPhone, 'piaget-flash', 'knewIt');

  const newPhone = await relaunchApp({ ...oldPhone, secureStorage: createMemoryStorage() });

  expect(newPhone.session.getState().isRefused).toBe(true);
  await expect(newPhone.sync.syncNow()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await countRows(newPhone, 'review_logs')).toBe(1);
});
