import { MIN_SCHEDULE_LEAD_MS } from '@/platform/notifier';

import type { Services } from './services';

/** The id names no owner, so a sync leaves the request alone. */
const TEST_REMINDER_ID = 'test-reminder';

/** Long enough to lock the phone first. */
export const TEST_REMINDER_DELAY_MS = 2 * MIN_SCHEDULE_LEAD_MS;

/** Schedules a notification with the current sound setting. It replaces a pending one. */
export async function sendTestReminder(services: Services): Promise<void> {
  const fireAt = services.clock.getTime() + TEST_REMINDER_DELAY_MS;
  await services.notifier.schedule(TEST_REMINDER_ID, fireAt, {
    title: 'Test reminder',
    body: 'Reminders from Jadewell reach this phone.',
    category: 'plain',
    sound: services.settingsStore.getState().reminderSound,
    timing: 'instant',
  });
}
