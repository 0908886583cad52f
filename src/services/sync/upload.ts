import { chunk, partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import {
  cardStateQueue,
  logQueue,
  recordQueue,
  type SyncQueue,
} from '../../database/syncQueueRepository';
import type { CardState } from '../../domain/cardState';
import { hasErrorCode } from '../api/apiError';
import type { SyncContext } from './syncContext';

/** `sendBatch` resolves to the items that the server rejected. It has stored the others. */
async function drainQueue<Item>(
  { database, commitChanges }: SyncContext,
  queue: SyncQueue<Item>,
  sendBatch: (items: Item[]) => Promise<Item[]>,
): Promise<void> {
  let batch = await queue.listPendingBatch(database);
  while (batch.length > 0) {
    const sentItems = batch;
    const sentItemsById = new Map(sentItems.map(item => [queue.getId(item), item]));
    const rejectedIds = new Set((await sendBatch(sentItems)).map(queue.getId));
    await commitChanges(async () => {
      // An item that changed during the request, as a log does in an undo, stays in the queue.
      const unchangedItems = (await queue.listStoredVersions(database, sentItems)).filter(item =>
        isEqual(item, sentItemsById.get(queue.getId(item))),
      );
      const [rejectedItems, acceptedItems] = partition(unchangedItems, item =>
        rejectedIds.has(queue.getId(item)),
      );
      return [
        ...queue.buildStatusUpdates(acceptedItems, 'synced'),
        ...queue.buildStatusUpdates(rejectedItems, 'rejected'),
      ];
    });
    batch = await queue.listPendingBatch(database);
  }
}

export function uploadLogs(context: SyncContext): Promise<void> {
  return drainQueue(context, logQueue, async logs => {
    const result = await context.request('post', '/sync/logs', { body: { logs } });
    await context.verifyEpoch(result.syncEpoch);
    const acceptedIds = new Set(result.acceptedIds);
    return logs.filter(log => !acceptedIds.has(log.id));
  });
}

export function uploadRecords(context: SyncContext): Promise<void> {
  return drainQueue(context, recordQueue, async records => {
    const result = await context.request('post', '/sync/records', { body: { records } });
    await context.verifyEpoch(result.syncEpoch);
    return records.filter(({ kind, key }) =>
      result.rejectedRecords.some(rejected => rejected.kind === kind && rejected.key === key),
    );
  });
}

/** The server refuses a whole batch for one invalid state, so a refused batch is bisected. */
async function sendCardStates(context: SyncContext, states: CardState[]): Promise<CardState[]> {
  const cardStates = states.map(state =>
    pick(state, ['cardId', 'ef', 'reps', 'intervalDays', 'dueAt', 'lapses', 'isWeak']),
  );
  try {
    const result = await context.request('put', '/sync/card-states', { body: { cardStates } });
    await context.verifyEpoch(result.syncEpoch);
    return [];
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_request')) {
      throw error;
    }
  }
  if (states.length === 1) {
    return states;
  }
  const [firstHalf, secondHalf] = chunk(states, Math.ceil(states.length / 2));
  return [
    ...(await sendCardStates(context, firstHalf)),
    ...(await sendCardStates(context, secondHalf)),
  ];
}

export function uploadCardStates(context: SyncContext): Promise<void> {
  return drainQueue(context, cardStateQueue, states => sendCardStates(context, states));
}
