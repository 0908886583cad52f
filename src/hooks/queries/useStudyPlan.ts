import { fetchStudyPlan, studyPlanCache, type CurrentStudyPlan } from '../../services/studyPlan';
import { useIsPremium, useProfile, useToday } from '../../store/learnerStore';
import { useServerQuery, type ServerQuery } from './useServerQuery';

/** Keeps the cached plan current while the calling screen is visible. */
export function useStudyPlan(): ServerQuery<CurrentStudyPlan> {
  return useServerQuery(studyPlanCache, fetchStudyPlan, {
    parameters: [useToday(), useProfile().examDate],
    isEnabled: useIsPremium(),
  });
}
