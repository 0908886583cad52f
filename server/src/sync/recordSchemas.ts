import { z } from 'zod';
import { instantSchema, textSchema } from '../http/schemas.js';
import { createBatchSchema } from './batch.js';
import { pageQueryShape, pageShape, syncEpochSchema } from './pagination.js';

const MAX_VALUE_BYTES = 16 * 1024;
// JSON.stringify recurses, so deep nesting would overflow the stack.
const MAX_VALUE_DEPTH = 32;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return maxDepth > 0 && Object.values(value).every(child => isWithinDepth(child, maxDepth - 1));
}

function isValidValue(value: unknown): boolean {
  return (
    value !== undefined &&
    isWithinDepth(value, MAX_VALUE_DEPTH) &&
    Buffer.byteLength(JSON.stringify(value)) <= MAX_VALUE_BYTES
  );
}

export function isTrialStart(record: { kind: string; key: string }): boolean {
  return record.kind === 'profile' && record.key === 'trialStartedAt';
}

const recordKindSchema = z
  .enum([
    'profile',
    'challengeRun',
    'theoryRead',
    'dailyTheory',
    'recallResult',
    'note',
    'bookmark',
    'suspension',
    'ownCard',
  ])
  .meta({ id: 'RecordKind' });

export const syncRecordSchema = z
  .object({
    kind: recordKindSchema,
    key: textSchema.min(1).max(200),
    value: z
      .unknown()
      .refine(
        isValidValue,
        `Expected JSON of at most ${MAX_VALUE_BYTES} bytes and ${MAX_VALUE_DEPTH} levels`,
      )
      .describe('Any JSON up to 16 KB. Null is the tombstone.'),
    updatedAt: instantSchema,
  })
  .refine(record => !isTrialStart(record) || instantSchema.safeParse(record.value).success, {
    path: ['value'],
    message: 'Expected an ISO 8601 instant for trialStartedAt',
  })
  .meta({ id: 'SyncRecord' });

const recordIdentityShape = { kind: z.string(), key: z.string() };

export const recordUploadSchema = z
  .object({ records: createBatchSchema(z.looseObject(recordIdentityShape), 'SyncRecord') })
  .meta({ id: 'RecordUpload' });

export const recordUploadResultSchema = z
  .object({
    acceptedRecords: z
      .array(z.object({ kind: recordKindSchema, key: z.string(), updatedAt: instantSchema }))
      .describe('Stored, or superseded by a stored version that a download returns.'),
    rejectedRecords: z.array(z.object({ ...recordIdentityShape, message: z.string() })),
    syncEpoch: syncEpochSchema,
  })
  .meta({ id: 'RecordUploadResult' });

export const recordPageQuerySchema = z.object(pageQueryShape);

export const recordPageSchema = z
  .object({ records: z.array(syncRecordSchema), ...pageShape })
  .meta({ id: 'RecordPage' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordKind = z.infer<typeof recordKindSchema>;
