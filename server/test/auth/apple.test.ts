import { createLocalJWKSet, errors, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { findTablesMatching } from '../helpers/storedData.js';
import { createIsolatedServer, useTestServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const NONCE = 'abc';
const VALID_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'app.chalkdeck',
  sub: 'apple-subject',
  nonce: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  exp: Date.parse('2027-03-01T00:10:00Z') / 1000,
};

const { publicKey, privateKey } = await generateKeyPair('RS256');
const server = useTestServer({
  appleKeySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
});

function signToken(claims = {}, key = privateKey) {
  return new SignJWT({ ...VALID_CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

function requestSignIn(client, identityToken) {
  return client.api.post('/auth/apple').send({ identityToken, nonce: NONCE });
}

test('upgrades a guest', async () => {
  const guest = await createGuest(server);

  const { body } = await requestSignIn(guest, await signToken());

  expect(body).toMatchObject({ userId: guest.userId, outcome: 'upgraded' });
  expect((await guest.api.get('/account')).body.signInMethod).toBe('apple');
});

test('signs a second device in to the same account', async () => {
  const [guest, sub] = [await createGuest(server), 'subject-with-two-devices'];
  await requestSignIn(guest, await signToken({ sub }));

  const { body } = await requestSignIn(await createGuest(server), await signToken({ sub }));

  expect(body).toMatchObject({ userId: guest.userId, outcome: 'merged' });
});

test('creates one account for concurrent first sign-ins', async () => {
  const token = await signToken({ sub: 'concurrent-subject' });

  const responses = await Promise.all([1, 2, 3].map(() => requestSignIn(server, token)));

  expect(responses.map(({ body }) => body.outcome).sort()).toEqual([
    'created',
    'signedIn',
    'signedIn',
  ]);
});

test("stores neither the token's subject nor its email address", async () => {
  await requestSignIn(
    server,
    await signToken({ sub: 'private-subject', email: 'private@chalkdeck.test' }),
  ).expect(200);

  expect(await findTablesMatching(server, 'private')).toEqual([]);
});

test.each([
  ['another issuer', { iss: 'https://issuer.test' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: Date.parse('2027-02-28T23:59:59Z') / 1000 }],
  ['no expiry', { exp: undefined }],
  ['an unhashed nonce', { nonce: NONCE }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  const response = await requestSignIn(server, await signToken(claims));

  expect(response.body.code).toBe('apple_token_invalid');
});

test('refuses a token signed with another key', async () => {
  const otherKeys = await generateKeyPair('RS256');

  const response = await requestSignIn(server, await signToken({}, otherKeys.privateKey));

  expect(response.body.code).toBe('apple_token_invalid');
});

test('refuses an unsigned token', async () => {
  const response = await requestSignIn(server, new UnsecuredJWT(VALID_CLAIMS).encode());

  expect(response.body.code).toBe('apple_token_invalid');
});

test('answers 503 when the key set cannot be loaded', async () => {
  const offlineServer = await createIsolatedServer({
    appleKeySet: () => Promise.reject(new errors.JWKSTimeout()),
  });

  expect((await requestSignIn(offlineServer, await signToken())).status).toBe(503);
});
