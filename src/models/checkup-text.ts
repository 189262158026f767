import type { Checkup, CheckupInput } from './checkup';
import type { Formatter } from './formatter';
import { countDaysBetween, toLocalDate, toLocalTime, type LocalDate } from './local-date';
import { listCheckupReminders } from './notification-plan';

/** A check-up that is further away shows its date, which includes the year. */
const MAX_COUNTDOWN_DAYS = 60;

/** `Overdue by 3 days`, `Due today`, `In 12 days`, `Due 21 Jul 2027`, `Done 4 Jan 2027` */
export function formatCheckupStatus(
  { dueDate, doneDate }: Checkup,
  today: LocalDate,
  formatter: Formatter,
): string {
  if (doneDate !== null) return `Done ${formatter.formatDate(doneDate)}`;
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `Overdue by ${formatter.formatCount(-dayCount, 'day')}`;
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Due tomorrow';
  return dayCount <= MAX_COUNTDOWN_DAYS
    ? `In ${dayCount} days`
    : `Due ${formatter.formatDate(dueDate)}`;
}

/** `on the day`, `7 days before` */
export function formatLeadDays(leadDays: number, formatter: Formatter): string {
  return leadDays === 0 ? 'on the day' : `${formatter.formatCount(leadDays, 'day')} before`;
}

/** `every month`, `every 6 months` */
export function formatRepeatMonths(repeatMonths: number): string {
  return repeatMonths === 1 ? 'every month' : `every ${repeatMonths} months`;
}

export function formatCheckupItems(items: string[]): string {
  return items.join(' · ');
}

/** Names the reminders that `listCheckupReminders` yields after `now` for these dates. */
export function formatReminderDates(
  dates: Pick<CheckupInput, 'dueDate' | 'leadDays'>,
  now: number,
  formatter: Formatter,
): string {
  const notifications = listCheckupReminders(dates).filter(({ fireAt }) => fireAt > now);
  const [first] = notifications;
  if (!first) return 'The reminder time has passed, so no reminder will be sent.';
  const days = notifications.map(({ fireAt }) => formatter.formatDayMonth(toLocalDate(fireAt)));
  const time = formatter.formatTime(toLocalTime(first.fireAt));
  return `You will be reminded at ${time} on ${days.join(' and ')}.`;
}
