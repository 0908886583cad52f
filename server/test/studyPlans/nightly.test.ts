import { beforeEach, expect, test } from 'vitest';
import { refreshOutdatedPlans } from '../../src/studyPlans/nightly.js';
import { studyPlans } from '../../src/studyPlans/tables.js';
import { useTestServer } from '../helpers/testServer.js';
import { createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

beforeEach(async () => {
  await server.database.delete(studyPlans);
});

async function createUserWithPlan(profile = {}) {
  const user = await createPremiumUser(server, { examDate: '2027-11-27', ...profile });
  await user.api.post('/study-plan').send({ today: '2027-03-01' }).expect(200);
  return user;
}

function refreshPlansAt(now) {
  server.clock.setNow(now);
  return refreshOutdatedPlans(server.dependencies);
}

async function getPlan(user) {
  return (await user.api.get('/study-plan').expect(200)).body.plan;
}

test("recalculates a plan at midnight in the profile's time zone", async () => {
  const seoulUser = await createUserWithPlan({ timeZone: 'Asia/Seoul' });
  const londonUser = await createUserWithPlan({ timeZone: 'Europe/London' });

  await refreshPlansAt('2027-03-01T15:00:00.000Z');

  expect(await getPlan(seoulUser)).toMatchObject({ startDate: '2027-03-02', trigger: 'nightly' });
  expect(await getPlan(londonUser)).toMatchObject({ startDate: '2027-03-01', trigger: 'onDemand' });
});

test('uses Seoul time for a missing or unknown time zone', async () => {
  await createUserWithPlan();
  await createUserWithPlan({ timeZone: 'Unknown/Zone' });

  expect(await refreshPlansAt('2027-03-01T14:59:59.000Z')).toBe(0);
  expect(await refreshPlansAt('2027-03-01T15:00:00.000Z')).toBe(2);
});

test('overlapping runs generate each plan once', async () => {
  await Promise.all(Array.from({ length: 8 }, () => createUserWithPlan()));

  const counts = await Promise.all([1, 2].map(() => refreshPlansAt('2027-03-02T00:00:00.000Z')));

  expect(counts[0] + counts[1]).toBe(8);
});

test('skips users without a plan or without premium', async () => {
  await createUserWithPlan();
  server.clock.setNow('2027-04-01T00:00:00.000Z');
  await createPremiumUser(server, { examDate: '2027-11-27' });

  expect(await refreshPlansAt('2027-04-02T00:00:00.000Z')).toBe(0);
});

test('ends a plan on the exam date', async () => {
  const user = await createUserWithPlan({ examDate: '2027-03-02' });

  await refreshPlansAt('2027-03-02T00:00:00.000Z');

  expect(await getPlan(user)).toBeNull();
});

test.each([
  ['2027-03-02', '2027-03-02'],
  ['2027-09-01', '2027-03-01'],
])(
  'on March 1, a plan from a phone whose date is %s starts on %s',
  async (today, expectedStartDate) => {
    const user = await createUserWithPlan();
    await user.api.post('/study-plan').send({ today }).expect(200);

    await refreshPlansAt('2027-03-01T00:15:00.000Z');

    expect((await getPlan(user)).startDate).toBe(expectedStartDate);
  },
);
