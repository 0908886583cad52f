import type { LocalDate } from '../domain/calendar';
import type { ChallengeScore } from '../domain/challenge';
import type { ChallengeSetup, SyncRecord } from '../domain/syncRecord';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildInserts } from './sql';

/** Copies the `challengeRun` records among `records` into a table that SQL can filter. */
export function buildChallengeRunProjection(records: SyncRecord[]): SqlStatement[] {
  const rows = records.flatMap(({ kind, key, value }) =>
    kind === 'challengeRun' && value !== null
      ? {
          id: key,
          started_at: value.startedAt,
          local_date: value.localDate,
          mode: value.mode,
          difficulty: value.difficulty,
          answered_count: value.answeredCount,
          correct_count: value.correctCount,
        }
      : [],
  );
  return buildInserts('challenge_runs', 'REPLACE', rows);
}

/** Lists the runs started on `date`, abandoned ones included, highest score first. */
export function listChallengeScores(
  database: Database,
  date: LocalDate,
): Promise<ChallengeScore[]> {
  return database.selectRows(
    `SELECT answered_count AS answeredCount, correct_count AS correctCount FROM challenge_runs
    WHERE local_date = ? ORDER BY correct_count DESC, answered_count`,
    [date],
  );
}

/** Returns the highest `correctCount` at this `mode` and `difficulty`, or 0 without a run. */
export async function getBestScore(
  database: Database,
  { mode, difficulty }: ChallengeSetup,
): Promise<number> {
  const [{ bestScore }] = await database.selectRows<{ bestScore: number }>(
    `SELECT ifnull(max(correct_count), 0) AS bestScore FROM challenge_runs
    WHERE mode = ? AND difficulty = ?`,
    [mode, difficulty],
  );
  return bestScore;
}
