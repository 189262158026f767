import {
  createNextInput,
  isCheckupCompleted,
  type Checkup,
  type CheckupCompletion,
  type CheckupInput,
  type CompletedCheckup,
} from '@/models/checkup';
import type { CheckupEdits } from '@/models/checkup-form';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/models/local-date';
import { UserError } from '@/models/user-error';
import {
  deleteCheckupRow,
  findCheckup,
  insertCheckup,
  listCheckups,
  updateCheckupRow,
} from '@/storage/checkup-repository';
import type { Database } from '@/storage/database';

import { commitWrite } from './changes';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

export interface CheckupLists {
  /** By due date, which puts the overdue ones first. */
  planned: Checkup[];
  /** Latest done date first. */
  completed: CompletedCheckup[];
}

function commitCheckupWrite<Result>(
  services: Services,
  write: (database: Database) => Result,
): Result {
  const result = commitWrite(services, 'checkups', write);
  void syncSchedule(services);
  return result;
}

function getExistingCheckup(services: Services, id: string): Checkup {
  const checkup = loadCheckup(services, id);
  if (checkup === null) throw new UserError('This check-up has been deleted.');
  return checkup;
}

function insertPlannedCheckup(services: Services, input: CheckupInput): string {
  const id = services.crypto.createUuid();
  insertCheckup(services.getDatabase(), { ...input, id, doneDate: null, notificationIds: [] });
  return id;
}

function rejectFutureDoneDate(services: Services, doneDate: LocalDate): void {
  if (doneDate > toLocalDate(services.clock.getTime())) {
    throw new UserError('The done date cannot be in the future.');
  }
}

/** The sync dismisses the notifications of a done check-up, but not of a moved or deleted one. */
async function dismissNotifications(services: Services, checkup: Checkup): Promise<void> {
  try {
    await Promise.all(checkup.notificationIds.map((id) => services.notifier.dismiss(id)));
  } catch (error) {
    services.logger.logError('dismissCheckupNotifications', error);
  }
}

export function loadCheckupLists(services: Services): CheckupLists {
  const checkups = listCheckups(services.getDatabase());
  return {
    planned: checkups.filter((checkup) => !isCheckupCompleted(checkup)),
    completed: checkups
      .filter(isCheckupCompleted)
      .sort((first, second) => countDaysBetween(first.doneDate, second.doneDate)),
  };
}

export function loadCheckup(services: Services, id: string): Checkup | null {
  return findCheckup(services.getDatabase(), id) ?? null;
}

/** Returns the id of the new check-up. */
export function addCheckup(services: Services, input: CheckupInput): string {
  return commitCheckupWrite(services, () => insertPlannedCheckup(services, input));
}

/** A `doneDate` of null reopens a completed check-up. */
export function editCheckup(services: Services, id: string, edits: Partial<CheckupEdits>): void {
  const checkup = getExistingCheckup(services, id);
  if (edits.doneDate) rejectFutureDoneDate(services, edits.doneDate);
  commitCheckupWrite(services, (database) => updateCheckupRow(database, id, edits));
  const isRescheduled = edits.dueDate !== undefined && edits.dueDate !== checkup.dueDate;
  if (isRescheduled) void dismissNotifications(services, checkup);
}

/**
 * Stores `edits`, the done date and the next occurrence in one transaction. Returns the id of the
 * next occurrence, or null if none was created.
 */
export function completeCheckup(
  services: Services,
  id: string,
  { doneDate, shouldCreateNext }: CheckupCompletion,
  edits: Partial<CheckupInput> = {},
): string | null {
  const checkup = getExistingCheckup(services, id);
  if (isCheckupCompleted(checkup)) throw new UserError('This check-up is already marked done.');
  rejectFutureDoneDate(services, doneDate);
  const nextInput = shouldCreateNext ? createNextInput({ ...checkup, ...edits }, doneDate) : null;
  return commitCheckupWrite(services, (database) => {
    updateCheckupRow(database, id, { ...edits, doneDate });
    return nextInput && insertPlannedCheckup(services, nextInput);
  });
}

/** Reverts `completeCheckup`, whose result is `nextId`. */
export function undoCompletion(services: Services, id: string, nextId: string | null): void {
  commitCheckupWrite(services, (database) => {
    updateCheckupRow(database, id, { doneDate: null });
    if (nextId !== null) deleteCheckupRow(database, nextId);
  });
}

export function deleteCheckup(services: Services, id: string): void {
  const checkup = getExistingCheckup(services, id);
  commitCheckupWrite(services, (database) => deleteCheckupRow(database, id));
  void dismissNotifications(services, checkup);
}
