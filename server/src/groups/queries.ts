import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import type { Group } from './schemas.js';
import { groupMembers, groups } from './tables.js';

const caller = alias(groupMembers, 'caller');

/** The user's groups, in the order joined. */
export async function listGroups(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<Group[]> {
  const rows = await database
    .select({
      group: groups,
      memberCount: sql<number>`count(*)::integer`,
      isOwner: sql<boolean>`${caller.joinSequence} = min(${groupMembers.joinSequence})`,
    })
    .from(caller)
    .innerJoin(groups, eq(groups.id, caller.groupId))
    .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .where(and(eq(caller.userId, userId), condition))
    .groupBy(groups.id, caller.joinSequence)
    .orderBy(caller.joinSequence);
  return rows.map(({ group, ...membership }) => ({
    ...group,
    ...membership,
    createdAt: group.createdAt.toISOString(),
  }));
}

/** A non-member cannot tell the group from one that does not exist. */
export async function getGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  const [group] = await listGroups(database, userId, eq(groups.id, groupId));
  if (!group) {
    throw new ApiError('not_found', `The caller has no group with groupId ${groupId}`);
  }
  return group;
}

/**
 * Serializes changes to the matching groups and their members, and returns their ids. To avoid
 * deadlocks, a transaction locks users first, then groups in id order.
 */
export async function lockGroups(transaction: Queryable, condition: SQL): Promise<string[]> {
  const rows = await transaction
    .select({ id: groups.id })
    .from(groups)
    .where(condition)
    .orderBy(groups.id)
    .for('update');
  return rows.map(row => row.id);
}
