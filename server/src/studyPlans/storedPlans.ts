import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { StudyPlan } from './schemas.js';
import { studyPlans } from './tables.js';

export async function findStudyPlan(
  database: Queryable,
  userId: string,
): Promise<StudyPlan | undefined> {
  const [row] = await database.select().from(studyPlans).where(eq(studyPlans.userId, userId));
  return row?.plan;
}

export async function saveStudyPlan(
  database: Queryable,
  userId: string,
  plan: StudyPlan,
): Promise<void> {
  await database
    .insert(studyPlans)
    .values({ userId, startDate: plan.startDate, plan })
    .onConflictDoUpdate({
      target: studyPlans.userId,
      set: { startDate: plan.startDate, plan: sql`excluded.plan` },
    });
}

export async function deleteStudyPlan(database: Queryable, userId: string): Promise<void> {
  await database.delete(studyPlans).where(eq(studyPlans.userId, userId));
}
