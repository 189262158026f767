import type { UseQueryResult } from '@tanstack/react-query';

import type { RecordCounts } from '@/models/record-counts';
import { loadRecordCounts } from '@/services/record-counts';

import { useDataQuery } from './use-data-query';

/** One topic is enough: while a screen shows the counts, only a sync or an import changes them. */
export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useDataQuery(['schedule', 'recordCounts'], loadRecordCounts);
}
