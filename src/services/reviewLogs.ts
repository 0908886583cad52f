import { groupBy, uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { buildCardStateUpserts } from '../database/cardStateRepository';
import { buildStatisticsRefresh } from '../database/hourlyStatisticsRepository';
import { areCardLogsCurrent, buildLogUpserts, listCardLogs } from '../database/reviewLogRepository';
import { replayLogs } from '../domain/cardState';
import { MAX_MS_TAKEN, mergeLogs, type ReviewLog } from '../domain/reviewLog';
import { getMaxGrade } from '../domain/scheduler';
import { createLaterTimestamp } from '../domain/timestamp';
import type { SqlStatement } from '../types/database';
import { getLocalTime } from './localTime';
import type { Services } from './services';

/** `id` is chosen when the card is shown, so that a repeated submission is stored once. */
type Answer = Pick<
  ReviewLog,
  'id' | 'cardId' | 'grade' | 'mode' | 'correct' | 'hintsUsed' | 'msTaken'
>;

/** `cardLogs` must hold every log of each card that it mentions. */
export function buildCardStateReplay(cardLogs: ReviewLog[]): SqlStatement[] {
  const logsByCardId = groupBy(cardLogs, log => log.cardId);
  return buildCardStateUpserts(
    Object.entries(logsByCardId).map(([cardId, logs]) => replayLogs(cardId, logs)),
  );
}

/** Queues `changedLogs` for upload, and updates the card states and statistics derived from them. */
export function buildLogChanges(
  storedCardLogs: ReviewLog[],
  changedLogs: ReviewLog[],
): SqlStatement[] {
  return [
    ...buildLogUpserts(changedLogs, 'pending'),
    ...buildCardStateReplay(mergeLogs([...storedCardLogs, ...changedLogs])),
    ...buildStatisticsRefresh(changedLogs),
  ];
}

/**
 * Stores a self-grade or a challenge answer, its card's state and its statistics atomically.
 * `knownLogs`, the card's logs when it was shown, save reading a long history again.
 */
export async function recordAnswer(
  { database, clock }: Services,
  answer: Answer,
  knownLogs?: ReviewLog[],
): Promise<ReviewLog> {
  if (answer.grade > getMaxGrade(answer.hintsUsed)) {
    throw new RangeError(`grade ${answer.grade} is not allowed with hintsUsed ${answer.hintsUsed}`);
  }
  return database.runTransaction(async transaction => {
    const storedLogs =
      knownLogs && (await areCardLogsCurrent(database, answer.cardId, knownLogs))
        ? knownLogs
        : await listCardLogs(database, [answer.cardId]);
    const duplicateLog = storedLogs.find(log => log.id === answer.id);
    if (duplicateLog) {
      return duplicateLog;
    }
    const newLog: ReviewLog = {
      ...answer,
      ...getLocalTime(clock),
      msTaken: clamp(Math.round(answer.msTaken), 0, MAX_MS_TAKEN),
      at: createLaterTimestamp(
        clock.getEpochMs(),
        storedLogs.map(log => log.at),
      ),
      isVoided: false,
      isMarkedWeak: false,
    };
    transaction.addStatements(buildLogChanges(storedLogs, [newLog]));
    return newLog;
  });
}

/** Sets `isVoided` (undo) or `isMarkedWeak` ("Add to weak") on the stored versions of `logs`. */
export function setLogFlag(
  { database }: Services,
  logs: Pick<ReviewLog, 'id' | 'cardId'>[],
  flag: 'isVoided' | 'isMarkedWeak',
): Promise<void> {
  const logIds = new Set(logs.map(log => log.id));
  return database.runTransaction(async transaction => {
    const storedLogs = await listCardLogs(database, uniq(logs.map(log => log.cardId)));
    const changedLogs = storedLogs
      .filter(log => logIds.has(log.id))
      .map(log => ({ ...log, [flag]: true }));
    transaction.addStatements(buildLogChanges(storedLogs, changedLogs));
  });
}
