import type { UseQueryResult } from '@tanstack/react-query';
import type { SubjectId } from '../../domain/catalog';
import { getSubjectDetail, type SubjectDetail } from '../../services/library';
import { useLocalQuery } from './useLocalQuery';

export function useSubjectDetail(subjectId: SubjectId): UseQueryResult<SubjectDetail> {
  return useLocalQuery(['subjectDetail', subjectId], (services, language) =>
    getSubjectDetail(services, subjectId, language),
  );
}
