import { acquireToken } from '../account/sessionStart';
import type { Services } from '../services';
import { downloadLogs } from './logDownload';
import { downloadRecords } from './recordDownload';
import { replayStaleData } from './replay';
import { createSyncContext, SyncEpochError, type SyncContext } from './syncContext';
import { buildTimeZoneUpdate } from './timeZone';
import { uploadCardStates, uploadLogs, uploadRecords } from './upload';

async function exchangeChanges(context: SyncContext): Promise<void> {
  await uploadLogs(context);
  await uploadRecords(context);
  await downloadRecords(context);
  await downloadLogs(context);
  await replayStaleData(context);
  await uploadCardStates(context);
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
