import { isDoseTaken, type Dose } from './dose';
import { getScheduledTime, ON_TIME_WINDOW_MS } from './dose-state';
import type { Formatter } from './formatter';
import { countDaysBetween, HOUR_MS, MINUTE_MS, toLocalDate, toLocalTime } from './local-date';

export type DoseUrgency = 'upcoming' | 'due' | 'overdue';

export function getUrgency({ scheduledAt }: Dose, now: number): DoseUrgency {
  if (now < scheduledAt) return 'upcoming';
  return now <= scheduledAt + ON_TIME_WINDOW_MS ? 'due' : 'overdue';
}

/**
 * Counts the leading doses that were marked as taken over an hour ago, in whole times of day. A
 * dose marked just now is not among them, so a list that hides these never shifts under a tap.
 */
export function countSettledDoses(doses: Dose[], now: number): number {
  const firstUnsettled = doses.find(
    (dose) => !isDoseTaken(dose) || (dose.recordedAt ?? now) + HOUR_MS > now,
  );
  return firstUnsettled
    ? doses.findIndex((dose) => dose.scheduledAt === firstUnsettled.scheduledAt)
    : doses.length;
}

/** `Overdue`, `Due now`, `in 48 min`, `in 11 h 54 min`, `in 3 days` */
export function formatCountdown(dose: Dose, now: number): string {
  const urgency = getUrgency(dose, now);
  if (urgency !== 'upcoming') return urgency === 'due' ? 'Due now' : 'Overdue';

  const dayCount = countDaysBetween(toLocalDate(now), dose.plannedDate);
  if (dayCount >= 2) return `in ${dayCount} days`;
  const totalMinutes = Math.ceil((dose.scheduledAt - now) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ['in', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** `13:00` on the current calendar date, else `Yesterday 23:50`, `Tomorrow 08:00`, `25 Jan 08:00`. */
export function formatDoseTime(dose: Dose, now: number, formatter: Formatter): string {
  const time = formatter.formatTime(getScheduledTime(dose));
  switch (countDaysBetween(toLocalDate(now), dose.plannedDate)) {
    case 0:
      return time;
    case -1:
      return `Yesterday ${time}`;
    case 1:
      return `Tomorrow ${time}`;
    default:
      return `${formatter.formatDayMonth(dose.plannedDate)}, ${time}`;
  }
}

/** `today at 20:00`, `tomorrow at 08:00`, `on 25 Jan at 08:00` */
export function formatUpcomingTime(instant: number, now: number, formatter: Formatter): string {
  const date = toLocalDate(instant);
  const day =
    ['today', 'tomorrow'][countDaysBetween(toLocalDate(now), date)] ??
    `on ${formatter.formatDayMonth(date)}`;
  return `${day} at ${formatter.formatTime(toLocalTime(instant))}`;
}
