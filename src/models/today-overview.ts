import type { DayCounts } from './adherence';
import type { Dose } from './dose';
import type { LocalDate } from './local-date';
import type { Medicine } from './medicine';

export interface DayDoses {
  date: LocalDate;
  doses: Dose[];
  /** The medicines that are not deleted. */
  medicines: Medicine[];
}

export interface TodayOverview {
  today: LocalDate;
  /** Today's doses, after any of yesterday's that are still within their on-time window. */
  doses: Dose[];
  /** The earliest pending dose of any day, so an overdue one comes first. */
  nextDose: Dose | null;
  medicines: Medicine[];
  /** The days with doses among the seven that end today. */
  weekCounts: DayCounts[];
  streakDayCount: number;
  /** The day of a notification action that arrived too late to be recorded. */
  expiredActionDate: LocalDate | null;
}
