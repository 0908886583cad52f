import type { Card, Language } from '../domain/catalog';
import type { ReviewLog } from '../domain/reviewLog';
import type { Database } from './database';
import { LOG_COLUMNS, parseLogRow } from './reviewLogRepository';
import type { SqlRow } from './sql';

// The native driver serializes a whole result set at once.
const LOG_PAGE_SIZE = 5000;

export type CardLabel = Pick<Card, 'id' | 'subjectId' | 'prompt' | 'answer'>;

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

/** Lists every log, voided ones included, in id order. */
export async function listAllLogs(database: Database): Promise<ReviewLog[]> {
  const logs: ReviewLog[] = [];
  let page: SqlRow<ReviewLog>[];
  do {
    page = await database.selectRows(
      `SELECT ${LOG_COLUMNS} FROM review_logs WHERE id > ? ORDER BY id LIMIT ${LOG_PAGE_SIZE}`,
      [logs.at(-1)?.id ?? ''],
    );
    logs.push(...page.map(parseLogRow));
  } while (page.length === LOG_PAGE_SIZE);
  return logs;
}
