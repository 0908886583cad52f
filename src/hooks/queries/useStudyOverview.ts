import type { UseQueryResult } from '@tanstack/react-query';
import { getStudyOverview, type StudyOverview } from '../../services/statistics';
import { useTabQuery } from './useTabQuery';

export function useStudyOverview(): UseQueryResult<StudyOverview> {
  return useTabQuery(['studyOverview'], getStudyOverview);
}
