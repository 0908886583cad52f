import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createUuid } from 'uuid';
import type { CardResponse } from '../domain/cardResponse';
import type { ReviewMode } from '../domain/reviewLog';
import type { GradedCard } from '../domain/reviewSummary';
import { getNextSchedule, type Grade } from '../domain/scheduler';
import type { ReviewCard } from '../services/reviewCard';
import { recordAnswer } from '../services/reviewLogs';
import type { Services } from '../services/services';

/** One showing of a card. Its `id` becomes the id of the log. */
export interface CardAttempt extends ReviewCard {
  id: string;
  cardIndex: number;
  startedAtMonotonicMs: number;
  hintsUsed: number;
  typedText: string;
  isRevealed: boolean;
  /** True when undo brought the card back. */
  isRestored: boolean;
  response: CardResponse | null;
}

/** Omits the card's text and history, so that a long review does not accumulate them. */
export type GradedAttempt = GradedCard & Pick<CardAttempt, 'cardIndex' | 'response'>;

export function createAttempt(
  reviewCard: ReviewCard,
  cardIndex: number,
  startedAtMonotonicMs: number,
): CardAttempt {
  return {
    ...reviewCard,
    id: createUuid(),
    cardIndex,
    startedAtMonotonicMs,
    hintsUsed: 0,
    typedText: '',
    isRevealed: false,
    isRestored: false,
    response: null,
  };
}

/** Ignores the fields that `createAttempt` generates anew on each call. */
export function hasSameContent(first: CardAttempt | null, second: CardAttempt | null): boolean {
  const [firstContent, secondContent] = [first, second].map(
    attempt => attempt && omit(attempt, ['id', 'startedAtMonotonicMs']),
  );
  return isEqual(firstContent, secondContent);
}

/** The card returns revealed, with its hints, so that undo cannot lift the grade cap. */
export function restoreAttempt(
  reviewCard: ReviewCard,
  { log, cardIndex, response }: GradedAttempt,
  monotonicMs: number,
): CardAttempt {
  return {
    ...createAttempt(reviewCard, cardIndex, monotonicMs - log.msTaken),
    hintsUsed: log.hintsUsed,
    isRevealed: true,
    isRestored: true,
    response,
  };
}

export async function saveGrade(
  services: Services,
  attempt: CardAttempt,
  grade: Grade,
  mode: ReviewMode,
): Promise<GradedAttempt> {
  const { cardIndex, response } = attempt;
  const answer = {
    id: attempt.id,
    cardId: attempt.card.id,
    grade,
    mode,
    correct: response?.isCorrect ?? null,
    hintsUsed: attempt.hintsUsed,
    msTaken: services.clock.getMonotonicMs() - attempt.startedAtMonotonicMs,
  };
  const log = await recordAnswer(services, answer, attempt.logs);
  const { dueAt } = getNextSchedule(attempt.cardState, log.grade, log.localDate);
  return { log, dueAt, cardIndex, response };
}
