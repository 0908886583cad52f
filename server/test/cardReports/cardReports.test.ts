import { expect, test } from 'vitest';
import { cardReports } from '../../src/cardReports/tables.js';
import { DEFAULT_RATE_LIMITS } from '../../src/rateLimits/limits.js';
import { createIsolatedServer } from '../helpers/testServer.js';
import { createGuest } from '../helpers/users.js';

const report = {
  id: '0b6f3c1e-8a54-4d0e-9d53-6f1f0c2a7b11',
  cardId: 'zpd-flash-1',
  reason: 'typo',
  comment: '오타가 있어요',
  language: 'ko',
};

test("stores only the report and its date, even with the learner's token", async () => {
  const server = await createIsolatedServer();
  const user = await createGuest(server);

  await user.api
    .post('/card-reports')
    .send({ ...report, userId: user.userId })
    .expect(204);

  expect(await server.database.select().from(cardReports)).toEqual([
    { ...report, reportedOn: '2027-03-01', isResolved: false },
  ]);
});

test('acknowledges a repeated id and keeps the first report', async () => {
  const server = await createIsolatedServer();
  await server.api.post('/card-reports').send(report);

  await server.api
    .post('/card-reports')
    .send({ ...report, comment: 'Other' })
    .expect(204);

  expect(await server.database.select().from(cardReports)).toMatchObject([report]);
});

test.each([
  ['id', 'report-1'],
  ['reason', 'boring'],
  ['language', 'fr'],
  ['comment', 'a\0b'],
  ['comment', 'a'.repeat(2001)],
])('names an invalid %s', async (fieldName, value) => {
  const server = await createIsolatedServer();

  const response = await server.api
    .post('/card-reports')
    .send({ ...report, [fieldName]: value })
    .expect(400);

  expect(response.body.message).toContain(`body.${fieldName}`);
});

test('limits the reports of one client', async () => {
  const cardReportsPerClient = { maxCount: 1, windowSeconds: 3600 };
  const server = await createIsolatedServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, cardReportsPerClient },
  });
  await server.api.post('/card-reports').send(report);

  const response = await server.api.post('/card-reports').send(report);

  expect(response.body.code).toBe('rate_limited');
});
