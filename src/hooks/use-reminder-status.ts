import { useStore } from 'zustand';

import { getReminderProblems, type ReminderProblem } from '@/models/reminder-problem';
import { useServices } from '@/providers/services-context';

interface ReminderStatus {
  /** Most severe first. */
  problems: ReminderProblem[];
  /** False until the first sync has succeeded or failed. */
  isKnown: boolean;
  /** True if the OS permits notifications. */
  isPermitted: boolean;
  coveredUntil: number | null;
}

export function useReminderStatus(): ReminderStatus {
  const { notifierStatus, hasSyncFailed, coveredUntil } = useStore(useServices().reminderStore);
  return {
    problems: getReminderProblems(notifierStatus, hasSyncFailed),
    isKnown: notifierStatus !== null || hasSyncFailed,
    isPermitted: notifierStatus?.permission === 'granted',
    coveredUntil,
  };
}
