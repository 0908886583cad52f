import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { events } from '../../src/events/tables.js';
import { createPopulatedAccount, findTablesMatching } from '../helpers/storedData.js';
import { buildLog, downloadLogs } from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { generateEmail, issueCodes, requestEmailCode, signIn } from '../helpers/users.js';

const server = useTestServer();

describe('DELETE /account', () => {
  test("leaves the user's id in no table", async () => {
    const user = await createPopulatedAccount(server);
    expect(await findTablesMatching(server, user.userId)).toEqual([
      'activation_codes',
      'card_states',
      'daily_review_counts',
      'entitlements',
      'group_members',
      'identities',
      'records',
      'review_logs',
      'sessions',
      'study_plans',
      'users',
    ]);

    await user.api.delete('/account').expect(204);

    expect(await findTablesMatching(server, `${user.userId}|${user.group.id}`)).toEqual([]);
  });

  test("edge case: deleted elsewhere: another device's upload gets account_deleted", async () => {
    const email = generateEmail();
    const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];
    await phone.api.delete('/account').expect(204);
    const log = buildLog();

    const response = await tablet.api.post('/sync/logs').send({ logs: [log] });

    expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
    expect(await findTablesMatching(server, log.id)).toEqual([]);
  });

  test('frees the address for a new, empty account', async () => {
    const email = generateEmail();
    await (await createPopulatedAccount(server, email)).api.delete('/account').expect(204);

    const account = await signIn(server, email);

    expect(account.outcome).toBe('created');
    expect(await downloadLogs(account)).toEqual([]);
  });
});

describe('secrets', () => {
  test('no address, code or token is in the database or the log in clear text', async () => {
    const email = generateEmail();
    const user = await createPopulatedAccount(server, email);
    const {
      codes: [activationCode],
    } = await issueCodes(server);
    await user.api.post('/entitlement/redeem').send({ code: activationCode }).expect(200);
    const emailCode = await requestEmailCode(server, email);
    await server.api
      .post('/auth/email/verify')
      .type('json')
      .send(`{"email":"${email}","code":"${emailCode}"`)
      .expect(400);

    const secretPattern = [
      email,
      user.token,
      `(?<!\\w)${emailCode}(?!\\w)`,
      activationCode.replaceAll('-', '-?'),
      '127\\.0\\.0\\.1',
    ].join('|');

    expect(await findTablesMatching(server, secretPattern)).toEqual([]);
    expect(server.logLines.join('')).toContain('/auth/email/verify');
    expect(server.logLines.join('')).not.toMatch(new RegExp(secretPattern));
  });

  test('a failed query is logged without its parameters', async () => {
    const error = await server.database
      .execute(sql`SELECT ${'private note'}::text, 1 / 0`)
      .catch(reason => reason);

    server.dependencies.logger.error({ err: error }, 'Query failed');

    expect(server.logLines.at(-1)).toContain('division by zero');
    expect(server.logLines.at(-1)).not.toContain('private note');
  });
});

describe('POST /events', () => {
  test('stores only the install id, the name and the hour, even if sent a token and an address', async () => {
    const user = await signIn(server, generateEmail());
    const installId = randomUUID();

    await user.api
      .post('/events')
      .send({
        installId,
        events: [
          { name: 'app_opened', at: '2027-02-28T23:41:07.000Z', email: 'owl@chalkdeck.test' },
        ],
      })
      .expect(204);

    expect(await server.database.select().from(events)).toEqual([
      { id: 1, installId, name: 'app_opened', at: new Date('2027-02-28T23:00:00.000Z') },
    ]);
  });

  test('refuses a name outside the list', async () => {
    const response = await server.api.post('/events').send({
      installId: randomUUID(),
      events: [{ name: 'other', at: '2027-03-01T00:00:00.000Z' }],
    });

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('body.events.0.name'),
    });
  });
});
