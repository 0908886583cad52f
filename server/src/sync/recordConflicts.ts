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

/** A guest's profile is newer than the account's, because onboarding has just written it. */
export function resolveGuestConflict(
  accountRecord: SyncRecord,
  guestRecord: SyncRecord,
): SyncRecord {
  // A guest never saw the account's version, so its tombstone is not a decision to delete that.
  if (isEmptyValue(guestRecord.value)) {
    return accountRecord;
  }
  if (accountRecord.kind !== 'profile' || isTrialStart(accountRecord)) {
    return resolveUploadConflict(accountRecord, guestRecord);
  }
  return isEmptyValue(accountRecord.value)
    ? supersedeRecord(accountRecord, guestRecord)
    : accountRecord;
}
