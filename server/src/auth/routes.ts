import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { consumeRateLimit } from '../rateLimits/rateLimiter.js';
import { credentialsSchema } from './schemas.js';
import { createSession } from './sessions.js';
import { createGuestUser } from './users.js';

export const authRoutes = [
  defineRoute({
    operationId: 'createGuestAccount',
    summary: 'Create a guest account and its session',
    method: 'post',
    path: '/auth/anonymous',
    access: 'public',
    body: z.object({}),
    response: credentialsSchema,
    errorCodes: ['rate_limited'],
    async handleRequest({ clientAddress }, dependencies) {
      await consumeRateLimit(dependencies, 'guestAccountsPerClient', clientAddress);
      const now = dependencies.clock.getNow();
      return dependencies.database.transaction(async transaction => {
        const userId = await createGuestUser(transaction, now);
        return { token: await createSession(transaction, userId, now), userId };
      });
    },
  }),
];
