import type { UseQueryResult } from '@tanstack/react-query';

import type { DayCounts } from '@/models/adherence';
import type { DateRange, LocalDate } from '@/models/local-date';
import type { DayDoses } from '@/models/today-overview';
import { loadDayCounts, loadDayDoses } from '@/services/today';

import { useDataQuery } from './use-data-query';

export function useDayDoses(date: LocalDate): UseQueryResult<DayDoses> {
  return useDataQuery(['schedule', 'dayDoses', date], (services) => loadDayDoses(services, date));
}

export function useDayCounts(range: DateRange): UseQueryResult<DayCounts[]> {
  return useDataQuery(['schedule', 'dayCounts', range], (services) =>
    loadDayCounts(services, range),
  );
}
