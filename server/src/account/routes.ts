import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { SIGN_IN_METHODS, users } from '../auth/tables.js';
import { createRemovedUserError, lockUser } from '../auth/users.js';
import { getEntitlement } from '../entitlements/entitlements.js';
import { entitlementSchema } from '../entitlements/schemas.js';
import { leaveAllGroups } from '../groups/memberships.js';
import { defineRoute } from '../http/route.js';
import { instantSchema } from '../http/schemas.js';

const accountSchema = z
  .object({
    userId: z.uuid(),
    signInMethod: z.enum(SIGN_IN_METHODS).meta({ id: 'SignInMethod' }),
    createdAt: instantSchema,
    entitlement: entitlementSchema,
  })
  .meta({ id: 'Account' });

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: "Read the account's sign-in method and entitlement",
    method: 'get',
    path: '/account',
    access: 'user',
    response: accountSchema,
    async handleRequest({ session: { userId } }, { database, clock }) {
      const [user] = await database.select().from(users).where(eq(users.id, userId));
      if (!user) {
        throw createRemovedUserError();
      }
      return {
        userId,
        signInMethod: user.signInMethod,
        createdAt: user.createdAt.toISOString(),
        entitlement: await getEntitlement(database, userId, clock.getNow()),
      };
    },
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account with all its data and memberships',
    method: 'delete',
    path: '/account',
    access: 'user',
    async handleRequest({ session: { userId } }, { database }) {
      await database.transaction(async transaction => {
        await lockUser(transaction, userId);
        await leaveAllGroups(transaction, userId);
        await transaction.delete(users).where(eq(users.id, userId));
      });
    },
  }),
];
