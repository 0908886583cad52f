import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { textSchema } from '../http/schemas.js';
import { limitFailures } from '../rateLimits/rateLimiter.js';
import { joinGroup, leaveGroup } from './memberships.js';
import {
  createGroup,
  deleteGroup,
  removeMember,
  replaceInviteCode,
  updateGroup,
} from './ownerActions.js';
import { listGroups } from './queries.js';
import { getRanking } from './ranking.js';
import {
  groupNameSchema,
  groupParamsSchema,
  groupSchema,
  rankingQuerySchema,
  rankingSchema,
} from './schemas.js';

export const groupRoutes = [
  defineRoute({
    operationId: 'listGroups',
    summary: "List the caller's groups",
    method: 'get',
    path: '/groups',
    access: 'premium',
    response: z.object({ groups: z.array(groupSchema) }).meta({ id: 'GroupList' }),
    async handleRequest({ session }, { database }) {
      return { groups: await listGroups(database, session.userId) };
    },
  }),
  defineRoute({
    operationId: 'listMemberships',
    summary: "List the names of the caller's groups, to leave one after premium has ended",
    method: 'get',
    path: '/groups/memberships',
    access: 'user',
    response: z
      .object({ groups: z.array(z.object({ id: z.uuid(), name: z.string() })) })
      .meta({ id: 'MembershipList' }),
    async handleRequest({ session }, { database }) {
      const groups = await listGroups(database, session.userId);
      return { groups: groups.map(({ id, name }) => ({ id, name })) };
    },
  }),
  defineRoute({
    operationId: 'createGroup',
    summary: 'Create a group that the caller owns',
    method: 'post',
    path: '/groups',
    access: 'premium',
    body: groupNameSchema,
    response: groupSchema,
    errorCodes: ['nickname_required', 'group_limit_reached'],
    handleRequest({ session, body }, { database, clock }) {
      return createGroup(database, session.userId, body.name, clock.getNow());
    },
  }),
  defineRoute({
    operationId: 'joinGroup',
    summary: 'Join a group by its invite code',
    method: 'post',
    path: '/groups/join',
    access: 'premium',
    body: z.object({
      inviteCode: textSchema.min(1).max(40).describe('Case and spaces are ignored.'),
    }),
    response: groupSchema,
    errorCodes: [
      'invite_code_invalid',
      'nickname_required',
      'group_full',
      'group_limit_reached',
      'rate_limited',
    ],
    handleRequest({ session: { userId }, body, clientAddress }, dependencies) {
      return limitFailures(
        dependencies,
        { joinFailuresPerUser: userId, joinFailuresPerClient: clientAddress },
        () => joinGroup(dependencies.database, userId, body.inviteCode),
      );
    },
  }),
  defineRoute({
    operationId: 'getGroupRanking',
    summary: 'Read a group and its members, ranked by reviews in one week',
    method: 'get',
    path: '/groups/{groupId}/ranking',
    access: 'premium',
    params: groupParamsSchema,
    query: rankingQuerySchema,
    response: rankingSchema,
    errorCodes: ['not_found'],
    handleRequest({ session, params, query }, { database }) {
      return getRanking(database, session.userId, params.groupId, query.weekStart);
    },
  }),
  defineRoute({
    operationId: 'leaveGroup',
    summary: 'Leave a group',
    method: 'post',
    path: '/groups/{groupId}/leave',
    access: 'user',
    params: groupParamsSchema,
    errorCodes: ['not_found'],
    handleRequest({ session, params }, { database }) {
      return leaveGroup(database, session.userId, params.groupId);
    },
  }),
  defineRoute({
    operationId: 'renameGroup',
    summary: 'Rename a group',
    method: 'patch',
    path: '/groups/{groupId}',
    access: 'premium',
    params: groupParamsSchema,
    body: groupNameSchema,
    response: groupSchema,
    errorCodes: ['not_found', 'owner_required'],
    handleRequest({ session, params, body }, { database }) {
      return updateGroup(database, session.userId, params.groupId, body);
    },
  }),
  defineRoute({
    operationId: 'replaceInviteCode',
    summary: "Replace a group's invite code",
    method: 'post',
    path: '/groups/{groupId}/invite-code',
    access: 'premium',
    params: groupParamsSchema,
    response: groupSchema,
    errorCodes: ['not_found', 'owner_required'],
    handleRequest({ session, params }, { database }) {
      return replaceInviteCode(database, session.userId, params.groupId);
    },
  }),
  defineRoute({
    operationId: 'removeGroupMember',
    summary: 'Remove another member from a group',
    method: 'delete',
    path: '/groups/{groupId}/members/{memberId}',
    access: 'premium',
    params: groupParamsSchema.extend({ memberId: z.guid() }),
    errorCodes: ['not_found', 'owner_required'],
    handleRequest({ session, params }, { database }) {
      return removeMember(database, session.userId, params.groupId, params.memberId);
    },
  }),
  defineRoute({
    operationId: 'deleteGroup',
    summary: 'Delete a group',
    method: 'delete',
    path: '/groups/{groupId}',
    access: 'premium',
    params: groupParamsSchema,
    errorCodes: ['not_found', 'owner_required'],
    handleRequest({ session, params }, { database }) {
      return deleteGroup(database, session.userId, params.groupId);
    },
  }),
];
