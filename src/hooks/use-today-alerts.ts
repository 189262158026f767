import { router } from 'expo-router';
import { useStore } from 'zustand';

import type { LocalDate } from '@/models/local-date';
import { useServices } from '@/providers/services-context';
import { dismissExpiredAction } from '@/services/notification-responses';
import { enableReminders } from '@/services/reminder-permission';
import type { Services } from '@/services/services';
import { syncSchedule } from '@/services/sync-schedule';
import type { BannerProps } from '@/ui/components/banner';

import { useFormatter } from './use-session';
import { useWrite } from './use-write';

const SETTINGS_FAILURE_MESSAGE = 'The system settings could not be opened from here.';

/** Returns a banner for each reason that a reminder or a mark may have been lost. */
export function useTodayAlerts(expiredActionDate: LocalDate | null): BannerProps[] {
  const services = useServices();
  const formatter = useFormatter();
  const runWrite = useWrite();
  const notifierStatus = useStore(services.reminderStore, (state) => state.notifierStatus);
  const hasSyncFailed = useStore(services.reminderStore, (state) => state.hasSyncFailed);
  const openSettings = (open: (services: Services) => Promise<void>) => (): void =>
    void runWrite(open, SETTINGS_FAILURE_MESSAGE);

  const alerts: BannerProps[] = [];
  if (notifierStatus && notifierStatus.permission !== 'granted') {
    alerts.push({
      icon: 'remindersOff',
      message: 'Reminders are off — enable in system settings',
      onPress: openSettings(enableReminders),
    });
  } else if (notifierStatus && !notifierStatus.canScheduleExactly) {
    alerts.push({
      icon: 'alarm',
      message: 'Reminders may come late — allow alarms in system settings',
      onPress: openSettings(({ device }) => device.openSettings('alarms')),
    });
  }
  if (hasSyncFailed) {
    alerts.push({
      icon: 'error',
      tint: 'error',
      message: 'Some reminders could not be set. Your records are safe. Tap to retry.',
      onPress: () => void syncSchedule(services, 'full'),
    });
  }
  if (expiredActionDate !== null) {
    alerts.push({
      icon: 'calendar',
      tint: 'info',
      message: `That reminder was for ${formatter.formatWeekdayDate(expiredActionDate)}, so nothing was recorded. Open that day.`,
      onPress: () => {
        router.push(`/day/${expiredActionDate}`);
        void runWrite(dismissExpiredAction);
      },
    });
  }
  return alerts;
}
