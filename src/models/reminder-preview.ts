import type { Checkup } from './checkup';
import type { Dose } from './dose';
import { PENDING_OUTCOME } from './dose-state';
import { addDaysToDate, toInstant, type LocalDate } from './local-date';
import type { Medicine } from './medicine';
import {
  createCheckupText,
  createDoseText,
  type NotificationText,
  type TextOptions,
} from './notification-text';

const EXAMPLE_MEDICINE = { name: 'Medicine name', doseAmount: 1, doseUnit: 'tablet' } as const;
const EXAMPLE_TIME = '08:00';
const EXAMPLE_LEAD_DAYS = 7;

/** Returns the text of a reminder for `medicine`, or for an example if there is none. */
export function createDosePreview(
  medicine: Medicine | undefined,
  today: LocalDate,
  options: TextOptions,
): NotificationText {
  const { name, doseAmount, doseUnit } = medicine ?? EXAMPLE_MEDICINE;
  const plannedTime = medicine?.times[0] ?? EXAMPLE_TIME;
  const dose: Dose = {
    ...PENDING_OUTCOME,
    id: 'preview',
    medicineId: 'preview',
    medicineName: name,
    doseAmount,
    doseUnit,
    plannedDate: today,
    plannedTime,
    doseDate: today,
    scheduledAt: toInstant(today, plannedTime),
    snoozedUntil: null,
    notificationIds: [],
  };
  return createDoseText(dose, 'due', [dose], options);
}

/** Returns the text of the first reminder for `checkup`, or for an example if there is none. */
export function createCheckupPreview(
  checkup: Checkup | undefined,
  today: LocalDate,
  options: TextOptions,
): NotificationText {
  const subject = checkup ?? {
    id: 'preview',
    title: 'Check-up title',
    dueDate: addDaysToDate(today, EXAMPLE_LEAD_DAYS),
    items: [],
    leadDays: EXAMPLE_LEAD_DAYS,
    repeatMonths: null,
    doneDate: null,
    notificationIds: [],
  };
  return createCheckupText(subject, subject.leadDays > 0 ? 'lead' : 'due', options);
}
