import type { DayCounts } from '@/models/adherence';
import { isDayEditable, isDoseOpen } from '@/models/dose-state';
import { addDaysToDate, type DateRange, type LocalDate } from '@/models/local-date';
import type { DayDoses, TodayOverview } from '@/models/today-overview';
import { countStreakDays, listDayCounts } from '@/storage/adherence-repository';
import { getMetadata } from '@/storage/bookkeeping-repository';
import { findEarliestPendingDose, listDoses } from '@/storage/dose-repository';

import { loadMedicines } from './medicines';
import { getScheduleTime } from './schedule-time';
import type { Services } from './services';

export function loadTodayOverview(services: Services): TodayOverview {
  const database = services.getDatabase();
  const time = getScheduleTime(services);
  const { today } = time;
  const expiredActionDate = getMetadata(database, 'expiredActionDate');
  const recentDoses = listDoses(database, { from: addDaysToDate(today, -1), to: today });
  return {
    today,
    doses: recentDoses.filter((dose) => isDoseOpen(dose, time)),
    nextDose: findEarliestPendingDose(database) ?? null,
    medicines: loadMedicines(services),
    weekCounts: listDayCounts(database, { from: addDaysToDate(today, -6), to: today }),
    streakDayCount: countStreakDays(database, today),
    expiredActionDate:
      expiredActionDate !== null && isDayEditable(expiredActionDate, today)
        ? expiredActionDate
        : null,
  };
}

export function loadDayDoses(services: Services, date: LocalDate): DayDoses {
  const doses = listDoses(services.getDatabase(), { from: date, to: date });
  return { date, doses, medicines: loadMedicines(services) };
}

export function loadDayCounts(services: Services, range: DateRange): DayCounts[] {
  return listDayCounts(services.getDatabase(), range);
}
