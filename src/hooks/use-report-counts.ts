import type { DateRange } from '@/models/local-date';
import type { ReportCounts } from '@/models/report-counts';
import { countReportDoses, countReportRecords } from '@/services/report/count-report-content';

import { useDataQuery } from './use-data-query';

interface ReportCountsState {
  /** Null until the first counts have loaded. */
  counts: ReportCounts | null;
  isError: boolean;
  retry: () => void;
}

/** Counts what each section would hold for `range`, and counts again after each write. */
export function useReportCounts(range: DateRange): ReportCountsState {
  const doses = useDataQuery(['schedule', 'reportDoseCounts', range], (services) =>
    countReportDoses(services, range),
  );
  const records = useDataQuery(['records', 'reportRecordCounts', range], (services) =>
    countReportRecords(services, range),
  );
  return {
    counts: doses.data && records.data ? { doses: doses.data, records: records.data } : null,
    isError: doses.isError || records.isError,
    retry: () => void Promise.all([doses.refetch(), records.refetch()]),
  };
}
