import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { seedSampleProducts } from '../../dev/sampleProducts.js';
import { issueCodeBatch } from '../../src/entitlements/activationCodes.js';
import { createKeepAliveAgent } from './httpAgent.js';
import { uploadProfile } from './syncData.js';

/** `api` sends the user's bearer token with every request. */
export function createClient(server, credentials) {
  return {
    ...credentials,
    api: createKeepAliveAgent(server.url).auth(credentials.token, { type: 'bearer' }),
  };
}

export async function createGuest(server) {
  const response = await supertest(server.url).post('/auth/anonymous').send({}).expect(200);
  return createClient(server, response.body);
}

export function generateEmail() {
  return `${randomUUID()}@chalkdeck.test`;
}

/** Returns the code that the SMTP inbox received. */
export async function requestEmailCode(server, email) {
  await server.api.post('/auth/email/request').send({ email }).expect(204);
  return server.inbox.messages.find(message => message.to === email).code;
}

export async function signIn(server, email, bearer = server) {
  const code = await requestEmailCode(server, email);
  const response = await bearer.api.post('/auth/email/verify').send({ email, code }).expect(200);
  return createClient(server, response.body);
}

/** Codes for 30 days of premium. */
export async function issueCodes(server, codeCount = 1) {
  await seedSampleProducts(server.database);
  return issueCodeBatch(
    server.database,
    { productId: 'monthly', label: 'Test', codeCount },
    server.clock.getNow(),
  );
}

export async function grantPremium(server, user) {
  const { codes } = await issueCodes(server);
  return (await user.api.post('/entitlement/redeem').send({ code: codes[0] }).expect(200)).body;
}

export async function createPremiumUser(server, profile = { nickname: 'Owl27' }) {
  const user = await createGuest(server);
  await grantPremium(server, user);
  await uploadProfile(user, profile);
  return user;
}
