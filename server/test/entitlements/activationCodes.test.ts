import { expect, test } from 'vitest';
import { listCodeBatches, revokeCodeBatch } from '../../src/entitlements/activationCodes.js';
import { findProduct, updateProduct } from '../../src/entitlements/products.js';
import { uploadProfile } from '../helpers/syncData.js';
import { createIsolatedServer, useTestServer } from '../helpers/testServer.js';
import { createGuest, createPremiumUser, grantPremium, issueCodes } from '../helpers/users.js';

const server = useTestServer();

function redeemCode(user, code) {
  return user.api.post('/entitlement/redeem').send({ code });
}

test("a code grants premium for its product's duration, however it is typed", async () => {
  const { codes } = await issueCodes(server);

  const response = await redeemCode(
    await createGuest(server),
    ` ${codes[0].toLowerCase().replaceAll('-', ' – ')}\u200b\n`,
  );

  expect(response.body).toEqual({ tier: 'premium', expiresAt: '2027-03-31T00:00:00.000Z' });
});

test.each([
  ['extends an active entitlement', '2027-03-11T00:00:00.000Z', '2027-04-30T00:00:00.000Z'],
  ['starts from now after an expiry', '2027-06-01T00:00:00.000Z', '2027-07-01T00:00:00.000Z'],
])('a second code %s', async (_description, now, expectedExpiry) => {
  const user = await createPremiumUser(server);
  server.clock.setNow(now);

  expect(await grantPremium(server, user)).toEqual({ tier: 'premium', expiresAt: expectedExpiry });
});

test('an ended entitlement keeps its expiry', async () => {
  const user = await createPremiumUser(server);
  server.clock.setNow('2027-03-31T00:00:00.000Z');

  expect((await user.api.get('/entitlement')).body).toEqual({
    tier: 'none',
    expiresAt: '2027-03-31T00:00:00.000Z',
  });
});

test('one of several concurrent users redeems a code', async () => {
  const { codes } = await issueCodes(server);
  const users = await Promise.all([1, 2, 3, 4, 5].map(() => createGuest(server)));

  const responses = await Promise.all(users.map(user => redeemCode(user, codes[0])));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409, 409]);
});

test('a retry by the same user succeeds and adds no time', async () => {
  const [{ codes }, user] = [await issueCodes(server), await createGuest(server)];

  const responses = await Promise.all([redeemCode(user, codes[0]), redeemCode(user, codes[0])]);

  expect(responses.map(({ body }) => body.expiresAt)).toEqual(
    Array(2).fill('2027-03-31T00:00:00.000Z'),
  );
});

test('the same user is told a day later that the code is used', async () => {
  const [{ codes }, user] = [await issueCodes(server), await createGuest(server)];
  await redeemCode(user, codes[0]).expect(200);
  server.clock.setNow('2027-03-02T00:00:00.000Z');

  expect((await redeemCode(user, codes[0])).body.code).toBe('activation_code_used');
});

test('a code stays used after its account is deleted', async () => {
  const [{ codes }, user] = [await issueCodes(server), await createGuest(server)];
  await redeemCode(user, codes[0]).expect(200);
  await user.api.delete('/account').expect(204);

  expect((await redeemCode(await createGuest(server), codes[0])).body.code).toBe(
    'activation_code_used',
  );
});

test('revoking a batch invalidates its unused codes and keeps granted premium', async () => {
  const [{ batchId, codes }, user] = [await issueCodes(server, 3), await createGuest(server)];
  await redeemCode(user, codes[0]).expect(200);

  await revokeCodeBatch(server.database, batchId, server.clock.getNow());

  expect((await redeemCode(user, codes[1])).body.code).toBe('activation_code_invalid');
  expect((await user.api.get('/entitlement')).body.tier).toBe('premium');
  expect(await listCodeBatches(server.database)).toContainEqual(
    expect.objectContaining({ id: batchId, codeCount: 3, redeemedCount: 1 }),
  );
});

test('ten wrong codes block further attempts, and valid codes do not count', async () => {
  const [{ codes }, user] = [await issueCodes(server), await createPremiumUser(server)];

  const guesses = await Promise.all(
    Array.from({ length: 10 }, () => redeemCode(user, 'AAAA-AAAA-AAAA-AAAA')),
  );

  expect(guesses.map(({ body }) => body.code)).toEqual(Array(10).fill('activation_code_invalid'));
  expect((await redeemCode(user, codes[0])).body.code).toBe('rate_limited');
});

test("the app's claim to premium is ignored", async () => {
  const user = await createGuest(server);

  await uploadProfile(user, {
    entitlement: 'premium',
    entitlementExpiresAt: '2030-01-01T00:00:00.000Z',
  });

  expect((await user.api.get('/entitlement')).body.tier).toBe('none');
});

test('withdrawing and editing a product hides it and leaves its sold codes unchanged', async () => {
  const isolatedServer = await createIsolatedServer();
  const { codes } = await issueCodes(isolatedServer);
  const product = await findProduct(isolatedServer.database, 'monthly');

  await updateProduct(isolatedServer.database, { ...product, durationDays: 1, isActive: false });

  expect((await isolatedServer.api.get('/products')).body.products).toMatchObject([
    { id: 'yearly', priceMinorUnits: 39_000 },
  ]);
  expect((await redeemCode(await createGuest(isolatedServer), codes[0])).body.expiresAt).toBe(
    '2027-03-31T00:00:00.000Z',
  );
});
