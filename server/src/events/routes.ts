import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { createBoundedArraySchema, instantSchema } from '../http/schemas.js';
import { consumeRateLimit } from '../rateLimits/rateLimiter.js';
import { events } from './tables.js';

const MAX_EVENT_COUNT = 50;

const eventNameSchema = z
  .enum([
    'app_opened',
    'onboarding_completed',
    'review_completed',
    'challenge_completed',
    'theory_read',
    'paywall_shown',
    'purchase_completed',
    'sign_in_completed',
    'report_shared',
    'group_created',
    'group_joined',
  ])
  .meta({ id: 'EventName' });

const eventBatchSchema = z
  .object({
    installId: z.guid(),
    events: createBoundedArraySchema(
      z.object({ name: eventNameSchema, at: instantSchema }),
      MAX_EVENT_COUNT,
    ),
  })
  .meta({ id: 'EventBatch' });

/**
 * An exact time would link an install to the account whose review logs end at that time, and a
 * future time would escape the purge.
 */
function truncateEventTime(at: string, now: Date): Date {
  const eventTime = new Date(Math.min(Date.parse(at), now.getTime()));
  eventTime.setUTCMinutes(0, 0, 0);
  return eventTime;
}

export const eventRoutes = [
  defineRoute({
    operationId: 'recordEvents',
    summary: 'Record usage events under an install id',
    method: 'post',
    path: '/events',
    access: 'public',
    body: eventBatchSchema,
    errorCodes: ['rate_limited'],
    async handleRequest({ body, clientAddress }, dependencies) {
      await consumeRateLimit(dependencies, 'eventBatchesPerClient', clientAddress);
      const now = dependencies.clock.getNow();
      const rows = body.events.map(({ name, at }) => ({
        installId: body.installId,
        name,
        at: truncateEventTime(at, now),
      }));
      if (rows.length > 0) {
        await dependencies.database.insert(events).values(rows);
      }
    },
  }),
];
