import type { Checkup } from './checkup';
import type { Dose } from './dose';
import { getScheduledTime } from './dose-state';
import type { Formatter } from './formatter';
import type { LocalTime } from './local-date';
import { formatDoseAmount } from './medicine';

export interface NotificationText {
  title: string;
  body: string;
}

export interface TextOptions {
  formatter: Formatter;
  /** Unless true, no text names a medicine or a check-up: it shows on the lock screen. */
  namesInReminders: boolean;
}

export const REFILL_NOTICE = 'Open Jadewell to keep reminders coming';

/** `simultaneousDoses` are all doses at the time of `dose`, itself included. */
export function createDoseText(
  dose: Dose,
  kind: 'due' | 'followUp' | 'snooze',
  simultaneousDoses: Dose[],
  { formatter, namesInReminders }: TextOptions,
): NotificationText {
  const time = formatter.formatTime(getScheduledTime(dose));
  const details = [formatDoseAmount(dose, formatter)];
  if (namesInReminders) details.unshift(dose.medicineName);
  if (simultaneousDoses.length > 1) {
    details.push(`${simultaneousDoses.indexOf(dose) + 1} of ${simultaneousDoses.length}`);
  }
  return {
    title: kind === 'due' ? `Time for your ${time} dose` : `Your ${time} dose is not marked yet`,
    body: details.join(' · '),
  };
}

/** For the first dose of a medicine that starts after the generated days. */
export function createStartText(time: LocalTime, { formatter }: TextOptions): NotificationText {
  return { title: `Time for your first ${formatter.formatTime(time)} dose`, body: REFILL_NOTICE };
}

export function createCheckupText(
  checkup: Checkup,
  kind: 'lead' | 'due',
  { formatter, namesInReminders }: TextOptions,
): NotificationText {
  const distance =
    kind === 'due' ? 'today' : `in ${formatter.formatCount(checkup.leadDays, 'day')}`;
  const date = formatter.formatWeekdayDate(checkup.dueDate);
  return {
    title: `Check-up due ${distance}`,
    body: namesInReminders ? `${checkup.title} · ${date}` : date,
  };
}
