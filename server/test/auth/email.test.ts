import { describe, expect, test } from 'vitest';
import { useTestServer } from '../helpers/testServer.js';
import { generateEmail, requestEmailCode, signIn } from '../helpers/users.js';

const server = useTestServer();

function verifyCode(email, code) {
  return server.api.post('/auth/email/verify').send({ email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/email/request', () => {
  test.each([
    ['en', 'Your Chalkdeck sign-in code'],
    ['ko', '초크덱 로그인 인증번호'],
  ])('sends a six-digit code in the language %s', async (language, subject) => {
    const email = generateEmail();

    await server.api.post('/auth/email/request').send({ email, language }).expect(204);

    expect(server.inbox.messages[0]).toMatchObject({
      to: email,
      subject,
      code: expect.stringMatching(/^\d{6}$/),
    });
  });

  test('answers alike for an address with and without an account', async () => {
    const knownEmail = generateEmail();
    await signIn(server, knownEmail);

    for (const email of [knownEmail, generateEmail()]) {
      expect(await server.api.post('/auth/email/request').send({ email })).toMatchObject({
        status: 204,
        text: '',
      });
    }
  });

  test('refuses the sixth request for one address and says when to retry', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestEmailCode(server, email)));

    const response = await server.api.post('/auth/email/request').send({ email });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  test('refuses an address that contains a mail header', async () => {
    const response = await server.api
      .post('/auth/email/request')
      .send({ email: 'a@chalkdeck.test\r\nBcc: b@chalkdeck.test' });

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: 'body.email: Invalid email address',
    });
  });
});

describe('POST /auth/email/verify', () => {
  test("ignores the address's case and surrounding spaces", async () => {
    const account = await signIn(server, 'owl@chalkdeck.test');
    await server.api.post('/auth/email/request').send({ email: ' Owl@Chalkdeck.test' }).expect(204);

    const response = await verifyCode('OWL@chalkdeck.test ', server.inbox.messages[0].code);

    expect(response.body).toMatchObject({ userId: account.userId, outcome: 'signedIn' });
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const email = generateEmail();
    const code = await requestEmailCode(server, email);

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    ['2027-03-01T00:09:59.999Z', undefined],
    ['2027-03-01T00:10:00.000Z', 'email_code_expired'],
  ])('at %s, a code from 00:00 gives the error %s', async (now, expectedCode) => {
    const email = generateEmail();
    const code = await requestEmailCode(server, email);
    server.clock.setNow(now);

    expect((await verifyCode(email, code)).body.code).toBe(expectedCode);
  });

  test('accepts the right code on the fifth attempt', async () => {
    const email = generateEmail();
    const code = await requestEmailCode(server, email);
    await Promise.all([1, 2, 3, 4].map(() => verifyCode(email, getWrongCode(code))));

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('checks only five of many concurrent guesses, then refuses the right code', async () => {
    const email = generateEmail();
    const code = await requestEmailCode(server, email);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyCode(email, getWrongCode(code))),
    );

    expect(responses.filter(({ body }) => body.code === 'email_code_invalid')).toHaveLength(5);
    expect((await verifyCode(email, code)).body.code).toBe('email_code_expired');
  });

  test("refuses another address's code", async () => {
    const code = await requestEmailCode(server, generateEmail());

    expect((await verifyCode(generateEmail(), code)).status).toBe(400);
  });
});
