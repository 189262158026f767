import { addMonthsToDate, countDaysBetween, type LocalDate } from './local-date';

export const MAX_LEAD_DAYS = 30;
export const MAX_REPEAT_MONTHS = 24;

/** The fields that the check-up editor sets. */
export interface CheckupInput {
  title: string;
  dueDate: LocalDate;
  items: string[];
  /** From 0 to 30. */
  leadDays: number;
  /** From 1 to 24. Null when the check-up does not repeat. */
  repeatMonths: number | null;
}

export interface Checkup extends CheckupInput {
  id: string;
  /** Null while the check-up is planned or overdue. */
  doneDate: LocalDate | null;
  /** The notifications handed to the OS for this check-up, whether pending or delivered. */
  notificationIds: string[];
}

export interface CompletedCheckup extends Checkup {
  doneDate: LocalDate;
}

/** The choices of the Mark done sheet. */
export interface CheckupCompletion {
  doneDate: LocalDate;
  shouldCreateNext: boolean;
}

/** `dueSoon` covers the lead days and the due date. */
export type CheckupState = 'planned' | 'dueSoon' | 'overdue' | 'done';

export function getCheckupState(checkup: Checkup, today: LocalDate): CheckupState {
  if (checkup.doneDate !== null) return 'done';
  const remainingDayCount = countDaysBetween(today, checkup.dueDate);
  if (remainingDayCount < 0) return 'overdue';
  return remainingDayCount <= checkup.leadDays ? 'dueSoon' : 'planned';
}

export function isCheckupCompleted(checkup: Checkup): checkup is CompletedCheckup {
  return checkup.doneDate !== null;
}

export function needsAttention(checkup: Checkup, today: LocalDate): boolean {
  const state = getCheckupState(checkup, today);
  return state === 'overdue' || state === 'dueSoon';
}

/** Returns the next occurrence, counted from `doneDate`, or null if `checkup` does not repeat. */
export function createNextInput(checkup: CheckupInput, doneDate: LocalDate): CheckupInput | null {
  const { title, items, leadDays, repeatMonths } = checkup;
  if (repeatMonths === null) return null;
  return { title, items, leadDays, repeatMonths, dueDate: addMonthsToDate(doneDate, repeatMonths) };
}

/**
 * Returns a later occurrence of `checkup` among `plannedCheckups`. One exists when a check-up was
 * marked done with "Create next" and then reopened. Occurrences store no link to each other.
 */
export function findLaterOccurrence(
  checkup: Checkup,
  plannedCheckups: Checkup[],
): Checkup | undefined {
  return plannedCheckups.find(
    (other) =>
      other.id !== checkup.id &&
      other.dueDate > checkup.dueDate &&
      other.title === checkup.title &&
      other.repeatMonths === checkup.repeatMonths &&
      other.items.join() === checkup.items.join(),
  );
}
