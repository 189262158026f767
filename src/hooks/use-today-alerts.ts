import { router } from 'expo-router';

import type { ReminderProblem } from '@/models/reminder-problem';
import { dismissExpiredAction } from '@/services/notification-responses';
import type { BannerProps } from '@/ui/components/banner';

import { useReminderActions } from './use-reminder-actions';
import { useReminderStatus } from './use-reminder-status';
import { useFormatter, useSession } from './use-session';
import { useWrite } from './use-write';

const REMINDERS_OFF_BANNER: BannerProps = {
  icon: 'remindersOff',
  message: 'Reminders are off — enable in system settings',
};

const BANNERS_BY_PROBLEM: Record<ReminderProblem, BannerProps> = {
  permissionUndetermined: REMINDERS_OFF_BANNER,
  permissionDenied: REMINDERS_OFF_BANNER,
  syncFailed: {
    icon: 'error',
    tint: 'error',
    message: 'Some reminders could not be set. Your records are safe. Tap to retry.',
  },
  inexactAlarms: {
    icon: 'alarm',
    message: 'Reminders may come late — allow alarms in system settings',
  },
};

/** Returns banners for the most severe reminder problem and for an action that came too late. */
export function useTodayAlerts(): BannerProps[] {
  const formatter = useFormatter();
  const runWrite = useWrite();
  const expiredActionDate = useSession(({ overview }) => overview?.expiredActionDate ?? null);
  const [problem] = useReminderStatus().problems;
  const { fixProblem } = useReminderActions();

  const alerts: BannerProps[] = [];
  if (problem) alerts.push({ ...BANNERS_BY_PROBLEM[problem], onPress: () => fixProblem(problem) });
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
