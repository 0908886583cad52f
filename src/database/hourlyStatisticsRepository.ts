import { uniq, uniqBy } from 'es-toolkit/array';
import type { AnswerTotals } from '../domain/answerTotals';
import { addDays, type LocalDate, type LocalTime } from '../domain/calendar';
import type { SubjectId } from '../domain/catalog';
import type { BucketTotals } from '../domain/period';
import type { WeekdayHourCounts } from '../domain/timeOfDay';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';

const TOTALS_COLUMNS = `total(review_count) AS reviewCount,
  total(answer_count) AS answerCount, total(correct_count) AS correctCount,
  total(ms_taken) AS msTaken`;

interface SubjectTotals extends AnswerTotals {
  subjectId: SubjectId;
}

/** Answers to cards that are not stored get subject_id ''. */
function buildHourRefresh(hours: LocalTime[]): SqlStatement[] {
  return uniqBy(hours, hour => `${hour.localDate} ${hour.localHour}`).flatMap(
    ({ localDate, localHour }) => [
      {
        sql: 'DELETE FROM hourly_statistics WHERE local_date = ? AND local_hour = ?',
        parameters: [localDate, localHour],
      },
      {
        sql: `INSERT INTO hourly_statistics (local_date, local_hour, subject_id, review_count,
            answer_count, correct_count, ms_taken)
          SELECT local_date, local_hour, ifnull(subject_id, ''), sum(mode <> 'challenge'),
            count(*), sum(NOT is_miss), sum(ms_taken)
          FROM review_logs LEFT JOIN cards ON cards.id = card_id
          WHERE local_date = ? AND local_hour = ? AND NOT is_voided
          GROUP BY subject_id`,
        parameters: [localDate, localHour],
      },
    ],
  );
}

/** A change on `date` can start or join a streak on that date and on the next. */
function buildStreakStartRefresh(date: LocalDate): SqlStatement[] {
  const parameters = [date, addDays(date, 1)];
  return [
    { sql: 'DELETE FROM streak_starts WHERE local_date IN (?, ?)', parameters },
    {
      sql: `INSERT INTO streak_starts (local_date)
        SELECT day FROM (SELECT ? AS day UNION ALL SELECT ?)
        WHERE EXISTS (SELECT 1 FROM hourly_statistics WHERE local_date = day)
          AND NOT EXISTS (SELECT 1 FROM hourly_statistics WHERE local_date = date(day, '-1 day'))`,
      parameters,
    },
  ];
}

/** Recounts `hours` from the logs. */
export function buildStatisticsRefresh(hours: LocalTime[]): SqlStatement[] {
  const dates = uniq(hours.map(hour => hour.localDate));
  return [...buildHourRefresh(hours), ...dates.flatMap(buildStreakStartRefresh)];
}

/** Both dates are inclusive. */
export async function getTotals(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<AnswerTotals> {
  const [totals] = await database.selectRows<AnswerTotals>(
    `SELECT ${TOTALS_COLUMNS} FROM hourly_statistics WHERE local_date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return totals;
}

/** Both dates are inclusive. */
export function listSubjectTotals(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<SubjectTotals[]> {
  return database.selectRows(
    `SELECT subject_id AS subjectId, ${TOTALS_COLUMNS} FROM hourly_statistics
    WHERE local_date BETWEEN ? AND ? AND subject_id <> '' GROUP BY subject_id`,
    [startDate, endDate],
  );
}

/** Both dates are inclusive. Dates without an answer are omitted. */
export function listDateTotals(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<BucketTotals[]> {
  return database.selectRows(
    `SELECT local_date AS date, NULL AS hour, ${TOTALS_COLUMNS} FROM hourly_statistics
    WHERE local_date BETWEEN ? AND ? GROUP BY local_date`,
    [startDate, endDate],
  );
}

/** Hours without an answer are omitted. */
export function listHourTotals(database: Database, date: LocalDate): Promise<BucketTotals[]> {
  return database.selectRows(
    `SELECT local_date AS date, local_hour AS hour, ${TOTALS_COLUMNS} FROM hourly_statistics
    WHERE local_date = ? GROUP BY local_hour`,
    [date],
  );
}

export async function findFirstAnswerDate(database: Database): Promise<LocalDate | null> {
  const [{ date }] = await database.selectRows<{ date: LocalDate | null }>(
    'SELECT min(local_date) AS date FROM hourly_statistics',
  );
  return date;
}

/** Covers all history in at most 168 rows. */
export function listWeekdayHourCounts(database: Database): Promise<WeekdayHourCounts[]> {
  return database.selectRows(
    `SELECT weekday_index AS weekdayIndex, local_hour AS hour, answer_count AS answerCount,
      correct_count AS correctCount
    FROM weekday_hour_totals WHERE answer_count > 0`,
  );
}

/** Counts the consecutive dates with an answer that end today or yesterday. */
export async function countStreakDays(database: Database, today: LocalDate): Promise<number> {
  const [{ dayCount }] = await database.selectRows<{ dayCount: number }>(
    `SELECT ifnull(julianday(end_date) - julianday(start_date) + 1, 0) AS dayCount
    FROM (SELECT max(local_date) AS start_date FROM streak_starts WHERE local_date <= ?1),
      (SELECT max(local_date) AS end_date FROM hourly_statistics
        WHERE local_date BETWEEN date(?1, '-1 day') AND ?1)`,
    [today],
  );
  return dayCount;
}
