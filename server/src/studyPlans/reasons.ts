import type { StudyPlanReason } from './schemas.js';
import type { SimulatedTarget } from './simulation.js';

const WEAK_SUBJECT_THRESHOLD = 0.25;

export interface ReasonContext {
  weakestSubjectId: string | undefined;
  isOnTrack: boolean;
  isFinalReview: boolean;
}

export function selectReason(
  { progress, counts, unseenCount }: SimulatedTarget,
  context: ReasonContext,
): StudyPlanReason {
  if (progress.weakness !== null && progress.weakness >= WEAK_SUBJECT_THRESHOLD) {
    return progress.subjectId === context.weakestSubjectId ? 'weakest' : 'weak';
  }
  if (counts.backlogCount > counts.targetCards / 2) {
    return 'backlog';
  }
  if (counts.newCount === 0) {
    return context.isFinalReview ? 'finalReview' : 'dueOnly';
  }
  if (!context.isOnTrack) {
    return 'highPriority';
  }
  return unseenCount > progress.cardCount / 2 ? 'mostlyUnseen' : 'newCards';
}
