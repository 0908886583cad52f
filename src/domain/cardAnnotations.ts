export const MAX_NOTE_LENGTH = 1000;

/** What the learner has privately attached to a card. */
export interface CardAnnotations {
  note: string | null;
  isBookmarked: boolean;
  isSuspended: boolean;
}
