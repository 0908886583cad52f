import { expect, test } from 'vitest';
import { getClientAddress } from '../src/rateLimits/clientAddress.js';
import { DEFAULT_RATE_LIMITS } from '../src/rateLimits/limits.js';
import { createIsolatedServer } from './helpers/testServer.js';
import { generateEmail } from './helpers/users.js';

function createLimitedServer(limitName) {
  return createIsolatedServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, [limitName]: { maxCount: 1, windowSeconds: 3600 } },
  });
}

test('limits email requests by client, across addresses', async () => {
  const { api } = await createLimitedServer('emailRequestsPerClient');
  await api.post('/auth/email/request').send({ email: generateEmail() }).expect(204);

  expect((await api.post('/auth/email/request').send({ email: generateEmail() })).status).toBe(429);
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const { api } = await createLimitedServer('guestAccountsPerClient');
  await api.post('/auth/anonymous').expect(200);

  expect((await api.post('/auth/anonymous').set('X-Forwarded-For', '192.0.2.1')).status).toBe(429);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s are one client: %s', (firstIp, secondIp, isSameClient) => {
  expect(getClientAddress({ ip: firstIp }) === getClientAddress({ ip: secondIp })).toBe(
    isSameClient,
  );
});
