import type { TFunction } from 'i18next';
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
