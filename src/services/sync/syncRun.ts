import { acquireToken } from '../account/sessionStart';
import { hasErrorCode } from '../api/apiError';
import type { Services } from '../services';
import { downloadLogs } from './logDownload';
import { downloadRecords } from './recordDownload';
import { replayStaleData } from './replay';
import { createSyncContext, SyncEpochError, type SyncContext } from './syncContext';
import { buildTimeZoneUpdate } from './timeZone';
import { uploadCardStates, uploadLogs, uploadRecords } from './upload';

const SYNC_STEPS = [
  uploadLogs,
  uploadRecords,
  downloadRecords,
  downloadLogs,
  replayStaleData,
  uploadCardStates,
];

/** A storage limit outlasts any retry, so it fails the run only after the other steps have run. */
async function exchangeChanges(context: SyncContext): Promise<void> {
  let storageLimitError: unknown = null;
  for (const runStep of SYNC_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      if (!hasErrorCode(error, 'storage_limit_reached')) {
        throw error;
      }
      storageLimitError = error;
    }
  }
  if (storageLimitError) {
    throw storageLimitError;
  }
}

export async function runSync(services: Services): Promise<void> {
  const context = createSyncContext(services, await acquireToken(services));
  await context.commitChanges(() => buildTimeZoneUpdate(services));
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!(error instanceof SyncEpochError)) {
      throw error;
    }
    await exchangeChanges(context);
  }
}
