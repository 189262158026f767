import { getDayProgress, type DayCounts, type DayStatus } from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import type { LocalDate } from '@/models/local-date';

const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  met: 'All taken',
  partial: 'Some taken',
  missed: 'None taken',
  inProgress: 'In progress',
  future: 'Planned',
  none: 'No doses',
};

/** The spoken label of a day cell: `Wednesday 9 December, Some taken, 2 of 3`. */
export function describeDay(
  date: LocalDate,
  status: DayStatus,
  counts: DayCounts | undefined,
  formatter: Formatter,
): string {
  const { taken, total } = getDayProgress(counts);
  const parts = [formatter.formatWeekdayDate(date), DAY_STATUS_LABELS[status]];
  if (status === 'partial' || status === 'inProgress') parts.push(`${taken} of ${total}`);
  return parts.join(', ');
}
