import { expect, test } from 'vitest';
import { useTestServer } from '../helpers/testServer.js';
import { createGuest, generateEmail, signIn } from '../helpers/users.js';

const server = useTestServer();

test('a new account is a guest without premium', async () => {
  const guest = await createGuest(server);

  expect((await guest.api.get('/account')).body).toEqual({
    userId: guest.userId,
    signInMethod: 'guest',
    createdAt: '2027-03-01T00:00:00.000Z',
    entitlement: { tier: 'none', expiresAt: null },
  });
});

test("signing out ends only that device's session", async () => {
  const email = generateEmail();
  const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];

  await phone.api.post('/auth/logout').expect(204);

  expect((await phone.api.get('/account')).body.code).toBe('unauthorized');
  expect((await tablet.api.get('/account')).status).toBe(200);
});

test('a session expires after 400 days without use', async () => {
  const guest = await createGuest(server);
  server.clock.setNow('2028-04-04T00:00:00.000Z');

  expect((await guest.api.get('/account')).body.code).toBe('unauthorized');
});

test('using a session extends it', async () => {
  const guest = await createGuest(server);
  server.clock.setNow('2028-04-03T00:00:00.000Z');
  await guest.api.get('/account').expect(200);
  server.clock.setNow('2029-04-03T00:00:00.000Z');

  expect((await guest.api.get('/account')).status).toBe(200);
});
