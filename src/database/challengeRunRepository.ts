import type { LocalDate } from '../domain/calendar';
import type { ChallengeRun, SyncRecord } from '../domain/syncRecord';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildInserts } from './sql';

export type ChallengeScore = Pick<ChallengeRun, 'answeredCount' | 'correctCount'>;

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
