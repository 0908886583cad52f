import { describe, expect, test } from 'vitest';
import { createGroup, listGroups } from '../helpers/groups.js';
import { findTablesMatching } from '../helpers/storedData.js';
import {
  buildLogs,
  buildRecord,
  downloadLogPage,
  downloadLogs,
  downloadRecords,
  uploadLogs,
  uploadProfile,
  uploadRecords,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import {
  createClient,
  createGuest,
  createPremiumUser,
  generateEmail,
  grantPremium,
  signIn,
} from '../helpers/users.js';

const server = useTestServer();

async function createAccountAndGuest(createUser = createGuest) {
  const email = generateEmail();
  const account = await signIn(server, email, await createUser(server));
  const guest = await createUser(server);
  return { account, guest, mergeGuest: () => signIn(server, email, guest) };
}

function getProfileValues({ profileRecords }) {
  return Object.fromEntries(profileRecords.map(({ key, value }) => [key, value]));
}

test('a new address upgrades the guest, which keeps its id, token and logs', async () => {
  const guest = await createGuest(server);
  await uploadLogs(guest, buildLogs(3));

  const account = await signIn(server, generateEmail(), guest);

  expect(account).toMatchObject({ userId: guest.userId, token: guest.token, outcome: 'upgraded' });
  expect(await downloadLogs(account)).toHaveLength(3);
});

test('a refused bearer token does not prevent a sign-in', async () => {
  const account = await signIn(server, generateEmail(), createClient(server, { token: 'expired' }));

  expect(account.outcome).toBe('created');
});

test("an email account's data stays out of another account that it signs in to", async () => {
  const email = generateEmail();
  const [target, source] = [await signIn(server, email), await signIn(server, generateEmail())];
  await uploadLogs(source, buildLogs(3));

  const result = await signIn(server, email, source);

  expect(result).toMatchObject({ userId: target.userId, outcome: 'signedIn' });
  expect(await downloadLogs(target)).toEqual([]);
  expect(await downloadLogs(source)).toHaveLength(3);
});

describe('edge case: guest merge', () => {
  test("adds the guest's 3 logs to the account's 200, on both devices", async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest();
    await uploadLogs(account, buildLogs(200));
    const { nextCursor } = await downloadLogPage(account);
    await uploadLogs(guest, buildLogs(3));

    const merged = await mergeGuest();

    expect(merged).toMatchObject({ userId: account.userId, outcome: 'merged' });
    expect(await downloadLogs(merged)).toHaveLength(203);
    expect(await downloadLogs(account, nextCursor)).toHaveLength(3);
  });

  test('moves a history that is longer than one page', async () => {
    const { guest, mergeGuest } = await createAccountAndGuest();
    await Promise.all([500, 500, 500, 500, 1].map(count => uploadLogs(guest, buildLogs(count))));

    expect(await downloadLogs(await mergeGuest())).toHaveLength(2001);
  });

  test("keeps the account's profile, fills its empty fields and takes the earlier trial start", async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest();
    await uploadProfile(
      account,
      {
        nickname: 'Owl27',
        examDate: '2027-11-27',
        preferredSubjectIds: [],
        trialStartedAt: '2027-02-01T00:00:00.000Z',
      },
      '2027-02-01T00:00:00.000Z',
    );
    await uploadProfile(guest, {
      nickname: 'Guest',
      examDate: '2028-11-25',
      preferredSubjectIds: ['history'],
      newCardsPerDay: 20,
      trialStartedAt: '2027-01-15T00:00:00.000Z',
    });

    expect(getProfileValues(await mergeGuest())).toEqual({
      nickname: 'Owl27',
      examDate: '2027-11-27',
      preferredSubjectIds: ['history'],
      newCardsPerDay: 20,
      trialStartedAt: '2027-01-15T00:00:00.000Z',
    });
  });

  test("keeps the account's note when the guest's tombstone is merged and uploaded again", async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest();
    await uploadRecords(account, [
      buildRecord({ value: 'Eisner', updatedAt: '2027-02-01T00:00:00.000Z' }),
    ]);
    await uploadRecords(guest, [buildRecord({ value: null })]);

    await uploadRecords(await mergeGuest(), [buildRecord({ value: null })]);

    expect(await downloadRecords(account)).toMatchObject([{ value: 'Eisner' }]);
  });

  test("adds the guest's remaining premium time", async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest();
    await grantPremium(server, account);
    await grantPremium(server, guest);
    server.clock.setNow('2027-03-11T00:00:00.000Z');

    await mergeGuest();

    expect((await account.api.get('/entitlement')).body.expiresAt).toBe('2027-04-20T00:00:00.000Z');
  });

  test("keeps one membership, and the guest's ownership, in a group that both joined", async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest(createPremiumUser);
    await createGroup(guest, await createPremiumUser(server), account);

    await mergeGuest();

    expect(await listGroups(account)).toMatchObject([{ memberCount: 2, isOwner: true }]);
  });

  test('removes the guest without reporting a deleted account', async () => {
    const { guest, mergeGuest } = await createAccountAndGuest(createPremiumUser);

    await mergeGuest();

    expect((await guest.api.get('/account')).body.code).toBe('unauthorized');
    expect(await findTablesMatching(server, guest.userId)).toEqual([]);
  });

  test('keeps every log acknowledged during the merge', async () => {
    const { account, guest, mergeGuest } = await createAccountAndGuest();
    const merging = mergeGuest();

    const acceptedIds = [];
    let response;
    do {
      response = await guest.api.post('/sync/logs').send({ logs: buildLogs(5) });
      acceptedIds.push(...(response.body.acceptedIds ?? []));
    } while (response.ok);
    await merging;

    expect([401, 503]).toContain(response.status);
    expect((await downloadLogs(account)).map(log => log.id)).toEqual(acceptedIds);
  });
});
