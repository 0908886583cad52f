import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createGroup, getRanking, listGroups, requestJoin } from '../helpers/groups.js';
import { useTestServer } from '../helpers/testServer.js';
import { createPremiumUser } from '../helpers/users.js';

const server = useTestServer();

function createUsers(count) {
  return Promise.all(Array.from({ length: count }, () => createPremiumUser(server)));
}

async function getMemberId(user, group) {
  return (await getRanking(user, group)).members.find(member => member.isSelf).memberId;
}

describe('creating and joining', () => {
  test('the creator owns the group, whose code omits 0, O, 1, I and L', async () => {
    const group = await createGroup(await createPremiumUser(server));

    expect(group).toMatchObject({
      name: 'Mornings',
      memberCount: 1,
      isOwner: true,
      inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
    });
  });

  test.each([
    ['가'.repeat(20).normalize('NFD'), 200],
    ['📚'.repeat(20), 200],
    ['a'.repeat(21), 400],
    ['  ', 400],
  ])('the name %j gives status %i', async (name, expectedStatus) => {
    const user = await createPremiumUser(server);

    expect((await user.api.post('/groups').send({ name })).status).toBe(expectedStatus);
  });

  test('a code is accepted in lower case and with spaces, and joining twice is harmless', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);

    const response = await requestJoin(member, [...group.inviteCode.toLowerCase()].join(' '));

    expect(response.body).toEqual({ ...group, memberCount: 2, isOwner: false });
  });

  test('both need a nickname', async () => {
    const group = await createGroup(await createPremiumUser(server));
    const user = await createPremiumUser(server, {});

    expect((await user.api.post('/groups').send({ name: 'Nights' })).body.code).toBe(
      'nickname_required',
    );
    expect((await requestJoin(user, group.inviteCode)).body.code).toBe('nickname_required');
  });

  test('one of several concurrent users becomes the 50th member', async () => {
    const [owner, ...users] = await createUsers(4);
    const group = await createGroup(owner);
    await server.database.execute(sql`
      WITH created AS (INSERT INTO users (created_at) SELECT now() FROM generate_series(1, 48) RETURNING id)
      INSERT INTO group_members (group_id, user_id) SELECT ${group.id}, id FROM created`);

    const responses = await Promise.all(users.map(user => requestJoin(user, group.inviteCode)));

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'group_full',
      'group_full',
      undefined,
    ]);
  });

  test('a user is limited to 10 groups, also under concurrent requests', async () => {
    const user = await createPremiumUser(server);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => user.api.post('/groups').send({ name: 'Nights' })),
    );

    expect(responses.filter(({ body }) => body.code === 'group_limit_reached')).toHaveLength(2);
    expect(await listGroups(user)).toHaveLength(10);
  });

  test('ten wrong codes block further attempts', async () => {
    const [owner, user] = await createUsers(2);
    const group = await createGroup(owner);
    await Promise.all(Array.from({ length: 10 }, () => requestJoin(user, '000000').expect(404)));

    expect((await requestJoin(user, group.inviteCode)).body.code).toBe('rate_limited');
  });
});

describe('leaving', () => {
  test('a member can find and leave a group after premium has ended', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);
    server.clock.setNow('2027-06-01T00:00:00.000Z');
    expect((await member.api.get('/groups/memberships')).body.groups).toEqual([
      { id: group.id, name: 'Mornings' },
    ]);

    await member.api.post(`/groups/${group.id}/leave`).expect(204);

    expect((await member.api.get('/groups/memberships')).body.groups).toEqual([]);
  });

  test.each([
    ['leaves', (owner, group) => owner.api.post(`/groups/${group.id}/leave`)],
    ['deletes the account', owner => owner.api.delete('/account')],
  ])('the earliest member becomes owner when the owner %s', async (_description, removeOwner) => {
    const [owner, earlierMember, laterMember] = await createUsers(3);
    const group = await createGroup(owner, earlierMember, laterMember);

    await removeOwner(owner, group).expect(204);

    expect(await listGroups(earlierMember)).toMatchObject([{ isOwner: true, memberCount: 2 }]);
    expect(await listGroups(laterMember)).toMatchObject([{ isOwner: false }]);
  });

  test('the group is deleted when its last members leave at once', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);

    await Promise.all(
      [owner, member].map(user => user.api.post(`/groups/${group.id}/leave`).expect(204)),
    );

    expect((await requestJoin(owner, group.inviteCode)).body.code).toBe('invite_code_invalid');
  });
});

describe("the owner's actions", () => {
  test('renaming shows the new name to members', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);

    await owner.api
      .patch(`/groups/${group.id}`)
      .send({ name: ' 노량진\n아침반 ', inviteCode: 'AAAAAA' })
      .expect(200);

    expect(await listGroups(member)).toMatchObject([
      { name: '노량진 아침반', inviteCode: group.inviteCode },
    ]);
  });

  test('replacing the code invalidates the old one', async () => {
    const [owner, user] = await createUsers(2);
    const group = await createGroup(owner);

    const { body } = await owner.api.post(`/groups/${group.id}/invite-code`);

    expect((await requestJoin(user, group.inviteCode)).status).toBe(404);
    expect((await requestJoin(user, body.inviteCode)).status).toBe(200);
  });

  test('removing a member ends that membership', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);
    const memberId = await getMemberId(member, group);

    await owner.api.delete(`/groups/${group.id}/members/${memberId}`).expect(204);

    expect(await listGroups(member)).toEqual([]);
  });

  test("an owner cannot remove another group's member", async () => {
    const [owner, otherOwner] = await createUsers(2);
    const group = await createGroup(owner);
    const memberId = await getMemberId(otherOwner, await createGroup(otherOwner));

    expect((await owner.api.delete(`/groups/${group.id}/members/${memberId}`)).status).toBe(404);
  });

  test('deleting the group removes it for members', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);

    await owner.api.delete(`/groups/${group.id}`).expect(204);

    expect(await listGroups(member)).toEqual([]);
  });

  test('a member is refused each of them', async () => {
    const [owner, member] = await createUsers(2);
    const group = await createGroup(owner, member);
    const ownerMemberId = await getMemberId(owner, group);

    const responses = await Promise.all([
      member.api.patch(`/groups/${group.id}`).send({ name: 'Nights' }),
      member.api.post(`/groups/${group.id}/invite-code`),
      member.api.delete(`/groups/${group.id}/members/${ownerMemberId}`),
      member.api.delete(`/groups/${group.id}`),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('owner_required'));
  });
});
