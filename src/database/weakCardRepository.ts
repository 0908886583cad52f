import type { Language } from '../domain/catalog';
import type { WeakCard } from '../domain/weakCards';
import type { Database } from './database';

/** Lists the most often missed first. */
export function listWeakCards(database: Database, language: Language): Promise<WeakCard[]> {
  return database.selectRows(
    `SELECT id, subject_id AS subjectId, prompt, miss_count AS missCount
    FROM active_cards JOIN card_texts ON card_id = id AND language = ?
    WHERE is_weak AND NOT is_suspended ORDER BY miss_count DESC, sort_index, id`,
    [language],
  );
}
