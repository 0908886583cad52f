import { v4 as createUuid } from 'uuid';
import {
  addDays,
  getWeekdayIndex,
  listDates,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/calendar';
import { SUBJECT_IDS, type CatalogTheory } from '../../src/domain/catalog';
import { selectNewCardIds } from '../../src/domain/newCardOrder';
import type { ReviewLog } from '../../src/domain/reviewLog';
import {
  getNextSchedule,
  GRADE,
  NEW_SCHEDULE,
  type Grade,
  type GradedSchedule,
} from '../../src/domain/scheduler';
import type { ChallengeRun } from '../../src/domain/syncRecord';
import { createSeededRandom } from '../seededRandom';

const CHALLENGE_ANSWER_COUNT = 8;
const ANSWER_SPACING_MS = 2000;
const PASSING_GRADES = [GRADE.unsure, GRADE.knewIt, GRADE.knewIt, GRADE.perfect, GRADE.perfect];

export interface HistoryOptions {
  /** The history ends yesterday. */
  dayCount: number;
  newCardsPerDay: number;
  maxReviewsPerDay: number;
  /** Extra practice of studied cards fills each day up to this number of logs. */
  minLogsPerDay?: number;
}

export interface History {
  logs: ReviewLog[];
  challengeRuns: ChallengeRun[];
}

/** Simulates a learner who follows the routine, with the real scheduler and seeded answers. */
export function generateHistory(
  theories: CatalogTheory[],
  today: LocalDate,
  utcOffsetMinutes: number,
  options: HistoryOptions,
): History {
  const getRandom = createSeededRandom(options.dayCount);
  const sampleItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)];
  const cards = theories.flatMap(({ id: theoryId, subjectId, cards: theoryCards }) =>
    theoryCards.map(({ id, type }) => ({ id, type, theoryId, subjectId })),
  );
  const subjectIndexes = new Map(cards.map(card => [card.id, SUBJECT_IDS.indexOf(card.subjectId)]));
  const questionIds = cards.filter(card => card.type !== 'flash').map(card => card.id);
  const unseenIds = selectNewCardIds({
    newCards: cards,
    theories,
    preferredSubjectIds: [],
    limit: Infinity,
  });
  const schedules = new Map<string, GradedSchedule>();
  const history: History = { logs: [], challengeRuns: [] };

  function sampleGrade(cardId: string, { localHour }: LocalTime): Grade {
    const recallRate = 0.96 - 0.012 * (subjectIndexes.get(cardId) ?? 0) - 0.004 * localHour;
    return getRandom() < recallRate ? sampleItem(PASSING_GRADES) : GRADE.dontKnow;
  }

  function answerCards(cardIds: string[], mode: ReviewLog['mode'], time: LocalTime): ReviewLog[] {
    const startMs =
      Date.parse(time.localDate) + time.localHour * MS_PER_HOUR - utcOffsetMinutes * MS_PER_MINUTE;
    const logs = cardIds.map((cardId, index) => {
      const grade = sampleGrade(cardId, time);
      const correct = grade !== GRADE.dontKnow;
      const isChallenge = mode === 'challenge';
      if (!isChallenge) {
        schedules.set(
          cardId,
          getNextSchedule(schedules.get(cardId) ?? NEW_SCHEDULE, grade, time.localDate),
        );
      }
      return {
        ...time,
        id: createUuid(),
        cardId,
        mode,
        grade: isChallenge && correct ? GRADE.knewIt : grade,
        correct: isChallenge ? correct : null,
        hintsUsed: 0,
        msTaken: Math.round(4000 + getRandom() * (isChallenge ? 4000 : 24_000)),
        at: new Date(startMs + index * ANSWER_SPACING_MS).toISOString(),
        isVoided: false,
        isMarkedWeak: false,
      };
    });
    history.logs.push(...logs);
    return logs;
  }

  function runChallenge(localDate: LocalDate): void {
    const cardIds = Array.from({ length: CHALLENGE_ANSWER_COUNT }, () => sampleItem(questionIds));
    const logs = answerCards(cardIds, 'challenge', { localDate, localHour: sampleItem([12, 13]) });
    history.challengeRuns.push({
      subjectIds: [...SUBJECT_IDS],
      difficulty: 2,
      mode: 'mixed',
      startedAt: logs[0].at,
      localDate,
      answeredCount: logs.length,
      correctCount: logs.filter(log => log.correct).length,
    });
  }

  function runReviews(localDate: LocalDate): void {
    const dueIds = [...schedules]
      .filter(([, schedule]) => schedule.dueAt <= localDate)
      .sort(([, first], [, second]) => first.dueAt.localeCompare(second.dueAt))
      .slice(0, options.maxReviewsPerDay)
      .map(([cardId]) => cardId);
    const newCount = Math.min(options.newCardsPerDay, options.maxReviewsPerDay - dueIds.length);
    const cardIds = [...dueIds, ...unseenIds.splice(0, newCount)];
    const morningCount = Math.floor(cardIds.length / 3);
    const eveningHours = getWeekdayIndex(localDate) % 2 === 0 ? [19, 20, 22, 23] : [19, 20];
    answerCards(cardIds.slice(0, morningCount), 'review', {
      localDate,
      localHour: sampleItem([7, 8, 9]),
    });
    const practiceCount = (options.minLogsPerDay ?? 0) - cardIds.length - CHALLENGE_ANSWER_COUNT;
    const studiedIds = [...schedules.keys()];
    answerCards(
      Array.from({ length: practiceCount }, () => sampleItem(studiedIds)),
      'theory',
      { localDate, localHour: sampleItem([15, 16, 17]) },
    );
    answerCards(cardIds.slice(morningCount), 'review', {
      localDate,
      localHour: sampleItem(eveningHours),
    });
  }

  for (const localDate of listDates(addDays(today, -options.dayCount), addDays(today, -1))) {
    runChallenge(localDate);
    runReviews(localDate);
  }
  return history;
}
