import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { initializeServices, type Services } from '../services/services';
import { refreshLearnerStore } from '../store/learnerStore';
import type { PlatformServices } from '../types/platformServices';

/** Opens local storage once. After a failure, `refetch` tries again. */
export function useStartup(platform: PlatformServices): UseQueryResult<Services> {
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const services = await initializeServices(platform);
      await refreshLearnerStore(services);
      return services;
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    retry: false,
  });
}
