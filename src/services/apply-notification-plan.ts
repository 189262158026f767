import { parseNotificationOwner } from '@/models/notification-id';
import type { NotificationPlan, PlannedNotification } from '@/models/notification-plan';
import { MIN_SCHEDULE_LEAD_MS } from '@/platform/notifier';

import type { Services } from './services';

interface ApplyOptions {
  /** False without the permission. Obsolete notifications are cancelled either way. */
  canSchedule: boolean;
  /** The ids that the OS lists, to schedule everything again; null to send only the changes. */
  listedIds: string[] | null;
}

/** Makes `scheduledNotifications` hold exactly the dose and check-up ids that the OS lists. */
function adoptListedIds({ scheduledNotifications }: Services, listedIds: string[]): void {
  const previous = new Map(scheduledNotifications);
  scheduledNotifications.clear();
  for (const id of listedIds.filter(parseNotificationOwner)) {
    scheduledNotifications.set(id, previous.get(id) ?? null);
  }
}

function listObsoleteIds(services: Services, plan: NotificationPlan): string[] {
  const now = services.clock.getTime();
  const plannedIds = new Set(plan.notifications.map(({ id }) => id));
  return [...services.scheduledNotifications]
    .filter(([id, scheduled]) => {
      // The OS can deliver late, so a reminder whose time has come stays while it still applies.
      const isAwaitingDelivery = plan.elapsedIds.has(id) && (scheduled?.fireAt ?? now) <= now;
      return !plannedIds.has(id) && !isAwaitingDelivery;
    })
    .map(([id]) => id);
}

function needsScheduling(
  services: Services,
  notification: PlannedNotification,
  isFull: boolean,
): boolean {
  const scheduled = services.scheduledNotifications.get(notification.id);
  if (scheduled === undefined) return true;
  // Replacing a request that is about to fire could deliver it twice.
  const isAboutToFire = notification.fireAt < services.clock.getTime() + MIN_SCHEDULE_LEAD_MS;
  if (isAboutToFire) return scheduled !== null && scheduled.fireAt !== notification.fireAt;
  return isFull || JSON.stringify(scheduled) !== JSON.stringify(notification);
}

/**
 * Cancels obsolete notifications, then schedules the planned ones, nearest first. A failed call is
 * logged and does not stop the others. Returns true if every call succeeded.
 */
export async function applyNotificationPlan(
  services: Services,
  plan: NotificationPlan,
  { canSchedule, listedIds }: ApplyOptions,
): Promise<boolean> {
  const { clock, logger, notifier, scheduledNotifications } = services;
  let hasSucceeded = true;
  const reportFailure = (operation: string, error: unknown): void => {
    logger.logError(operation, error);
    hasSucceeded = false;
  };

  if (listedIds !== null) adoptListedIds(services, listedIds);

  for (const id of listObsoleteIds(services, plan)) {
    try {
      await notifier.cancel(id);
      scheduledNotifications.delete(id);
    } catch (error) {
      reportFailure('cancelNotification', error);
    }
  }

  for (const notification of canSchedule ? plan.notifications : []) {
    if (!needsScheduling(services, notification, listedIds !== null)) continue;
    const { id, fireAt, payload } = notification;
    try {
      await notifier.schedule(
        id,
        Math.max(fireAt, clock.getTime() + MIN_SCHEDULE_LEAD_MS),
        payload,
      );
      scheduledNotifications.set(id, notification);
    } catch (error) {
      scheduledNotifications.set(id, null);
      reportFailure('scheduleNotification', error);
    }
  }
  return hasSucceeded;
}
