import type { TFunction } from 'i18next';
import type { DataOwner } from '../services/account/session';
import type { ChangeCounts } from '../services/sync/syncStatus';

/** For example, "5 answers and 1 edit". */
export function describeChanges(t: TFunction, { answerCount, recordCount }: ChangeCounts): string {
  const answers = t('account.changes.answerCount', { count: answerCount });
  const edits = t('account.changes.editCount', { count: recordCount });
  if (answerCount > 0 && recordCount > 0) {
    return t('account.changes.answersAndEdits', { answers, edits });
  }
  return recordCount > 0 ? edits : answers;
}

/** Returns the address of an email or Apple account, or its kind where `email` is unknown. */
export function describeAccount(
  t: TFunction,
  { signInMethod, email }: Omit<DataOwner, 'userId'>,
): string {
  return email ?? t(signInMethod === 'apple' ? 'account.appleAccount' : 'account.emailAccount');
}
