import { fetchGroupOverview, groupOverviewCache } from '../../src/services/groupOverview';
import {
  createGroup,
  deleteGroup,
  fetchGroupRankings,
  joinGroup,
  leaveGroup,
} from '../../src/services/groups';
import { updateProfile } from '../../src/services/profile';
import { createAccountDevices, getEmail, runBeforeResponse, signInAs } from '../support/devices';
import { createPremiumDevice } from '../support/premium';
import { gradeCard } from '../support/services';

async function createMember(nickname) {
  const device = await createPremiumDevice();
  await updateProfile(device, { nickname });
  return device;
}

async function fetchWeeklyReviews(device) {
  const [{ members }] = await fetchGroupRankings(device);
  return Object.fromEntries(members.map(member => [member.nickname, member.weeklyReviews]));
}

let owner;
let member;
let group;

beforeEach(async () => {
  owner = await createMember('Owl27');
  member = await createMember('DeskLamp');
  group = await createGroup(owner, 'Early Risers');
  await joinGroup(member, group.inviteCode);
});

describe('fetchGroupRankings', () => {
  it('counts a review that was still waiting for upload', async () => {
    await gradeCard(member, 'piaget-flash', 'knewIt');

    expect(await fetchWeeklyReviews(member)).toEqual({ DeskLamp: 1, Owl27: 0 });
  });

  it('starts the next week at local midnight on Monday', async () => {
    await gradeCard(member, 'piaget-flash', 'knewIt');
    member.clock.setTime('2027-03-08T00:01:00+09:00');

    expect(await fetchWeeklyReviews(member)).toEqual({ DeskLamp: 0, Owl27: 0 });
  });

  it('omits a group that is deleted between two of its requests', async () => {
    runBeforeResponse(member, 'get /groups', () => deleteGroup(owner, group.id));

    expect(await fetchGroupRankings(member)).toEqual([]);
  });
});

describe('leaveGroup', () => {
  it('succeeds when the group no longer exists', async () => {
    await deleteGroup(owner, group.id);

    await expect(leaveGroup(member, group.id)).resolves.toBeUndefined();
  });
});

describe('the cached group overview', () => {
  const refreshOverview = () =>
    groupOverviewCache.refreshValue(member, services => fetchGroupOverview(services, true));

  beforeEach(refreshOverview);

  it('survives a failed refresh', async () => {
    member.network.setOnline(false);

    await expect(refreshOverview()).rejects.toMatchObject({ code: 'unreachable' });
    expect((await groupOverviewCache.getValue(member)).rankings[0].group.name).toBe('Early Risers');
  });

  it('is not shown to another account', async () => {
    const [otherDevice] = await createAccountDevices(1);

    await signInAs(member, getEmail(otherDevice));

    expect(await groupOverviewCache.getValue(member)).toBeNull();
  });
});
