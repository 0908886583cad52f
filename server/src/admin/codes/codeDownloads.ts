import { hkdfSync } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Dependencies } from '../../dependencies.js';
import {
  issueCodeBatch,
  listCodeBatches,
  revokeCodeBatch,
  type CodeBatchRequest,
  type CodeBatchSummary,
} from '../../entitlements/activationCodes.js';
import { pendingCodeDownloads } from '../tables.js';

/** Codes await their download encrypted, so that a database backup never contains a usable one. */
function deriveKey({ config }: Dependencies): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', config.hashSecret, '', 'pending code downloads', 32));
}

export async function issueDownloadableBatch(
  dependencies: Dependencies,
  batchRequest: CodeBatchRequest,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction(async transaction => {
    const { batchId, codes } = await issueCodeBatch(transaction, batchRequest, clock.getNow());
    const encryptedCodes = await new CompactEncrypt(Buffer.from(codes.join()))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(deriveKey(dependencies));
    await transaction.insert(pendingCodeDownloads).values({ batchId, encryptedCodes });
  });
}

/** Returns the batch's codes the first time, and undefined afterwards. */
export function consumeCodeDownload(
  dependencies: Dependencies,
  batchId: string,
): Promise<string[] | undefined> {
  return dependencies.database.transaction(async transaction => {
    const [download] = await transaction
      .delete(pendingCodeDownloads)
      .where(eq(pendingCodeDownloads.batchId, batchId))
      .returning();
    if (!download) {
      return undefined;
    }
    const { plaintext } = await compactDecrypt(download.encryptedCodes, deriveKey(dependencies));
    return Buffer.from(plaintext).toString().split(',');
  });
}

export async function revokeDownloadableBatch(
  { database, clock }: Dependencies,
  batchId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await revokeCodeBatch(transaction, batchId, clock.getNow());
    await transaction.delete(pendingCodeDownloads).where(eq(pendingCodeDownloads.batchId, batchId));
  });
}

export async function listBatchesWithDownloads({
  database,
}: Dependencies): Promise<(CodeBatchSummary & { isDownloadable: boolean })[]> {
  const downloads = await database
    .select({ batchId: pendingCodeDownloads.batchId })
    .from(pendingCodeDownloads);
  return (await listCodeBatches(database)).map(batch => ({
    ...batch,
    isDownloadable: downloads.some(download => download.batchId === batch.id),
  }));
}
