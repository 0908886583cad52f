import type { LocalDate } from '../domain/calendar';
import type { Database } from './database';
import { DUE_CONDITION } from './queueRepository';

export interface DueCount {
  date: LocalDate;
  cardCount: number;
}

/** Overdue cards count toward `today`. Dates without a card are omitted. */
export function listDueCounts(
  database: Database,
  today: LocalDate,
  endDate: LocalDate,
): Promise<DueCount[]> {
  return database.selectRows(
    `SELECT CASE WHEN ${DUE_CONDITION} THEN ?1 ELSE due_at END AS date, count(*) AS cardCount
    FROM active_cards WHERE (due_at <= ?2 OR ${DUE_CONDITION}) AND NOT is_suspended GROUP BY 1`,
    [today, endDate],
  );
}
