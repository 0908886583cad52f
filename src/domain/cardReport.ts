import type { Language } from './catalog';

export const REPORT_REASONS = ['wrong_answer', 'unclear', 'typo', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_COMMENT_LENGTH = 1000;

/** A learner's report of a problem in a catalog card. */
export interface CardReport {
  id: string;
  cardId: string;
  reason: ReportReason;
  comment: string;
  language: Language;
}
