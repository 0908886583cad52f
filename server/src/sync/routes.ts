import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { validateBatch } from './batch.js';
import { cardStateUploadSchema, storeCardStates } from './cardStates.js';
import { getSyncEpoch } from './epoch.js';
import { countLogsAfter, getLogPage, storeLogs } from './logs.js';
import {
  logPageQuerySchema,
  logPageSchema,
  logUploadResultSchema,
  logUploadSchema,
  reviewLogSchema,
} from './logSchemas.js';
import { createPageRequest, encodeCursor, syncEpochSchema } from './pagination.js';
import { resolveUploadConflict } from './recordConflicts.js';
import { getRecordPage, storeRecords } from './records.js';
import {
  recordPageQuerySchema,
  recordPageSchema,
  recordUploadResultSchema,
  recordUploadSchema,
  syncRecordSchema,
} from './recordSchemas.js';
import {
  enforceLogLimit,
  enforceStorageLimits,
  getCardStateUsage,
  getRecordUsage,
} from './storageLimits.js';

const MEBIBYTE = 1024 * 1024;

// Validation is the largest part of an upload's processor time.
const compiledLogSchema = z.compile(reviewLogSchema);

export const syncRoutes = [
  defineRoute({
    operationId: 'uploadLogs',
    summary: 'Store review logs, idempotently by id',
    method: 'post',
    path: '/sync/logs',
    access: 'user',
    body: logUploadSchema,
    maxBodyBytes: MEBIBYTE,
    response: logUploadResultSchema,
    errorCodes: ['storage_limit_reached'],
    async handleRequest({ session: { userId }, body }, dependencies) {
      const { validItems, rejections } = validateBatch(body.logs, compiledLogSchema, 'log');
      const syncEpoch = await getSyncEpoch(dependencies.database);
      await enforceLogLimit(dependencies, userId, database =>
        storeLogs(database, userId, validItems),
      );
      return {
        acceptedIds: validItems.map(log => log.id),
        rejectedLogs: rejections.map(({ input, message }) => ({ id: input.id, message })),
        syncEpoch,
      };
    },
  }),
  defineRoute({
    operationId: 'downloadLogs',
    summary: 'Read the logs stored or flagged after a cursor',
    method: 'get',
    path: '/sync/logs',
    access: 'user',
    query: logPageQuerySchema,
    response: logPageSchema,
    async handleRequest({ session: { userId }, query }, { database }) {
      const syncEpoch = await getSyncEpoch(database);
      const pageRequest = createPageRequest(syncEpoch, query);
      const { items, lastSequence, hasMore } = await getLogPage(database, userId, pageRequest);
      return {
        logs: items,
        nextCursor: encodeCursor(syncEpoch, lastSequence),
        hasMore,
        syncEpoch,
        remainingCount: query.includeRemainingCount
          ? await countLogsAfter(database, userId, lastSequence)
          : undefined,
      };
    },
  }),
  defineRoute({
    operationId: 'uploadRecords',
    summary: 'Store records, keeping the version with the later updatedAt',
    method: 'post',
    path: '/sync/records',
    access: 'user',
    body: recordUploadSchema,
    maxBodyBytes: 9 * MEBIBYTE,
    response: recordUploadResultSchema,
    errorCodes: ['storage_limit_reached'],
    async handleRequest({ session: { userId }, body }, dependencies) {
      const { validItems, rejections } = validateBatch(body.records, syncRecordSchema, 'record');
      const syncEpoch = await getSyncEpoch(dependencies.database);
      await enforceStorageLimits(dependencies, userId, getRecordUsage, transaction =>
        storeRecords(transaction, userId, validItems, resolveUploadConflict),
      );
      return {
        acceptedRecords: validItems.map(({ kind, key, updatedAt }) => ({ kind, key, updatedAt })),
        rejectedRecords: rejections.map(({ input: { kind, key }, message }) => ({
          kind,
          key,
          message,
        })),
        syncEpoch,
      };
    },
  }),
  defineRoute({
    operationId: 'downloadRecords',
    summary: 'Read the records changed after a cursor',
    method: 'get',
    path: '/sync/records',
    access: 'user',
    query: recordPageQuerySchema,
    response: recordPageSchema,
    async handleRequest({ session: { userId }, query }, { database }) {
      const syncEpoch = await getSyncEpoch(database);
      const pageRequest = createPageRequest(syncEpoch, query);
      const { items, lastSequence, hasMore } = await getRecordPage(database, userId, pageRequest);
      return {
        records: items,
        nextCursor: encodeCursor(syncEpoch, lastSequence),
        hasMore,
        syncEpoch,
      };
    },
  }),
  defineRoute({
    operationId: 'uploadCardStates',
    summary: 'Replace card states in the read model for rankings and plans',
    method: 'put',
    path: '/sync/card-states',
    access: 'user',
    body: cardStateUploadSchema,
    maxBodyBytes: MEBIBYTE,
    response: z.object({ syncEpoch: syncEpochSchema }).meta({ id: 'CardStateUploadResult' }),
    errorCodes: ['storage_limit_reached'],
    async handleRequest({ session: { userId }, body }, dependencies) {
      const syncEpoch = await getSyncEpoch(dependencies.database);
      await enforceStorageLimits(dependencies, userId, getCardStateUsage, transaction =>
        storeCardStates(transaction, userId, body.cardStates),
      );
      return { syncEpoch };
    },
  }),
];
