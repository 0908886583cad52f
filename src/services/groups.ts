import { compact } from 'es-toolkit/array';
import { getWeekStart } from '../domain/calendar';
import { trackEvent } from './analytics';
import { hasErrorCode } from './api/apiError';
import type { ApiSchemas } from './api/types';
import { getToday } from './localTime';
import type { Services } from './services';

export type Group = ApiSchemas['Group'];
export type GroupRanking = ApiSchemas['GroupRanking'];
export type RankedMember = ApiSchemas['RankedMember'];
export type Membership = Pick<Group, 'id' | 'name'>;

/** Another member, or an earlier request whose response was lost, can remove a group or member. */
function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/**
 * The other members' counts do not depend on a successful sync. After a device reset, however, a
 * further request would create a guest account.
 */
function rethrowSessionEnd(error: unknown): void {
  if (hasErrorCode(error, 'account_deleted', 'session_changed')) {
    throw error;
  }
}

/** Syncs first, so that the learner's own latest reviews count. */
export async function fetchGroupRankings({ api, clock, sync }: Services): Promise<GroupRanking[]> {
  await sync.syncNow().catch(rethrowSessionEnd);
  const { groups } = await api.request('get', '/groups');
  const query = { weekStart: getWeekStart(getToday(clock)) };
  const rankings = await Promise.all(
    groups.map(({ id: groupId }) =>
      api
        .request('get', '/groups/{groupId}/ranking', { path: { groupId }, query })
        .catch(ignoreNotFound),
    ),
  );
  return compact(rankings);
}

/** Needs no premium. */
export async function fetchMemberships({ api }: Services): Promise<Membership[]> {
  return (await api.request('get', '/groups/memberships')).groups;
}

/** Syncs first, because the server requires the nickname. */
export async function createGroup(services: Services, name: string): Promise<Group> {
  await services.sync.syncNow();
  const group = await services.api.request('post', '/groups', { body: { name } });
  trackEvent(services, 'group_created');
  return group;
}

/** Syncs first, because the server requires the nickname. */
export async function joinGroup(services: Services, inviteCode: string): Promise<Group> {
  await services.sync.syncNow();
  const group = await services.api.request('post', '/groups/join', { body: { inviteCode } });
  trackEvent(services, 'group_joined');
  return group;
}

/** Needs no premium. */
export function leaveGroup({ api }: Services, groupId: string): Promise<void> {
  return api
    .request('post', '/groups/{groupId}/leave', { path: { groupId } })
    .catch(ignoreNotFound);
}

export function renameGroup({ api }: Services, groupId: string, name: string): Promise<Group> {
  return api.request('patch', '/groups/{groupId}', { path: { groupId }, body: { name } });
}

export function replaceInviteCode({ api }: Services, groupId: string): Promise<Group> {
  return api.request('post', '/groups/{groupId}/invite-code', { path: { groupId } });
}

export function removeGroupMember(
  { api }: Services,
  groupId: string,
  memberId: string,
): Promise<void> {
  return api
    .request('delete', '/groups/{groupId}/members/{memberId}', { path: { groupId, memberId } })
    .catch(ignoreNotFound);
}

export function deleteGroup({ api }: Services, groupId: string): Promise<void> {
  return api.request('delete', '/groups/{groupId}', { path: { groupId } }).catch(ignoreNotFound);
}
