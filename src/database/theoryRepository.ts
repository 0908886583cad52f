import {
  LANGUAGES,
  selectTranslation,
  type CatalogTheory,
  type Language,
  type Theory,
  type TheoryOutline,
} from '../domain/catalog';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildSearchText } from './searchText';
import { buildInserts } from './sql';

export type TheoryLink = Pick<Theory, 'id' | 'title'>;

export function buildTheoryUpserts(theories: CatalogTheory[]): SqlStatement[] {
  const theoryRows = theories.map(theory => ({
    id: theory.id,
    subject_id: theory.subjectId,
    sort_index: theory.sortIndex,
    priority: theory.priority,
    difficulty: theory.difficulty,
    is_retired: theory.isRetired ?? false,
  }));
  const textRows = theories.flatMap(theory =>
    LANGUAGES.map(language => {
      const text = selectTranslation(theory.translations, language);
      const keyPointTexts = text.keyPoints.flatMap(keyPoint => [keyPoint.term, keyPoint.detail]);
      return {
        theory_id: theory.id,
        language,
        title: text.title,
        search_text: buildSearchText([text.title, text.summary, ...keyPointTexts]),
        summary: text.summary,
        key_points: JSON.stringify(text.keyPoints),
        classroom_application: text.classroomApplication,
      };
    }),
  );
  return [
    ...buildInserts('theories', 'REPLACE', theoryRows),
    ...buildInserts('theory_texts', 'REPLACE', textRows),
  ];
}

export function listTheoryOutlines(database: Database): Promise<TheoryOutline[]> {
  return database.selectRows(
    `SELECT id, subject_id AS subjectId, sort_index AS sortIndex, priority
    FROM theories WHERE NOT is_retired`,
  );
}

/** Returns null when `theoryId` is unknown or retired. */
export async function findTheory(
  database: Database,
  theoryId: string,
  language: Language,
): Promise<Theory | null> {
  const [row] = await database.selectRows<Omit<Theory, 'keyPoints'> & { keyPoints: string }>(
    `SELECT id, subject_id AS subjectId, sort_index AS sortIndex, priority, difficulty, title,
      summary, key_points AS keyPoints, classroom_application AS classroomApplication
    FROM theories JOIN theory_texts ON theory_id = id
    WHERE id = ? AND language = ? AND NOT is_retired`,
    [theoryId, language],
  );
  return row ? { ...row, keyPoints: JSON.parse(row.keyPoints) } : null;
}

/** Lists the theories that the `compare` cards of `theoryId` contrast it with. */
export function listComparedTheories(
  database: Database,
  theoryId: string,
  language: Language,
): Promise<TheoryLink[]> {
  return database.selectRows(
    `SELECT id, title FROM theories JOIN theory_texts ON theory_id = id
    WHERE id IN (SELECT compare_theory_id FROM active_cards WHERE theory_id = ?)
      AND language = ? AND NOT is_retired`,
    [theoryId, language],
  );
}
