import type { Card, Language } from '../domain/catalog';
import type { Period } from '../domain/period';
import type { Database } from './database';

const MAX_MISSED_CARD_COUNT = 5;

export interface MissedCard extends Pick<Card, 'id' | 'prompt' | 'answer'> {
  missCount: number;
}

/** Lists the cards with the most misses in `period`, without retired or deleted ones. */
export function listMostMissedCards(
  database: Database,
  period: Period,
  language: Language,
): Promise<MissedCard[]> {
  return database.selectRows(
    `SELECT cards.id AS id, prompt, answer, missCount
    FROM (
      SELECT card_id, count(*) AS missCount FROM review_logs INDEXED BY review_logs_by_hour
      WHERE local_date BETWEEN ? AND ? AND is_miss AND NOT is_voided GROUP BY card_id
    ) misses
    JOIN cards ON cards.id = misses.card_id AND NOT is_retired
    JOIN card_texts ON card_texts.card_id = cards.id AND language = ?
    ORDER BY missCount DESC, cards.id LIMIT ${MAX_MISSED_CARD_COUNT}`,
    [period.startDate, period.endDate, language],
  );
}
