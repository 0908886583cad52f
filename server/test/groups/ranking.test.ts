import { describe, expect, test } from 'vitest';
import { buildCard, buildTheory, importTheories } from '../helpers/catalogData.js';
import { createGroup, getRanking } from '../helpers/groups.js';
import {
  buildCardState,
  buildLog,
  buildLogs,
  uploadCardStates,
  uploadLogs,
  uploadProfile,
} from '../helpers/syncData.js';
import { useTestServer } from '../helpers/testServer.js';
import { createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

async function createMember(nickname, reviewCount) {
  const user = await createPremiumUser(server, { nickname });
  await uploadLogs(user, buildLogs(reviewCount));
  return user;
}

test('acceptance check 11: both members appear with their weekly review counts and nothing private', async () => {
  const [owner, member] = [await createMember('Owl27', 3), await createMember('합격#1<b>', 5)];
  const group = await createGroup(owner, member);

  expect(await getRanking(owner, group)).toEqual({
    group: { ...group, memberCount: 2 },
    weekStart: '2027-03-01',
    totalReviews: 8,
    members: [
      {
        memberId: expect.not.stringContaining(member.userId),
        rank: 1,
        nickname: '합격#1<b>',
        weeklyReviews: 5,
        masteredPct: 0,
        isSelf: false,
      },
      {
        memberId: expect.not.stringContaining(owner.userId),
        rank: 2,
        nickname: 'Owl27',
        weeklyReviews: 3,
        masteredPct: 0,
        isSelf: true,
      },
    ],
  });
});

test('equal counts share a rank', async () => {
  const users = [
    await createMember('First', 2),
    await createMember('Second', 2),
    await createMember('Third', 1),
  ];

  const { members } = await getRanking(users[0], await createGroup(...users));

  expect(members.map(member => member.rank)).toEqual([1, 1, 3]);
});

test('counts self-graded logs that are not voided, from Monday to Sunday by local date', async () => {
  const user = await createMember('Owl27', 0);
  await uploadLogs(user, [
    buildLog({ localDate: '2027-03-01', mode: 'theory' }),
    buildLog({ localDate: '2027-03-07', mode: 'weak' }),
    buildLog({ localDate: '2027-02-28' }),
    buildLog({ localDate: '2027-03-08' }),
    buildLog({ mode: 'challenge', correct: true }),
    buildLog({ isVoided: true }),
  ]);

  expect((await getRanking(user, await createGroup(user))).totalReviews).toBe(2);
});

test.each([
  [{}, 3],
  [{ isMarkedWeak: true }, 3],
  [{ isVoided: true }, 2],
])('of 3 logs, uploading one again with %j leaves %i reviews', async (flags, expectedCount) => {
  const user = await createMember('Owl27', 1);
  const [log, laterLog] = buildLogs(2);
  await uploadLogs(user, [log]);

  await uploadLogs(user, [{ ...log, ...flags }, laterLog]);
  await uploadLogs(user, [{ ...log, ...flags }, laterLog]);

  expect((await getRanking(user, await createGroup(user))).totalReviews).toBe(expectedCount);
});

test("refuses a weekStart that is not a Monday, which would reveal members' daily counts", async () => {
  const user = await createMember('Owl27', 0);
  const group = await createGroup(user);

  const response = await user.api.get(`/groups/${group.id}/ranking?weekStart=2027-03-02`);

  expect(response.body).toEqual({
    code: 'invalid_request',
    message: 'query.weekStart: Expected a Monday',
  });
});

test('the mastered percentage covers active catalog cards with an interval of 21 days or more', async () => {
  const cards = [
    buildCard('mastered'),
    buildCard('learning'),
    buildCard('unseen'),
    { ...buildCard('retired'), isRetired: true },
  ];
  await importTheories(server, [buildTheory('zpd', { cards })]);
  const user = await createMember('Owl27', 0);
  await uploadCardStates(user, [
    buildCardState('mastered', { intervalDays: 21 }),
    buildCardState('learning', { intervalDays: 20 }),
    buildCardState('retired', { intervalDays: 40 }),
    buildCardState('own-card', { intervalDays: 40 }),
  ]);

  expect((await getRanking(user, await createGroup(user))).members).toMatchObject([
    { masteredPct: 33.3 },
  ]);
});

test.each([
  ['27', '27'],
  ['x'.repeat(500), 'xxxxxxxxxxxx'],
  [{ text: 'Owl' }, ''],
  [null, ''],
])(
  'a nickname changed after joining is shown as text of at most 12 characters (%#)',
  async (nickname, expectedNickname) => {
    const user = await createMember('Owl27', 0);
    const group = await createGroup(user);

    await uploadProfile(user, { nickname }, '2027-03-02T00:00:00.000Z');

    expect((await getRanking(user, group)).members).toMatchObject([{ nickname: expectedNickname }]);
  },
);

describe('edge case: stale ranking', () => {
  test('a member who stops syncing has 0 the next week', async () => {
    const user = await createMember('Owl27', 320);
    const group = await createGroup(user);

    expect((await getRanking(user, group, '2027-03-01')).members).toMatchObject([
      { weeklyReviews: 320 },
    ]);
    expect((await getRanking(user, group, '2027-03-08')).members).toMatchObject([
      { weeklyReviews: 0 },
    ]);
  });

  test('a late upload counts toward its own week', async () => {
    const user = await createMember('Owl27', 320);
    const group = await createGroup(user);
    server.clock.setNow('2027-03-10T00:00:00.000Z');

    await uploadLogs(user, buildLogs(5, { localDate: '2027-03-06' }));

    expect((await getRanking(user, group, '2027-03-01')).totalReviews).toBe(325);
    expect((await getRanking(user, group, '2027-03-08')).totalReviews).toBe(0);
  });
});
