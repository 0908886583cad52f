export function requestJoin(user, inviteCode) {
  return user.api.post('/groups/join').send({ inviteCode });
}

export async function createGroup(owner, ...members) {
  const { body: group } = await owner.api.post('/groups').send({ name: 'Mornings' }).expect(200);
  for (const member of members) {
    await requestJoin(member, group.inviteCode).expect(200);
  }
  return group;
}

export async function listGroups(user) {
  return (await user.api.get('/groups').expect(200)).body.groups;
}

export async function getRanking(user, group, weekStart = '2027-03-01') {
  return (await user.api.get(`/groups/${group.id}/ranking`).query({ weekStart }).expect(200)).body;
}
