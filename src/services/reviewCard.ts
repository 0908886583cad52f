import { getCard } from '../database/cardRepository';
import { getCardState } from '../database/cardStateRepository';
import { isCardReviewable } from '../database/queueRepository';
import { findRecordValue } from '../database/recordRepository';
import { listCardLogs } from '../database/reviewLogRepository';
import type { CardState } from '../domain/cardState';
import type { Card, Language } from '../domain/catalog';
import type { ReviewLog } from '../domain/reviewLog';
import type { Services } from './services';

export interface ReviewCard {
  card: Card;
  cardState: CardState;
  logs: ReviewLog[];
  note: string | null;
}

/** Returns null when the card was suspended or deleted after its review began. */
export async function findReviewCard(
  { database }: Services,
  cardId: string,
  language: Language,
): Promise<ReviewCard | null> {
  if (!(await isCardReviewable(database, cardId))) {
    return null;
  }
  const [card, cardState, logs, note] = await Promise.all([
    getCard(database, cardId, language),
    getCardState(database, cardId),
    listCardLogs(database, [cardId]),
    findRecordValue(database, 'note', cardId),
  ]);
  return { card, cardState, logs, note };
}
