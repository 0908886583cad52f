import type { UseQueryResult } from '@tanstack/react-query';
import type { ExportCounts } from '../../database/exportRepository';
import { countExportRows } from '../../services/dataExport';
import { useLocalQuery } from './useLocalQuery';

export function useExportCounts(): UseQueryResult<ExportCounts> {
  return useLocalQuery(['exportCounts'], countExportRows);
}
