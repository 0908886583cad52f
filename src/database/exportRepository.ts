import type { LocalDate } from '../domain/calendar';
import type { Card, Language } from '../domain/catalog';
import type { ReviewLog } from '../domain/reviewLog';
import type { Database } from './database';
import { LOG_COLUMNS, parseLogRow } from './reviewLogRepository';
import type { SqlRow } from './sql';

const LOG_PAGE_SIZE = 1000;

type CardLabel = Pick<Card, 'id' | 'subjectId' | 'prompt' | 'answer'>;

export interface ExportCounts {
  cards: number;
  notes: number;
  history: number;
}

export async function getExportCounts(database: Database): Promise<ExportCounts> {
  const [counts] = await database.selectRows<ExportCounts>(
    `SELECT total(kind = 'ownCard') AS cards, total(kind = 'note') AS notes,
      (SELECT total(answer_count) FROM hourly_statistics) AS history
    FROM records WHERE value IS NOT NULL`,
  );
  return counts;
}

/** Includes retired cards, which notes and logs may still name. */
export async function getCardLabelsById(
  database: Database,
  language: Language,
): Promise<Map<string, CardLabel>> {
  const labels = await database.selectRows<CardLabel>(
    `SELECT id, subject_id AS subjectId, prompt, answer
    FROM cards JOIN card_texts ON card_id = id WHERE language = ?`,
    [language],
  );
  return new Map(labels.map(label => [label.id, label]));
}

/**
 * Lists about LOG_PAGE_SIZE logs dated after `afterDate`, voided ones included, by local date. A
 * page holds whole dates, so its last date is the next `afterDate`. Null starts at the first log.
 */
export async function listLogPage(
  database: Database,
  afterDate: LocalDate | null,
): Promise<ReviewLog[]> {
  const rows = await database.selectRows<SqlRow<ReviewLog>>(
    `SELECT ${LOG_COLUMNS} FROM review_logs
    WHERE local_date > ?1 AND local_date <= (SELECT max(local_date) FROM
      (SELECT local_date FROM review_logs WHERE local_date > ?1
        ORDER BY local_date LIMIT ${LOG_PAGE_SIZE}))
    ORDER BY local_date`,
    [afterDate ?? ''],
  );
  return rows.map(parseLogRow);
}
