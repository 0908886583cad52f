import { sumBy } from 'es-toolkit/math';
import { listSubjectCardCounts } from '../database/queueRepository';
import { calculateDayProgress, type TargetProgress } from '../domain/planProgress';
import { hasErrorCode } from './api/apiError';
import type { ApiSchemas } from './api/types';
import { getToday } from './localTime';
import { getProfile } from './profile';
import { getDailyStatus, type DailyStatus } from './quota';
import { defineServerCache } from './serverCache';
import type { Services } from './services';

export type StudyPlan = ApiSchemas['StudyPlan'];
export type CurrentStudyPlan = ApiSchemas['CurrentStudyPlan'];

/** `days` start today, and the card counts are this device's current ones. */
export interface ActivePlan extends StudyPlan {
  todayTargets: TargetProgress[];
}

export const studyPlanCache = defineServerCache<CurrentStudyPlan>('studyPlan');

/** Syncs first, because the server plans from the synced exam date, answers and card states. */
async function requestCalculation({ api, clock, sync }: Services): Promise<CurrentStudyPlan> {
  await sync.syncNow();
  return api.request('post', '/study-plan', { body: { today: getToday(clock) } });
}

async function isOutdated(services: Services, plan: StudyPlan): Promise<boolean> {
  const today = getToday(services.clock);
  if (plan.startDate !== today || plan.examDate !== (await getProfile(services)).examDate) {
    return true;
  }
  if (plan.trigger === 'onDemand') {
    return false;
  }
  // The nightly run misses the answers that were still waiting for upload.
  const subjects = await listSubjectCardCounts(services.database, today);
  return (
    plan.seenCardCount < sumBy(subjects, counts => counts.seenCount - counts.introducedTodayCount)
  );
}

/** Fetches the stored plan, usually last night's, and has an outdated one recalculated. */
export async function fetchStudyPlan(services: Services): Promise<CurrentStudyPlan> {
  const { plan } = await services.api.request('get', '/study-plan');
  if (plan === null || !(await isOutdated(services, plan))) {
    return { plan };
  }
  try {
    return await requestCalculation(services);
  } catch (error) {
    // The server has deleted the plan.
    if (hasErrorCode(error, 'exam_date_required')) {
      return { plan: null };
    }
    throw error;
  }
}

export function generateStudyPlan(services: Services): Promise<CurrentStudyPlan> {
  return studyPlanCache.refreshValue(services, requestCalculation);
}

export function stopStudyPlan(services: Services): Promise<CurrentStudyPlan> {
  return studyPlanCache.refreshValue(services, async ({ api }) => {
    await api.request('delete', '/study-plan');
    return { plan: null };
  });
}

/** Needs no network. Null without premium, or unless the cached plan covers today and this exam. */
export async function findActivePlan(
  services: Services,
  dailyStatus?: DailyStatus,
): Promise<ActivePlan | null> {
  const today = getToday(services.clock);
  const plan = (await studyPlanCache.getValue(services))?.plan;
  if (!plan?.days.some(day => day.date === today)) {
    return null;
  }
  const [{ profile, quota }, subjects] = await Promise.all([
    dailyStatus ?? getDailyStatus(services),
    listSubjectCardCounts(services.database, today),
  ]);
  if (quota.tier !== 'premium' || plan.examDate !== profile.examDate) {
    return null;
  }
  const days = plan.days.filter(day => day.date >= today);
  return {
    ...plan,
    days,
    seenCardCount: sumBy(subjects, counts => counts.seenCount),
    totalCardCount: sumBy(subjects, counts => counts.seenCount + counts.unseenCount),
    todayTargets: calculateDayProgress(days[0], subjects),
  };
}
