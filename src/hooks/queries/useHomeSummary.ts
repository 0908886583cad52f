import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getHomeSummary, type HomeSummary } from '../../services/homeSummary';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';
import { createLocalQueryOptions, useLocalQuery } from './useLocalQuery';
import { usePrefetch } from './usePrefetch';

const QUERY_NAME = 'homeSummary';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useLocalQuery([QUERY_NAME], getHomeSummary);
}

/** Reads the summary ahead of a return to Home, so that Home never shows the previous counts. */
export function useHomeSummaryPrefetch(): void {
  const services = useServices();
  const language = useLanguage();
  usePrefetch(
    useMemo(
      () =>
        createLocalQueryOptions([language, QUERY_NAME], () => getHomeSummary(services, language)),
      [services, language],
    ),
  );
}
