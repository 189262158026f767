import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createScheduleTime, type ScheduleTime } from '@/models/dose-day';
import { createFormatter, type Formatter } from '@/models/formatter';
import { toLocalDate, type LocalDate } from '@/models/local-date';
import type { Settings } from '@/models/settings';
import { useServices } from '@/providers/services-context';
import { SessionContext, type SessionState } from '@/providers/session-provider';
import { useRequiredContext } from '@/providers/use-required-context';

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionContext, 'SessionProvider'), select);
}

export function useSettings(): Settings {
  return useStore(useServices().settingsStore);
}

export function useFormatter(): Formatter {
  const locale = useSession((state) => state.locale);
  return useMemo(() => createFormatter(locale), [locale]);
}

/** The date on the calendar. Records and check-ups use it. */
export function useCalendarDate(): LocalDate {
  return useSession((state) => toLocalDate(state.now));
}

/** The current dose day, which trails the calendar date until the day boundary. */
export function useDoseDate(): LocalDate {
  const { dayBoundaryHour } = useSettings();
  return useSession((state) => createScheduleTime(state.now, dayBoundaryHour).today);
}

/** Changes every minute. */
export function useScheduleTime(): ScheduleTime {
  const { dayBoundaryHour } = useSettings();
  const now = useSession((state) => state.now);
  return createScheduleTime(now, dayBoundaryHour);
}
