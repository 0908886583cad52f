export interface AnswerTotals {
  /** Self-grades only. */
  reviewCount: number;
  /** Self-grades and challenge answers. */
  answerCount: number;
  correctCount: number;
  msTaken: number;
}

/** Returns a ratio from 0 to 1, or null when there are no answers. */
export function calculateAccuracy({
  answerCount,
  correctCount,
}: Pick<AnswerTotals, 'answerCount' | 'correctCount'>): number | null {
  return answerCount === 0 ? null : correctCount / answerCount;
}
