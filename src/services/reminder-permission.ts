import type { Services } from './services';
import { updateSettings } from './settings';
import { syncSchedule } from './sync-schedule';

async function requestReminderPermission(services: Services): Promise<void> {
  try {
    await services.notifier.requestPermission();
  } catch (error) {
    services.logger.logError('requestPermission', error);
  }
  await syncSchedule(services, 'full');
}

/** Completes the first launch: stores the acceptance, then asks for the notification permission. */
export async function acceptDisclaimer(services: Services): Promise<void> {
  await updateSettings(services, { disclaimerAccepted: true });
  await requestReminderPermission(services);
}

/** Shows the system prompt if it has never been answered, and the system settings otherwise. */
export async function enableReminders(services: Services): Promise<void> {
  const permission = services.reminderStore.getState().notifierStatus?.permission;
  if (permission === 'undetermined') await requestReminderPermission(services);
  else await services.device.openSettings('notifications');
}
