import { defineRoute } from '../http/route.js';
import { validateBatch } from './batch.js';
import { getSyncEpoch } from './epoch.js';
import { countLogsAfter, getLogPage, storeLogs } from './logs.js';
import {
  logPageQuerySchema,
  logPageSchema,
  logUploadResultSchema,
  logUploadSchema,
  reviewLogSchema,
} from './logSchemas.js';
import { decodeCursor, encodeCursor } from './pagination.js';

const MEBIBYTE = 1024 * 1024;
const DEFAULT_LOG_PAGE_SIZE = 1000;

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
    async handleRequest({ session, body }, { database }) {
      const { validItems, rejections } = validateBatch(body.logs, reviewLogSchema, 'log');
      const syncEpoch = await getSyncEpoch(database);
      await storeLogs(database, session.userId, validItems);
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
      const { items, lastSequence, hasMore } = await getLogPage(database, userId, {
        afterSequence: decodeCursor(syncEpoch, query.cursor),
        limit: query.limit ?? DEFAULT_LOG_PAGE_SIZE,
      });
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
];
