import { describe, expect, test } from 'vitest';
import { listGroups } from '../helpers/groups.js';
import { operations, sendOperation } from '../helpers/operations.js';
import { createPopulatedAccount } from '../helpers/storedData.js';
import { downloadLogs, downloadRecords, uploadLogs, uploadProfile } from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createClient, createGuest, createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

function listOperations(...accessLevels) {
  return operations.filter(operation => accessLevels.includes(operation.access));
}

describe('access levels', () => {
  test('only these routes are open without a token', () => {
    expect(
      listOperations('public', 'optionalUser')
        .map(({ name }) => name)
        .sort(),
    ).toEqual([
      'GET /catalog',
      'GET /health',
      'GET /products',
      'POST /auth/anonymous',
      'POST /auth/apple',
      'POST /auth/email/request',
      'POST /auth/email/verify',
      'POST /card-reports',
      'POST /events',
    ]);
  });

  test('of the group and plan routes, a free account can only list memberships and leave', () => {
    const freeOperations = listOperations('user').filter(({ path }) =>
      /^\/(groups|study-plan)/.test(path),
    );

    expect(freeOperations.map(({ name }) => name)).toEqual([
      'GET /groups/memberships',
      'POST /groups/{groupId}/leave',
    ]);
  });

  test.each(listOperations('public', 'optionalUser'))('$name needs no token', async operation => {
    const response = await sendOperation(server.api, operation);

    expect([200, 204, 400]).toContain(response.status);
  });

  test.each(listOperations('user', 'premium'))(
    '$name refuses a missing or unknown token',
    async operation => {
      const unknownUser = createClient(server, { token: 'unknown' });

      for (const api of [server.api, unknownUser.api]) {
        expect(await sendOperation(api, operation)).toMatchObject({
          status: 401,
          body: { code: 'unauthorized' },
        });
      }
    },
  );

  test.each(listOperations('user'))('$name admits a free account', async operation => {
    const user = await createGuest(server);

    const response = await sendOperation(user.api, operation);

    expect([200, 204, 400, 404]).toContain(response.status);
  });

  test.each(listOperations('premium'))(
    '$name refuses a free or expired account',
    async operation => {
      const users = [await createGuest(server), await createPremiumUser(server)];
      server.clock.setNow('2027-03-31T00:00:00.000Z');

      for (const { api } of users) {
        expect(await sendOperation(api, operation)).toMatchObject({
          status: 403,
          body: { code: 'premium_required' },
        });
      }
    },
  );

  test('the production app has no development routes', async () => {
    const responses = [
      await server.api.get('/dev/inbox'),
      await server.api.post('/dev/activation-codes').send({ productId: 'monthly' }),
    ];

    expect(responses.map(response => response.status)).toEqual([404, 404]);
  });
});

describe('isolation between users', () => {
  test("a user reads none of another's data", async () => {
    await createPopulatedAccount(server);
    const user = await createPremiumUser(server, {});

    expect(await downloadLogs(user)).toEqual([]);
    expect(await downloadRecords(user)).toEqual([]);
    expect(await listGroups(user)).toEqual([]);
    expect((await user.api.get('/study-plan')).body).toEqual({ plan: null });
  });

  test("writing under another user's ids changes none of that user's rows", async () => {
    const [owner, otherUser] = [
      await createPopulatedAccount(server),
      await createPremiumUser(server),
    ];
    const [logs, records] = [await downloadLogs(owner), await downloadRecords(owner)];

    await uploadLogs(
      otherUser,
      logs.map(log => ({ ...log, userId: owner.userId, isVoided: true })),
    );
    await uploadProfile(otherUser, { nickname: 'Changed' }, '2027-03-02T00:00:00.000Z');
    await otherUser.api.delete('/study-plan').expect(204);
    await otherUser.api.delete('/account').expect(204);

    expect(await downloadLogs(owner)).toEqual(logs);
    expect(await downloadRecords(owner)).toEqual(records);
    expect((await owner.api.get('/study-plan')).body.plan.examDate).toBe('2027-11-27');
  });

  test.each(operations.filter(({ path }) => path.includes('{groupId}')))(
    '$name answers 404 to a non-member',
    async operation => {
      const [owner, otherUser] = [
        await createPopulatedAccount(server),
        await createPremiumUser(server),
      ];

      const response = await sendOperation(otherUser.api, operation, {
        path: { groupId: owner.group.id },
      });

      expect(response.status).toBe(404);
      expect(await listGroups(owner)).toEqual([owner.group]);
    },
  );
});
