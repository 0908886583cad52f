import { z } from 'zod';
import { cardIdSchema, countSchema, dateSchema, instantSchema } from '../http/schemas.js';
import { createBatchSchema } from './batch.js';
import { pageQueryShape, pageShape, syncEpochSchema } from './pagination.js';

export const reviewLogSchema = z
  .object({
    id: z.guid(),
    cardId: cardIdSchema,
    grade: z.int().min(0).max(3),
    mode: z.enum(['review', 'challenge', 'weak', 'theory']),
    correct: z.boolean().nullable(),
    hintsUsed: z.int().min(0).max(3),
    msTaken: z.int().min(0).max(120_000),
    at: instantSchema,
    localDate: dateSchema,
    localHour: z.int().min(0).max(23),
    isVoided: z.boolean(),
    isMarkedWeak: z.boolean(),
  })
  .meta({ id: 'ReviewLog' });

export const logUploadSchema = z
  .object({ logs: createBatchSchema(z.looseObject({ id: z.string() }), 'ReviewLog') })
  .meta({ id: 'LogUpload' });

export const logUploadResultSchema = z
  .object({
    acceptedIds: z.array(z.string()).describe('Committed, now or by an earlier upload.'),
    rejectedLogs: z.array(z.object({ id: z.string(), message: z.string() })),
    syncEpoch: syncEpochSchema,
  })
  .meta({ id: 'LogUploadResult' });

export const logPageQuerySchema = z.object({
  ...pageQueryShape,
  includeRemainingCount: z.stringbool().meta({ type: 'boolean' }).optional(),
});

export const logPageSchema = z
  .object({
    logs: z.array(reviewLogSchema),
    ...pageShape,
    remainingCount: countSchema
      .optional()
      .describe('The logs after this page. Set if includeRemainingCount is true.'),
  })
  .meta({ id: 'LogPage' });

export type ReviewLog = z.infer<typeof reviewLogSchema>;
