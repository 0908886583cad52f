import { orderBy } from 'es-toolkit/array';
import type { SubjectId } from './catalog';

export const WEAKNESS_WINDOW_DAYS = 30;
export const MIN_WEAKNESS_ANSWER_COUNT = 10;

interface SubjectAnswerCounts {
  subjectId: SubjectId;
  answerCount: number;
  correctCount: number;
}

export interface SubjectWeakness extends SubjectAnswerCounts {
  /** The share of missed answers, from 0 to 1. */
  weakness: number;
}

/** Returns the subjects that have enough answers, weakest first. */
export function rankSubjectWeakness(subjects: SubjectAnswerCounts[]): SubjectWeakness[] {
  const weaknesses = subjects
    .filter(subject => subject.answerCount >= MIN_WEAKNESS_ANSWER_COUNT)
    .map(({ subjectId, answerCount, correctCount }) => ({
      subjectId,
      answerCount,
      correctCount,
      weakness: (answerCount - correctCount) / answerCount,
    }));
  return orderBy(weaknesses, ['weakness', 'answerCount'], ['desc', 'desc']);
}
