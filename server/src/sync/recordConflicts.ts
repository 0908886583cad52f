import { isTrialStart, type SyncRecord } from './recordSchemas.js';

/** Returns the version to keep, which is `stored` itself if nothing changes. */
export type ConflictResolver = (stored: SyncRecord, incoming: SyncRecord) => SyncRecord;

/** Dates `incoming` after `stored`, so that devices that hold `stored` accept it. */
function supersedeRecord(stored: SyncRecord, incoming: SyncRecord): SyncRecord {
  const updatedAtMs = Math.max(Date.parse(incoming.updatedAt), Date.parse(stored.updatedAt) + 1);
  return { ...incoming, updatedAt: new Date(updatedAtMs).toISOString() };
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

export function resolveUploadConflict(stored: SyncRecord, incoming: SyncRecord): SyncRecord {
  if (isTrialStart(stored)) {
    const isEarlier = Date.parse(String(incoming.value)) < Date.parse(String(stored.value));
    return isEarlier ? supersedeRecord(stored, incoming) : stored;
  }
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) ? incoming : stored;
}

export function resolveGuestConflict(
  accountRecord: SyncRecord,
  guestRecord: SyncRecord,
): SyncRecord {
  // A guest's profile is always the newer one, because onboarding has just written it.
  if (accountRecord.kind === 'profile' && !isTrialStart(accountRecord)) {
    const fillsEmptyField = isEmptyValue(accountRecord.value) && !isEmptyValue(guestRecord.value);
    return fillsEmptyField ? supersedeRecord(accountRecord, guestRecord) : accountRecord;
  }
  // The guest never saw the account's version, so its tombstone must not delete that, either now
  // or when the device uploads it again.
  if (guestRecord.value === null) {
    return supersedeRecord(guestRecord, accountRecord);
  }
  return resolveUploadConflict(accountRecord, guestRecord);
}
