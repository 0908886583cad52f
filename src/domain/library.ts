import type { LocalDate } from './calendar';
import type { Card, SubjectId, Theory } from './catalog';

export const CARD_FILTERS = [
  'all',
  'due',
  'new',
  'weak',
  'mastered',
  'bookmarked',
  'noted',
  'suspended',
  'own',
] as const;
export type CardFilter = (typeof CARD_FILTERS)[number];

const PRACTICE_CARD_LIMIT = 20;

/** Selects the cards that meet every given condition. */
export interface CardScope {
  cardIds?: string[];
  subjectId?: SubjectId;
  theoryId?: string;
  filter?: CardFilter;
  /** Normalized terms, each of which must occur in either language. */
  searchTerms?: string[];
}

export interface Mastery {
  cardCount: number;
  masteredCount: number;
}

export interface ScopeCounts extends Mastery {
  dueCount: number;
  suspendedCount: number;
}

export interface SubjectProgress extends Mastery {
  subjectId: SubjectId;
  theoryCount: number;
}

export type LibraryTheory = Omit<Theory, 'summary' | 'keyPoints' | 'classroomApplication'> &
  Mastery;

export interface LibraryCard extends Pick<
  Card,
  'id' | 'theoryId' | 'subjectId' | 'type' | 'prompt' | 'answer'
> {
  status: 'suspended' | 'due' | 'weak' | 'new' | 'mastered' | 'scheduled';
  dueAt: LocalDate | null;
  note: string | null;
  isBookmarked: boolean;
}

/** From 0 to 1. */
export function calculateMasteryRatio({ cardCount, masteredCount }: Mastery): number {
  return cardCount === 0 ? 0 : masteredCount / cardCount;
}

/** Due, weak and bookmarked cards are reviewed in full. Other scopes can hold thousands. */
export function getPracticeLimit({ filter }: CardScope): number {
  const isUnlimited = filter === 'due' || filter === 'weak' || filter === 'bookmarked';
  return isUnlimited ? Infinity : PRACTICE_CARD_LIMIT;
}
