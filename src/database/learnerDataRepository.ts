import type { SqlStatement } from '../types/database';
import { catalogVersionEntry } from './catalogRepository';
import type { Database } from './database';

const CARD_TEXT_TABLES = ['card_texts', 'card_search_texts'];
// Android keeps its locale in android_metadata.
const RETAINED_TABLES = [
  'theories',
  'theory_texts',
  'cards',
  ...CARD_TEXT_TABLES,
  'android_metadata',
];

/**
 * Empties every table but the catalog's, so that a table added later cannot be forgotten. Call it
 * inside a transaction.
 */
export async function buildLearnerDataDeletion(database: Database): Promise<SqlStatement[]> {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return [
    ...tables
      .filter(({ name }) => !RETAINED_TABLES.includes(name))
      .map(({ name }) => ({ sql: `DELETE FROM ${name}` })),
    ...CARD_TEXT_TABLES.map(table => ({
      sql: `DELETE FROM ${table} WHERE card_id IN (SELECT id FROM cards WHERE theory_id IS NULL)`,
    })),
    { sql: 'DELETE FROM cards WHERE theory_id IS NULL' },
    ...catalogVersionEntry.buildUpdate(await catalogVersionEntry.getValue(database)),
  ];
}

export async function countStudiedCards(database: Database): Promise<number> {
  const [{ cardCount }] = await database.selectRows<{ cardCount: number }>(
    'SELECT count(due_at) AS cardCount FROM active_cards',
  );
  return cardCount;
}
