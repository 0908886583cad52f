import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { emailCodes, sessions } from '../src/auth/tables.js';
import { events } from '../src/events/tables.js';
import { purgeExpiredRows } from '../src/jobs/purge.js';
import { useTestServer } from './helpers/testServer.js';
import { createGuest, generateEmail, requestEmailCode } from './helpers/users.js';

const server = useTestServer();

async function countRowsAfterPurge(table, now) {
  server.clock.setNow(now);
  await purgeExpiredRows(server.dependencies);
  return server.database.$count(table);
}

test('purges an email code after 10 minutes', async () => {
  await requestEmailCode(server, generateEmail());

  expect(await countRowsAfterPurge(emailCodes, '2027-03-01T00:09:00.000Z')).toBe(1);
  expect(await countRowsAfterPurge(emailCodes, '2027-03-01T00:11:00.000Z')).toBe(0);
});

test('purges a session after 400 days without use', async () => {
  await createGuest(server);

  expect(await countRowsAfterPurge(sessions, '2028-04-03T00:00:00.000Z')).toBe(1);
  expect(await countRowsAfterPurge(sessions, '2028-04-05T00:00:00.000Z')).toBe(0);
});

test("purges an event after 90 days, even if the phone's clock was ahead", async () => {
  const event = { name: 'app_opened', at: '2030-03-01T00:00:00.000Z' };
  await server.api
    .post('/events')
    .send({ installId: randomUUID(), events: [event] })
    .expect(204);

  expect(await countRowsAfterPurge(events, '2027-05-29T00:00:00.000Z')).toBe(1);
  expect(await countRowsAfterPurge(events, '2027-05-31T00:00:00.000Z')).toBe(0);
});
