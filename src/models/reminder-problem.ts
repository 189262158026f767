import type { NotifierStatus } from '@/platform/notifier';

export type ReminderProblem =
  'permissionUndetermined' | 'permissionDenied' | 'syncFailed' | 'inexactAlarms';

/** Returns what keeps reminders from arriving on time, most severe first. */
export function getReminderProblems(
  status: NotifierStatus | null,
  hasSyncFailed: boolean,
): ReminderProblem[] {
  const problems: ReminderProblem[] = [];
  if (status?.permission === 'undetermined') problems.push('permissionUndetermined');
  if (status?.permission === 'denied') problems.push('permissionDenied');
  if (hasSyncFailed) problems.push('syncFailed');
  if (status?.canScheduleExactly === false) problems.push('inexactAlarms');
  return problems;
}
