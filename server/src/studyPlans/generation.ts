import type { Queryable } from '../database/connection.js';
import { getProfile } from '../sync/profile.js';
import { loadLearnerData, type CardSummary } from './learnerData.js';
import { calculatePlan } from './planner.js';
import type { StudyPlan } from './schemas.js';
import { deleteStudyPlan, findStudyPlan, saveStudyPlan } from './storedPlans.js';

interface PlanRequest {
  userId: string;
  today: string;
  now: Date;
  catalogCards: CardSummary[];
  trigger: StudyPlan['trigger'];
}

/**
 * Replaces the user's plan. Without an exam date after `today`, deletes it and returns undefined.
 * The caller holds the user's lock.
 */
export async function generateStudyPlan(
  transaction: Queryable,
  { userId, today, now, catalogCards, trigger }: PlanRequest,
): Promise<StudyPlan | undefined> {
  const { examDate } = await getProfile(transaction, userId);
  if (examDate === null || examDate <= today) {
    await deleteStudyPlan(transaction, userId);
    return undefined;
  }
  const calculatedPlan = calculatePlan({
    today,
    examDate,
    ...(await loadLearnerData(transaction, userId, today, catalogCards)),
    previousPlan: await findStudyPlan(transaction, userId),
  });
  const plan = { generatedAt: now.toISOString(), trigger, ...calculatedPlan };
  await saveStudyPlan(transaction, userId, plan);
  return plan;
}
