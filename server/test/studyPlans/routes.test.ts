import { beforeAll, expect, test } from 'vitest';
import { buildCard, buildTheory, importTheories } from '../helpers/catalogData.js';
import {
  buildCardState,
  buildLog,
  buildLogs,
  buildRecord,
  uploadCardStates,
  uploadLogs,
  uploadRecords,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

beforeAll(async () => {
  const cards = ['card-1', 'card-2', 'card-3', 'card-4'].map(id => buildCard(id));
  await importTheories(server, [
    buildTheory('zpd', { cards: [...cards, { ...buildCard('retired'), isRetired: true }] }),
    buildTheory('retired-theory', { isRetired: true }),
  ]);
});

function createLearner() {
  return createPremiumUser(server, { examDate: '2027-11-27' });
}

function requestPlan(user) {
  return user.api.post('/study-plan').send({ today: '2027-03-01' });
}

test.each([null, '2027-03-01', '2026-11-28', 'November'])(
  'asks for an exam date when it is %j',
  async examDate => {
    const response = await requestPlan(await createPremiumUser(server, { examDate }));

    expect(response).toMatchObject({ status: 409, body: { code: 'exam_date_required' } });
  },
);

test('stores the generated plan', async () => {
  const user = await createLearner();

  const { body } = await requestPlan(user);

  expect(body.plan).toMatchObject({
    generatedAt: '2027-03-01T00:00:00.000Z',
    trigger: 'onDemand',
    startDate: '2027-03-01',
  });
  expect((await user.api.get('/study-plan')).body).toEqual(body);
});

test('deletes the stored plan', async () => {
  const user = await createLearner();
  await requestPlan(user).expect(200);

  await user.api.delete('/study-plan').expect(204);

  expect((await user.api.get('/study-plan')).body).toEqual({ plan: null });
});

test('sorts the synced card states into due, backlog and new', async () => {
  const user = await createLearner();
  await uploadCardStates(user, [
    buildCardState('card-1'),
    buildCardState('card-2', { dueAt: '2027-02-28' }),
    buildCardState('card-3', { dueAt: null }),
  ]);

  const { plan } = (await requestPlan(user)).body;

  expect(plan).toMatchObject({ totalCardCount: 4, seenCardCount: 2, allSeenDate: '2027-03-01' });
  expect(plan.days[0].targets).toMatchObject([
    { subjectId: 'psychology', dueCount: 1, backlogCount: 1, newCount: 2 },
  ]);
});

test('leaves out suspended and retired cards', async () => {
  const user = await createLearner();
  await uploadCardStates(user, [buildCardState('card-1'), buildCardState('retired')]);
  await uploadRecords(user, [
    buildRecord({ kind: 'suspension', key: 'card-1', value: true }),
    buildRecord({ kind: 'suspension', key: 'card-2', value: null }),
  ]);

  const { plan } = (await requestPlan(user)).body;

  expect(plan.totalCardCount).toBe(3);
  expect(plan.days[0].targets).toMatchObject([{ dueCount: 0, newCount: 3 }]);
});

test("includes the learner's own cards, unless deleted or malformed", async () => {
  const user = await createLearner();
  const value = { subjectId: 'history', front: 'a\0b', back: 'Back' };
  await uploadCardStates(user, [buildCardState('own-due'), buildCardState('own-deleted')]);
  await uploadRecords(user, [
    buildRecord({ kind: 'ownCard', key: 'own-due', value }),
    buildRecord({ kind: 'ownCard', key: 'own-new', value }),
    buildRecord({ kind: 'ownCard', key: 'own-deleted', value: null }),
    buildRecord({ kind: 'ownCard', key: 'own-malformed', value: { subjectId: 'other' } }),
  ]);

  const { plan } = (await requestPlan(user)).body;

  expect(plan.days[0].targets).toMatchObject([
    { subjectId: 'psychology' },
    { subjectId: 'history', dueCount: 1, newCount: 1 },
  ]);
});

test("counts the cards studied today toward today's target", async () => {
  const user = await createLearner();
  await uploadLogs(user, [
    buildLog({ cardId: 'card-1', localDate: '2027-02-28' }),
    buildLog({ cardId: 'card-1' }),
    buildLog({ cardId: 'card-2' }),
  ]);
  await uploadCardStates(user, [
    buildCardState('card-1', { dueAt: '2027-03-07' }),
    buildCardState('card-2', { dueAt: '2027-03-02' }),
  ]);

  const { plan } = (await requestPlan(user)).body;

  expect(plan.days[0].targets).toMatchObject([{ dueCount: 1, newCount: 3 }]);
});

test('measures weakness over 30 days, with a hinted challenge answer as wrong', async () => {
  const user = await createLearner();
  const logs = [
    ...buildLogs(6, { grade: 1, localDate: '2027-01-31' }),
    buildLog({ mode: 'challenge', correct: true }),
    buildLog({ mode: 'challenge', correct: true, hintsUsed: 1 }),
    buildLog({ mode: 'challenge', correct: false, grade: 0 }),
    buildLog({ grade: 0 }),
    buildLog({ grade: 0, isVoided: true }),
    buildLog({ grade: 0, localDate: '2027-01-30' }),
  ];
  await uploadLogs(
    user,
    logs.map(log => ({ ...log, cardId: 'card-1' })),
  );

  const { plan } = (await requestPlan(user)).body;

  expect(plan.days[0].targets).toMatchObject([{ reason: 'weakest', wrongPercent: 30 }]);
});
