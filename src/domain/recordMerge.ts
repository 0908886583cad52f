import type { SyncRecord } from './syncRecord';
import { createLaterTimestamp } from './timestamp';

function isTrialStart({ kind, key }: SyncRecord): boolean {
  return kind === 'profile' && key === 'trialStartedAt';
}

function hasEmptyValue({ value }: SyncRecord): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** The later version wins, and the server's on a tie. Of two trial starts, the earlier one wins. */
export function isLocalVersionPreferred(local: SyncRecord, remote: SyncRecord): boolean {
  return isTrialStart(local)
    ? local.value !== null && String(local.value) < String(remote.value)
    : local.updatedAt > remote.updatedAt;
}

/** At sign-in the account's profile wins, whatever its date. The device's only fills an empty field. */
export function mergeProfileField(local: SyncRecord | undefined, account: SyncRecord): SyncRecord {
  if (local === undefined || hasEmptyValue(local)) {
    return account;
  }
  const keepsLocalValue = isTrialStart(local)
    ? isLocalVersionPreferred(local, account)
    : hasEmptyValue(account);
  const updatedAt = createLaterTimestamp(Date.parse(local.updatedAt), [account.updatedAt]);
  return keepsLocalValue ? { ...local, updatedAt } : account;
}
