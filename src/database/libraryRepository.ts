import type { LocalDate } from '../domain/calendar';
import type { Language } from '../domain/catalog';
import type {
  CardFilter,
  CardScope,
  LibraryCard,
  LibraryTheory,
  ScopeCounts,
  SubjectProgress,
} from '../domain/library';
import type { NewCard } from '../domain/newCardOrder';
import { MASTERED_INTERVAL_DAYS } from '../domain/scheduler';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { DUE_CONDITION } from './queueRepository';
import { buildSearchCondition } from './searchText';
import { createPlaceholders, type SqlRow } from './sql';

function buildRecordCondition(kind: 'bookmark' | 'note'): string {
  return `id IN (SELECT key FROM records WHERE kind = '${kind}' AND value IS NOT NULL)`;
}

/** Conditions over `active_cards`. Parameter 1 must be today. */
const FILTER_CONDITIONS: Record<CardFilter, string> = {
  all: '1',
  due: `${DUE_CONDITION} AND NOT is_suspended`,
  new: 'due_at IS NULL AND NOT is_suspended',
  weak: 'is_weak AND NOT is_suspended',
  mastered: `interval_days >= ${MASTERED_INTERVAL_DAYS}`,
  bookmarked: buildRecordCondition('bookmark'),
  noted: buildRecordCondition('note'),
  suspended: 'is_suspended',
  own: 'theory_id IS NULL',
};

// Equals the order of the `cards_by_theory` index, so a page needs no sort of all matches.
const CARD_ORDER = 'theory_id, sort_index, id DESC';

const MASTERY_COLUMNS = `count(*) AS cardCount,
  total(${FILTER_CONDITIONS.mastered}) AS masteredCount`;

/** Its placeholders are unnumbered, so it must follow the statement's numbered ones. */
function buildScopeCondition(scope: CardScope): Required<SqlStatement> {
  const { cardIds, subjectId, theoryId, filter = 'all', searchTerms = [] } = scope;
  const conditions: SqlStatement[] = [{ sql: FILTER_CONDITIONS[filter] }];
  if (cardIds) {
    conditions.push({ sql: `id IN ${createPlaceholders(cardIds.length)}`, parameters: cardIds });
  }
  if (subjectId) {
    conditions.push({ sql: 'subject_id = ?', parameters: [subjectId] });
  }
  if (theoryId) {
    conditions.push({ sql: 'theory_id = ?', parameters: [theoryId] });
  }
  if (searchTerms.length > 0) {
    conditions.push({
      sql: `id IN (SELECT card_id FROM card_search_texts
        WHERE ${buildSearchCondition(searchTerms)})`,
      parameters: searchTerms,
    });
  }
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters ?? []),
  };
}

/** Omits a subject that has no cards. */
export function listSubjectProgress(database: Database): Promise<SubjectProgress[]> {
  return database.selectRows(
    `SELECT subject_id AS subjectId, count(DISTINCT theory_id) AS theoryCount, ${MASTERY_COLUMNS}
    FROM active_cards GROUP BY subject_id`,
  );
}

export async function getScopeCounts(
  database: Database,
  scope: CardScope,
  today: LocalDate,
): Promise<ScopeCounts> {
  const condition = buildScopeCondition(scope);
  const [counts] = await database.selectRows<ScopeCounts>(
    `SELECT ${MASTERY_COLUMNS}, total(${FILTER_CONDITIONS.due}) AS dueCount,
      total(is_suspended) AS suspendedCount
    FROM active_cards WHERE ${condition.sql}`,
    [today, ...condition.parameters],
  );
  return counts;
}

/** Lists the learner's own cards, newest first, and then the catalog's cards by theory. */
export async function listLibraryCards(
  database: Database,
  scope: CardScope,
  { today, language, limit }: { today: LocalDate; language: Language; limit: number },
): Promise<LibraryCard[]> {
  const condition = buildScopeCondition(scope);
  // The subquery selects the page first, so that texts and statuses are read only for its rows.
  const rows = await database.selectRows<SqlRow<LibraryCard>>(
    `SELECT id, theory_id AS theoryId, subject_id AS subjectId, type, prompt, answer,
      due_at AS dueAt, ${FILTER_CONDITIONS.bookmarked} AS isBookmarked,
      (SELECT value FROM records WHERE kind = 'note' AND key = id) AS note,
      CASE WHEN is_suspended THEN 'suspended'
        WHEN ${FILTER_CONDITIONS.due} THEN 'due'
        WHEN ${FILTER_CONDITIONS.weak} THEN 'weak'
        WHEN ${FILTER_CONDITIONS.new} THEN 'new'
        WHEN ${FILTER_CONDITIONS.mastered} THEN 'mastered'
        ELSE 'scheduled' END AS status
    FROM active_cards JOIN card_texts ON card_id = id AND language = ?2
    WHERE id IN (SELECT id FROM active_cards WHERE ${condition.sql}
      ORDER BY ${CARD_ORDER} LIMIT CAST(? AS INTEGER))
    ORDER BY ${CARD_ORDER}`,
    [today, language, ...condition.parameters, limit],
  );
  return rows.map(row => ({
    ...row,
    isBookmarked: Boolean(row.isBookmarked),
    note: row.note === null ? null : JSON.parse(row.note),
  }));
}

export interface PracticeCard extends NewCard {
  status: 'due' | 'new' | 'scheduled';
}

/**
 * Omits suspended cards. Due cards are listed most overdue first, and scheduled cards least
 * recently graded first.
 */
export function listPracticeCards(
  database: Database,
  scope: CardScope,
  today: LocalDate,
): Promise<PracticeCard[]> {
  const condition = buildScopeCondition(scope);
  return database.selectRows(
    `SELECT id, theory_id AS theoryId,
      CASE WHEN ${DUE_CONDITION} THEN 'due' WHEN due_at IS NULL THEN 'new' ELSE 'scheduled' END
        AS status
    FROM active_cards WHERE ${condition.sql} AND NOT is_suspended
    ORDER BY CASE WHEN ${DUE_CONDITION} THEN due_at
      ELSE (SELECT last_reviewed_at FROM card_states WHERE card_id = id) END, sort_index, id`,
    [today, ...condition.parameters],
  );
}

/** A `search_text` starts with the title, so a search lists the matches in a title first. */
export function listLibraryTheories(
  database: Database,
  { subjectId, searchTerms = [] }: Pick<CardScope, 'subjectId' | 'searchTerms'>,
  language: Language,
): Promise<LibraryTheory[]> {
  return database.selectRows(
    `SELECT theories.id AS id, theories.subject_id AS subjectId, theories.sort_index AS sortIndex,
      priority, theories.difficulty AS difficulty, ${MASTERY_COLUMNS},
      (SELECT title FROM theory_texts WHERE theory_id = theories.id AND language = ?1) AS title
    FROM theories JOIN active_cards ON theory_id = theories.id
    WHERE ?2 IN ('', theories.subject_id) AND theories.id IN
      (SELECT theory_id FROM theory_texts WHERE ${buildSearchCondition(searchTerms)})
    GROUP BY theories.id
    ORDER BY (SELECT min(nullif(instr(search_text, ?), 0)) FROM theory_texts
      WHERE theory_id = theories.id), sortIndex`,
    [language, subjectId ?? '', ...searchTerms, searchTerms[0] ?? ''],
  );
}
