import { shuffle, sortBy } from 'es-toolkit/array';
import type { CardResponse } from './cardResponse';
import { SUBJECT_IDS, type Card, type SubjectId } from './catalog';
import type { ChallengeRun, ChallengeSetup } from './syncRecord';

export const CHALLENGE_DURATION_SECONDS = 60;
export const CHALLENGE_DIFFICULTIES = [1, 2, 3] as const;
export type ChallengeDifficulty = (typeof CHALLENGE_DIFFICULTIES)[number];

const DEFAULT_DIFFICULTY = 2;
const CORRECT_FEEDBACK_MS = 900;
const WRONG_FEEDBACK_MS = 1800;

export type ChallengeScore = Pick<ChallengeRun, 'answeredCount' | 'correctCount'>;

export type ChallengeEndReason = 'expired' | 'exhausted' | 'quit';

export type QuestionCandidate = Pick<Card, 'id' | 'difficulty'>;

/** One showing of a card. Its `id` becomes the id of the log. */
export interface ChallengeQuestion {
  id: string;
  card: Card;
  /** The key terms of each option's theory. Empty unless the card's type is `compare`. */
  optionKeyTerms: string[][];
  hintsUsed: number;
  response: CardResponse | null;
}

export interface ChallengeAnswer extends ChallengeQuestion {
  response: CardResponse;
  msTaken: number;
}

export function createDefaultSetup(preferredSubjectIds: SubjectId[]): ChallengeSetup {
  return {
    subjectIds: preferredSubjectIds.length > 0 ? preferredSubjectIds : [...SUBJECT_IDS],
    difficulty: DEFAULT_DIFFICULTY,
    mode: 'mixed',
  };
}

/** Orders by distance from `difficulty`, and randomly among equal distances. */
export function orderQuestionIds(candidates: QuestionCandidate[], difficulty: number): string[] {
  return sortBy(shuffle(candidates), [card => Math.abs(card.difficulty - difficulty)]).map(
    card => card.id,
  );
}

export function calculateScore(answers: ChallengeAnswer[]): ChallengeScore {
  return {
    answeredCount: answers.length,
    correctCount: answers.filter(answer => answer.response.isCorrect).length,
  };
}

/** Includes hinted correct answers, which count in the score and as a miss everywhere else. */
export function listMistakes(answers: ChallengeAnswer[]): ChallengeAnswer[] {
  return answers.filter(answer => !answer.response.isCorrect || answer.hintsUsed > 0);
}

export function getFeedbackDurationMs(response: CardResponse): number {
  return response.isCorrect ? CORRECT_FEEDBACK_MS : WRONG_FEEDBACK_MS;
}
