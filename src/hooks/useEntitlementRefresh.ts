import { useEffect } from 'react';
import { startEntitlementScheduler } from '../services/billing/entitlementScheduler';
import { useServices } from './useServices';

export function useEntitlementRefresh(): void {
  const services = useServices();
  useEffect(() => startEntitlementScheduler(services), [services]);
}
