import { z } from 'zod';
import { lockUser } from '../auth/users.js';
import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import { dateSchema } from '../http/schemas.js';
import { generateStudyPlan } from './generation.js';
import { listCatalogCards } from './learnerData.js';
import { studyPlanSchema } from './schemas.js';
import { deleteStudyPlan, findStudyPlan } from './storedPlans.js';

export const studyPlanRoutes = [
  defineRoute({
    operationId: 'getStudyPlan',
    summary: 'Read the latest study plan',
    method: 'get',
    path: '/study-plan',
    access: 'premium',
    response: z
      .object({ plan: z.union([studyPlanSchema, z.null()]) })
      .meta({ id: 'CurrentStudyPlan' }),
    async handleRequest({ session }, { database }) {
      return { plan: (await findStudyPlan(database, session.userId)) ?? null };
    },
  }),
  defineRoute({
    operationId: 'generateStudyPlan',
    summary:
      'Calculate the plan from the synced profile, logs and card states, now and every night',
    method: 'post',
    path: '/study-plan',
    access: 'premium',
    body: z.object({ today: dateSchema.describe("The device's local date.") }),
    response: z.object({ plan: studyPlanSchema }).meta({ id: 'GeneratedStudyPlan' }),
    errorCodes: ['exam_date_required'],
    async handleRequest({ session: { userId }, body: { today } }, { database, clock }) {
      const plan = await database.transaction(async transaction => {
        await lockUser(transaction, userId);
        return generateStudyPlan(transaction, {
          userId,
          today,
          now: clock.getNow(),
          catalogCards: await listCatalogCards(transaction),
          trigger: 'onDemand',
        });
      });
      if (!plan) {
        throw new ApiError(
          'exam_date_required',
          `The profile record examDate must be a date after ${today}`,
        );
      }
      return { plan };
    },
  }),
  defineRoute({
    operationId: 'deleteStudyPlan',
    summary: 'Delete the plan and stop its nightly recalculation',
    method: 'delete',
    path: '/study-plan',
    access: 'premium',
    async handleRequest({ session: { userId } }, { database }) {
      await database.transaction(async transaction => {
        await lockUser(transaction, userId);
        await deleteStudyPlan(transaction, userId);
      });
    },
  }),
];
