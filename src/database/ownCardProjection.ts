import type { OwnCard, SyncRecord } from '../domain/syncRecord';
import type { SqlStatement } from '../types/database';
import { buildCardUpserts, type StoredCard } from './cardRepository';
import { buildListStatements } from './sql';

function convertOwnCard(id: string, { subjectId, front, back }: OwnCard): StoredCard {
  const text = { prompt: front, answer: back, explanation: '', hints: [] };
  return {
    id,
    theoryId: null,
    subjectId,
    sortIndex: 0,
    type: 'flash',
    difficulty: 1,
    translations: { en: text, ko: text },
  };
}

/** Copies the `ownCard` records among `records` into `cards`. A tombstone retires its card. */
export function buildOwnCardProjection(records: SyncRecord[]): SqlStatement[] {
  const cardRecords = records.filter(record => record.kind === 'ownCard');
  const cards = cardRecords.flatMap(({ key, value }) => (value ? convertOwnCard(key, value) : []));
  const deletedIds = cardRecords.filter(record => record.value === null).map(record => record.key);
  return [
    ...buildCardUpserts(cards),
    ...buildListStatements(deletedIds, ids => `UPDATE cards SET is_retired = 1 WHERE id IN ${ids}`),
  ];
}
