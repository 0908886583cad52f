import { describe, expect, test } from 'vitest';
import {
  buildCardState,
  buildLogs,
  buildRecord,
  downloadLogs,
  downloadRecords,
  uploadCardStates,
  uploadLogs,
  uploadRecords,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest, generateEmail, signIn } from '../helpers/users.js';

const REFUSAL = { status: 409, body: { code: 'storage_limit_reached' } };

const server = useTestServer({
  storageLimits: { logCount: 600, recordCount: 2, recordBytes: 100, cardStateCount: 2 },
});

async function createGuestWithLogs(logs) {
  const user = await createGuest(server);
  await uploadLogs(user, logs);
  return user;
}

describe('the log limit', () => {
  test('refuses the whole batch that would exceed it', async () => {
    const user = await createGuestWithLogs(buildLogs(500));

    const response = await user.api.post('/sync/logs').send({ logs: buildLogs(101) });

    expect(response).toMatchObject(REFUSAL);
    expect(await downloadLogs(user)).toHaveLength(500);
  });

  test('counts a repeated log once', async () => {
    const logs = buildLogs(500);
    const user = await createGuestWithLogs(logs);
    await uploadLogs(user, logs);

    const { acceptedIds } = await uploadLogs(user, buildLogs(100));

    expect(acceptedIds).toHaveLength(100);
  });

  test('lets a device repeat its upload after a guest merge exceeded it', async () => {
    const [email, guestLogs] = [generateEmail(), buildLogs(200)];
    await signIn(server, email, await createGuestWithLogs(buildLogs(500)));
    const user = await signIn(server, email, await createGuestWithLogs(guestLogs));

    await uploadLogs(user, guestLogs);

    expect(await downloadLogs(user)).toHaveLength(700);
  });
});

test.each([
  ['count', ['a', 'b', 'c'].map(key => buildRecord({ key }))],
  ['UTF-8 size', [buildRecord({ value: '합'.repeat(33) })]],
])('refuses the whole batch of records whose %s exceeds the limit', async (_name, records) => {
  const user = await createGuest(server);

  const response = await user.api.post('/sync/records').send({ records });

  expect(response).toMatchObject(REFUSAL);
  expect(await downloadRecords(user)).toEqual([]);
});

test('a tombstone frees the bytes of its record', async () => {
  const user = await createGuest(server);
  const value = 'x'.repeat(90);
  await uploadRecords(user, [buildRecord({ key: 'a', value })]);
  await uploadRecords(user, [
    buildRecord({ key: 'a', value: null, updatedAt: '2027-03-02T00:00:00.000Z' }),
  ]);

  const { acceptedRecords } = await uploadRecords(user, [buildRecord({ key: 'b', value })]);

  expect(acceptedRecords).toHaveLength(1);
});

test('refuses a card state above the limit', async () => {
  const user = await createGuest(server);
  await uploadCardStates(user, [buildCardState('a'), buildCardState('b')]);

  const response = await user.api
    .put('/sync/card-states')
    .send({ cardStates: [buildCardState('c')] });

  expect(response).toMatchObject(REFUSAL);
});
