import type { ReminderProblem } from '@/models/reminder-problem';
import { UserError } from '@/models/user-error';
import { useShowToast } from '@/providers/toast-provider';
import { enableReminders } from '@/services/reminder-permission';
import type { Services } from '@/services/services';
import { syncSchedule } from '@/services/sync-schedule';
import { sendTestReminder, TEST_REMINDER_DELAY_MS } from '@/services/test-reminder';

import { useWrite } from './use-write';

async function retrySync(services: Services): Promise<void> {
  await syncSchedule(services, 'full');
  if (services.reminderStore.getState().hasSyncFailed) {
    throw new UserError('That did not work. Restart Jadewell and try again.');
  }
}

const FIXES_BY_PROBLEM: Record<ReminderProblem, (services: Services) => Promise<void>> = {
  permissionUndetermined: enableReminders,
  permissionDenied: enableReminders,
  syncFailed: retrySync,
  inexactAlarms: ({ device }) => device.openSettings('alarms'),
};

interface ReminderActions {
  fixProblem: (problem: ReminderProblem) => void;
  sendTest: () => void;
}

export function useReminderActions(): ReminderActions {
  const runWrite = useWrite();
  const showToast = useShowToast();

  async function sendAndConfirmTest(services: Services): Promise<void> {
    await sendTestReminder(services);
    showToast({ message: `Arriving in ${TEST_REMINDER_DELAY_MS / 1000} seconds` });
  }

  return {
    fixProblem: (problem) =>
      void runWrite(FIXES_BY_PROBLEM[problem], 'The system settings could not be opened.'),
    sendTest: () =>
      void runWrite(sendAndConfirmTest, 'The test reminder could not be scheduled. Try again.'),
  };
}
