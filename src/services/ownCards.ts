import { v7 as createTimeOrderedUuid } from 'uuid';
import { buildStatisticsRefresh } from '../database/hourlyStatisticsRepository';
import { findRecordValue } from '../database/recordRepository';
import { listCardLogs } from '../database/reviewLogRepository';
import { cleanCardText, findCardProblem } from '../domain/ownCard';
import type { OwnCard, RecordChange } from '../domain/syncRecord';
import { saveRecords } from './records';
import type { Services } from './services';

function createCardChange(cardId: string, card: OwnCard): RecordChange {
  const problem = findCardProblem(card);
  if (problem) {
    throw new RangeError(`Own card "${cardId}" is invalid: ${problem}`);
  }
  const { subjectId, front, back } = card;
  const value = { subjectId, front: cleanCardText(front), back: cleanCardText(back) };
  return { kind: 'ownCard', key: cardId, value };
}

/** New cards are queued in id order, so time-ordered ids keep the order of `cards`. */
export async function createOwnCards(services: Services, cards: OwnCard[]): Promise<void> {
  await saveRecords(
    services,
    cards.map(card => createCardChange(`own-${createTimeOrderedUuid()}`, card)),
  );
}

/** Returns null when `cardId` is unknown or deleted. */
export function findOwnCard({ database }: Services, cardId: string): Promise<OwnCard | null> {
  return findRecordValue(database, 'ownCard', cardId);
}

/** Keeps the card's schedule. */
export async function updateOwnCard(
  services: Services,
  cardId: string,
  card: OwnCard,
): Promise<void> {
  const { database } = services;
  await saveRecords(services, [createCardChange(cardId, card)]);
  // Statistics are kept by subject, which the edit may have changed.
  await database.commitStatements(buildStatisticsRefresh(await listCardLogs(database, [cardId])));
}

/** Also deletes the card's note, bookmark and suspension. Its logs stay in the statistics. */
export function deleteOwnCard(services: Services, cardId: string): Promise<void> {
  const kinds = ['ownCard', 'note', 'bookmark', 'suspension'] as const;
  return saveRecords(
    services,
    kinds.map(kind => ({ kind, key: cardId, value: null })),
  );
}
