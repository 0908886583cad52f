import { buildLearnerDataDeletion } from '../../database/learnerDataRepository';
import { defineMetadataEntry } from '../../database/metadataRepository';
import type { Services } from '../services';
import { CREDENTIALS_KEY, replaceSession } from './session';

export type ResetReason = 'signedOut' | 'deleted' | 'deletedElsewhere';

/** Set from the first step of a reset to its last, so that a launch can finish an interrupted one. */
export const pendingResetEntry = defineMetadataEntry<ResetReason>('pendingReset');

const lastResetEntry = defineMetadataEntry<ResetReason>('lastReset');

export function getLastResetReason({ database }: Services): Promise<ResetReason | null> {
  return lastResetEntry.getValue(database);
}

/** A failure here is only logged, because it must not leave the study data on the device. */
async function releaseNativeResources(services: Services): Promise<void> {
  const { photoFileName } = services.settings.getState();
  const operations = [
    services.secureStorage.removeItem(CREDENTIALS_KEY),
    services.pushGateway.cancel(),
    services.shareGateway.deleteSharedFiles(),
    ...(photoFileName === null ? [] : [services.photoGateway.deletePhoto(photoFileName)]),
  ];
  await Promise.all(
    operations.map(operation =>
      operation.catch(error => console.warn('A step of resetDevice failed', error)),
    ),
  );
}

/**
 * Removes the learner's data and returns to onboarding. The catalog, the appearance settings and
 * the device's trial start stay. The caller must hold `session.mutex`.
 */
export function resetDevice(services: Services, reason: ResetReason): Promise<void> {
  const { database, session, settings, sync } = services;
  return replaceSession(session, { owner: null, token: null }, async () => {
    await database.commitStatements(pendingResetEntry.buildUpdate(reason));
    // This closes the study screens and stops the reminders, so neither writes after the deletion.
    await settings.updateSettings({
      isOnboarded: false,
      entitlement: null,
      challengeSetup: null,
      areRemindersEnabled: false,
      areGoldenHourAlertsEnabled: false,
    });
    await releaseNativeResources(services);
    await settings.updateSettings({ photoFileName: null });
    await sync.clearStatus();
    await database.runTransaction(async transaction => {
      transaction.addStatements(await buildLearnerDataDeletion(database));
      transaction.addStatements(lastResetEntry.buildUpdate(reason));
    });
  });
}

export async function finishInterruptedReset(services: Services): Promise<void> {
  const reason = await pendingResetEntry.getValue(services.database);
  if (reason !== null) {
    await services.session.mutex.runExclusive(() => resetDevice(services, reason));
  }
}
