import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server can query its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handleRequest(_request, { database }) {
      await database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  }),
];
