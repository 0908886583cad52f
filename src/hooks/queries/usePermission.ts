import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PermissionStatus } from '../../types/device';
import { useServices } from '../useServices';

/** Reads again on each return to the foreground, since the system settings may have changed it. */
export function usePermission(name: 'notifications' | 'camera'): UseQueryResult<PermissionStatus> {
  const { lifecycle, photoGateway, pushGateway } = useServices();
  const query = useQuery({
    queryKey: ['permission', name],
    queryFn: () =>
      name === 'camera' ? photoGateway.getCameraPermission() : pushGateway.getPermission(),
    networkMode: 'always',
  });
  const { refetch } = query;
  useEffect(
    () => lifecycle.subscribe(isForeground => isForeground && refetch()),
    [lifecycle, refetch],
  );
  return query;
}
