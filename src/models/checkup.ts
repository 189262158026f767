import type { LocalDate } from './local-date';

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
