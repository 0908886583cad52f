import { hasPendingChanges } from '../../database/syncQueueRepository';
import type { Unsubscribe } from '../../types/device';
import { ApiError } from '../api/apiError';
import type { Services } from '../services';

// The answers given within this delay share one upload.
const FLUSH_DELAY_MS = 5000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 300_000;

/** The jitter keeps devices that lost the server together from returning together. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    console.warn('Sync failed', error);
  }
}

/** Syncs at launch, on foreground, on reconnect, after a sign-in and shortly after local changes. */
export function startSyncScheduler(services: Services): Unsubscribe {
  const { database, lifecycle, network, session, settings, sync } = services;
  let failureCount = 0;
  // There is one timer, so a commit does not shorten a retry delay.
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function startRun(): void {
    cancelTimer();
    const { owner, isRefused } = session.getState();
    const hasLearner = owner !== null || settings.getState().isOnboarded;
    if (network.isOnline() && hasLearner && !isRefused) {
      sync.syncNow().catch(logUnexpectedError);
    }
  }

  // A run's own commits leave nothing pending, so they start no further run.
  function flushPendingChanges(): void {
    cancelTimer();
    hasPendingChanges(database).then(hasChanges => {
      if (hasChanges && !sync.getState().isSyncing) {
        startRun();
      }
    }, logUnexpectedError);
  }

  function scheduleFlush(): void {
    timeoutId ??= setTimeout(flushPendingChanges, FLUSH_DELAY_MS);
  }

  function handleRunEnd(hasFailed: boolean): void {
    cancelTimer();
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (hasFailed) {
      timeoutId = setTimeout(startRun, calculateRetryDelayMs(failureCount));
    } else {
      scheduleFlush();
    }
  }

  const unsubscribers = [
    database.subscribe(scheduleFlush),
    network.subscribe(startRun),
    lifecycle.subscribe(isForeground => (isForeground ? startRun() : flushPendingChanges())),
    settings.subscribe((state, previousState) => {
      if (state.isOnboarded && !previousState.isOnboarded) {
        startRun();
      }
    }),
    session.subscribe((state, previousState) => {
      if (state.token !== null && state.token !== previousState.token) {
        startRun();
      }
    }),
    sync.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing) {
        handleRunEnd(state.hasFailed);
      }
    }),
  ];
  startRun();
  return () => {
    cancelTimer();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
