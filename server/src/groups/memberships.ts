import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { lockUser } from '../auth/users.js';
import type { Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { normalizeCode } from '../randomCodes.js';
import { getProfile } from '../sync/profile.js';
import { getGroup, listGroups, lockGroups } from './queries.js';
import type { Group } from './schemas.js';
import { groupMembers, groups } from './tables.js';

const MAX_MEMBERS_PER_GROUP = 50;
const MAX_GROUPS_PER_USER = 10;

/** The caller holds the locks of the user and the group. */
export async function addMember(
  transaction: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  const { nickname } = await getProfile(transaction, userId);
  if (nickname === null) {
    throw new ApiError('nickname_required', 'The profile record nickname is not set');
  }
  if (
    (await transaction.$count(groupMembers, eq(groupMembers.userId, userId))) >= MAX_GROUPS_PER_USER
  ) {
    throw new ApiError(
      'group_limit_reached',
      `A user can be in at most ${MAX_GROUPS_PER_USER} groups`,
    );
  }
  if (
    (await transaction.$count(groupMembers, eq(groupMembers.groupId, groupId))) >=
    MAX_MEMBERS_PER_GROUP
  ) {
    throw new ApiError('group_full', `A group can have at most ${MAX_MEMBERS_PER_GROUP} members`);
  }
  await transaction.insert(groupMembers).values({ groupId, userId });
  return getGroup(transaction, userId, groupId);
}

export async function joinGroup(
  database: Queryable,
  userId: string,
  inviteCode: string,
): Promise<Group> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const [groupId] = await lockGroups(
      transaction,
      eq(groups.inviteCode, normalizeCode(inviteCode)),
    );
    if (groupId === undefined) {
      throw new ApiError('invite_code_invalid', 'No group has this inviteCode');
    }
    const [joinedGroup] = await listGroups(transaction, userId, eq(groups.id, groupId));
    return joinedGroup ?? addMember(transaction, userId, groupId);
  });
}

/** Also deletes the groups that this leaves empty. */
async function deleteMemberships(
  transaction: Queryable,
  userId: string,
  groupIds: string[],
): Promise<void> {
  await transaction
    .delete(groupMembers)
    .where(and(eq(groupMembers.userId, userId), inArray(groupMembers.groupId, groupIds)));
  const members = transaction
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groups.id));
  await transaction.delete(groups).where(and(inArray(groups.id, groupIds), notExists(members)));
}

export async function leaveGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockGroups(transaction, eq(groups.id, groupId));
    const group = await getGroup(transaction, userId, groupId);
    await deleteMemberships(transaction, userId, [group.id]);
  });
}

function lockGroupsOfUser(transaction: Queryable, userId: string): Promise<string[]> {
  const groupIds = transaction
    .select({ id: groupMembers.groupId })
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  return lockGroups(transaction, inArray(groups.id, groupIds));
}

export async function leaveAllGroups(transaction: Queryable, userId: string): Promise<void> {
  await deleteMemberships(transaction, userId, await lockGroupsOfUser(transaction, userId));
}

/**
 * In a group that both users are in, the earlier membership stays, and ownership with it. The
 * target may end above MAX_GROUPS_PER_USER, because a sign-in must not remove it from a group.
 */
export async function transferMemberships(
  transaction: Queryable,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  await lockGroupsOfUser(transaction, sourceUserId);
  const userIds = [sourceUserId, targetUserId];
  await transaction.execute(sql`
    DELETE FROM group_members AS later USING group_members AS earlier
    WHERE later.group_id = earlier.group_id AND later.join_sequence > earlier.join_sequence
      AND later.user_id IN ${userIds} AND earlier.user_id IN ${userIds}`);
  await transaction
    .update(groupMembers)
    .set({ userId: targetUserId })
    .where(eq(groupMembers.userId, sourceUserId));
}
