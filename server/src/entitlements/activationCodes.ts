import { and, count, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { lockUser } from '../auth/users.js';
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from '../clock.js';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { hashToken } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import { generateCode, normalizeCode, UNAMBIGUOUS_ALPHABET } from '../randomCodes.js';
import { extendEntitlement } from './entitlements.js';
import { findProduct } from './products.js';
import { activationCodeBatches, activationCodes } from './tables.js';

export const MAX_BATCH_CODE_COUNT = 10_000;

// 16 characters of 31 give 79 bits, so an unkeyed hash hides a code.
const SEGMENT_COUNT = 4;
const SEGMENT_LENGTH = 4;
const RETRY_WINDOW_MS = 10 * MS_PER_MINUTE;

export interface CodeBatchRequest {
  productId: string;
  label: string;
  codeCount: number;
}

interface IssuedCodeBatch {
  batchId: string;
  /** Available only here: the database stores hashes. */
  codes: string[];
}

export type CodeBatchSummary = typeof activationCodeBatches.$inferSelect & {
  codeCount: number;
  redeemedCount: number;
};

function generateActivationCode(): string {
  return Array.from({ length: SEGMENT_COUNT }, () =>
    generateCode(UNAMBIGUOUS_ALPHABET, SEGMENT_LENGTH),
  ).join('-');
}

function hashActivationCode(code: string): string {
  return hashToken(normalizeCode(code));
}

export async function issueCodeBatch(
  database: Queryable,
  { productId, label, codeCount }: CodeBatchRequest,
  now: Date,
): Promise<IssuedCodeBatch> {
  if (codeCount < 1 || codeCount > MAX_BATCH_CODE_COUNT) {
    throw new ApiError(
      'invalid_request',
      `codeCount: Expected 1 to ${MAX_BATCH_CODE_COUNT}, received ${codeCount}`,
    );
  }
  const product = await findProduct(database, productId);
  if (!product) {
    throw new ApiError('not_found', `No product has productId ${productId}`);
  }
  const codes = Array.from({ length: codeCount }, generateActivationCode);
  return database.transaction(async transaction => {
    const batch = getFirstRow(
      await transaction
        .insert(activationCodeBatches)
        .values({ productId, label, durationDays: product.durationDays, createdAt: now })
        .returning(),
    );
    await transaction.execute(sql`
      INSERT INTO activation_codes (code_hash, batch_id)
      SELECT unnest(${sql.param(codes.map(hashActivationCode))}::text[]), ${batch.id}`);
    return { batchId: batch.id, codes };
  });
}

export async function listCodeBatches(database: Queryable): Promise<CodeBatchSummary[]> {
  return database
    .select({
      ...getTableColumns(activationCodeBatches),
      codeCount: count(),
      redeemedCount: count(activationCodes.redeemedAt),
    })
    .from(activationCodeBatches)
    .innerJoin(activationCodes, eq(activationCodes.batchId, activationCodeBatches.id))
    .groupBy(activationCodeBatches.id)
    .orderBy(desc(activationCodeBatches.createdAt));
}

/** Invalidates the batch's unused codes. Entitlements already granted stay. */
export async function revokeCodeBatch(
  database: Queryable,
  batchId: string,
  now: Date,
): Promise<void> {
  await database
    .update(activationCodeBatches)
    .set({ revokedAt: now })
    .where(and(eq(activationCodeBatches.id, batchId), isNull(activationCodeBatches.revokedAt)));
}

/** A retry after a lost response succeeds. A later repeat must not look like a new purchase. */
function isRetry(
  { redeemedBy, redeemedAt }: typeof activationCodes.$inferSelect,
  userId: string,
  now: Date,
): boolean {
  return (
    redeemedBy === userId &&
    redeemedAt !== null &&
    now < addMilliseconds(redeemedAt, RETRY_WINDOW_MS)
  );
}

export async function redeemActivationCode(
  database: Queryable,
  userId: string,
  code: string,
  now: Date,
): Promise<void> {
  const hasCodeHash = eq(activationCodes.codeHash, hashActivationCode(code));
  await database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const [row] = await transaction
      .select({ code: activationCodes, batch: activationCodeBatches })
      .from(activationCodes)
      .innerJoin(activationCodeBatches, eq(activationCodes.batchId, activationCodeBatches.id))
      .where(hasCodeHash)
      .for('update', { of: activationCodes });
    if (row && isRetry(row.code, userId, now)) {
      return;
    }
    if (row?.code.redeemedAt) {
      throw new ApiError('activation_code_used', 'code was already redeemed');
    }
    if (!row || row.batch.revokedAt) {
      throw new ApiError('activation_code_invalid', 'code is unknown or revoked');
    }
    await transaction
      .update(activationCodes)
      .set({ redeemedAt: now, redeemedBy: userId })
      .where(hasCodeHash);
    await extendEntitlement(transaction, userId, row.batch.durationDays * MS_PER_DAY, now);
  });
}
