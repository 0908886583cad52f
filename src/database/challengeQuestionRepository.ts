import type { QuestionCandidate } from '../domain/challenge';
import type { ChallengeSetup } from '../domain/syncRecord';
import type { Database } from './database';
import { buildListStatements, selectAllRows } from './sql';

/** Lists every difficulty. A `flash` card is never a question, because it cannot be checked. */
export function listQuestionCandidates(
  database: Database,
  { subjectIds, mode }: ChallengeSetup,
): Promise<QuestionCandidate[]> {
  const queries = buildListStatements(
    subjectIds,
    placeholders => `SELECT id, difficulty FROM active_cards
      WHERE type != 'flash' AND ? IN (type, 'mixed') AND NOT is_suspended
        AND subject_id IN ${placeholders}`,
    [mode],
  );
  return selectAllRows(database, queries);
}
