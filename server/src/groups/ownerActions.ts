import { and, eq, ne } from 'drizzle-orm';
import { lockUser } from '../auth/users.js';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { generateCode, UNAMBIGUOUS_ALPHABET } from '../randomCodes.js';
import { addMember } from './memberships.js';
import { getGroup, lockGroups } from './queries.js';
import type { Group } from './schemas.js';
import { groupMembers, groups } from './tables.js';

const INVITE_CODE_LENGTH = 6;

async function generateUnusedInviteCode(database: Queryable): Promise<string> {
  const inviteCode = generateCode(UNAMBIGUOUS_ALPHABET, INVITE_CODE_LENGTH);
  const isUsed = (await database.$count(groups, eq(groups.inviteCode, inviteCode))) > 0;
  return isUsed ? generateUnusedInviteCode(database) : inviteCode;
}

async function lockOwnedGroup(
  transaction: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  await lockGroups(transaction, eq(groups.id, groupId));
  const group = await getGroup(transaction, userId, groupId);
  if (!group.isOwner) {
    throw new ApiError(
      'owner_required',
      `The caller does not own the group with groupId ${groupId}`,
    );
  }
  return group;
}

export async function createGroup(
  database: Queryable,
  userId: string,
  name: string,
  now: Date,
): Promise<Group> {
  const inviteCode = await generateUnusedInviteCode(database);
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const rows = await transaction
      .insert(groups)
      .values({ name, inviteCode, createdAt: now })
      .returning();
    return addMember(transaction, userId, getFirstRow(rows).id);
  });
}

export async function updateGroup(
  database: Queryable,
  userId: string,
  groupId: string,
  changes: { name: string } | { inviteCode: string },
): Promise<Group> {
  return database.transaction(async transaction => {
    const group = await lockOwnedGroup(transaction, userId, groupId);
    await transaction.update(groups).set(changes).where(eq(groups.id, groupId));
    return { ...group, ...changes };
  });
}

export async function replaceInviteCode(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  return updateGroup(database, userId, groupId, {
    inviteCode: await generateUnusedInviteCode(database),
  });
}

export async function removeMember(
  database: Queryable,
  userId: string,
  groupId: string,
  memberId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockOwnedGroup(transaction, userId, groupId);
    const { rowCount } = await transaction
      .delete(groupMembers)
      .where(
        and(
          eq(groupMembers.groupId, groupId),
          eq(groupMembers.id, memberId),
          ne(groupMembers.userId, userId),
        ),
      );
    if (rowCount === 0) {
      throw new ApiError('not_found', `No other member has memberId ${memberId}`);
    }
  });
}

export async function deleteGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockOwnedGroup(transaction, userId, groupId);
    await transaction.delete(groups).where(eq(groups.id, groupId));
  });
}
