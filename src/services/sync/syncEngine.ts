import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../types/device';
import { ApiError, hasErrorCode } from '../api/apiError';
import { getTimestamp } from '../localTime';
import type { Services } from '../services';
import { runSync } from './syncRun';

// Not in the database, where a commit would make every local query refetch after an idle run.
const LAST_SYNC_KEY = 'lastSyncedAt';

export interface SyncEngineState {
  isSyncing: boolean;
  hasFailed: boolean;
  lastSyncedAt: string | null;
}

export interface SyncEngine extends Omit<StoreApi<SyncEngineState>, 'setState'> {
  /**
   * Resolves when a run that started after this call has uploaded and downloaded everything.
   * Rejects if that run fails, usually with an `ApiError`.
   */
  syncNow(): Promise<void>;
  clearStatus(): Promise<void>;
}

export async function loadSyncEngine(
  storage: KeyValueStorage,
  getServices: () => Services,
): Promise<SyncEngine> {
  const storedSyncTime = await storage.getItem(LAST_SYNC_KEY);
  const { setState, ...store } = createStore<SyncEngineState>(() => ({
    isSyncing: false,
    hasFailed: false,
    lastSyncedAt: storedSyncTime,
  }));
  const runMutex = new Mutex();
  let queuedRun: Promise<void> | null = null;

  async function runAndReport(services: Services): Promise<void> {
    setState({ isSyncing: true });
    try {
      await runSync(services);
      const lastSyncedAt = getTimestamp(services.clock);
      await storage.setItem(LAST_SYNC_KEY, lastSyncedAt);
      setState({ isSyncing: false, hasFailed: false, lastSyncedAt });
    } catch (error) {
      const hasFailed = !hasErrorCode(error, 'session_changed', 'account_deleted');
      setState({ isSyncing: false, hasFailed });
      throw error;
    }
  }

  return {
    ...store,
    syncNow() {
      const services = getServices();
      const hadOwner = services.session.getState().owner !== null;
      queuedRun ??= runMutex.runExclusive(async () => {
        await services.session.mutex.waitForUnlock();
        queuedRun = null;
        // A run that was queued before a reset must not create a guest account after it.
        if (hadOwner && services.session.getState().owner === null) {
          throw new ApiError('session_changed', 'The device was reset before this run started');
        }
        await runAndReport(services);
      });
      return queuedRun;
    },
    async clearStatus() {
      await storage.removeItem(LAST_SYNC_KEY);
      setState({ hasFailed: false, lastSyncedAt: null });
    },
  };
}
