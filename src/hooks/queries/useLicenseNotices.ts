import type { UseQueryResult } from '@tanstack/react-query';
import { loadLicenseNotices, type LicenseNotice } from '../../assets/licenses';
import { useLocalQuery } from './useLocalQuery';

export function useLicenseNotices(): UseQueryResult<LicenseNotice[]> {
  return useLocalQuery(['licenseNotices'], loadLicenseNotices);
}
