import type { Dose } from '@/models/dose';
import { canStillBeTaken, createTakenOutcome } from '@/models/dose-state';
import { MINUTE_MS } from '@/models/local-date';
import { parseNotificationOwner, type NotificationOwner } from '@/models/notification-id';
import { MIN_SCHEDULE_LEAD_MS, type NotificationResponse } from '@/platform/notifier';
import {
  deleteMetadata,
  isResponseHandled,
  recordHandledResponse,
  setMetadata,
} from '@/storage/bookkeeping-repository';
import { findDose, updateDose } from '@/storage/dose-repository';

import { commitWrite } from './changes';
import { markDose } from './doses';
import { getScheduleTime } from './schedule-time';
import type { OpenTarget, Services } from './services';
import { syncSchedule } from './sync-schedule';

const SNOOZE_MS = 10 * MINUTE_MS;
const ACTION_FAILURE_ID = 'action-failure';

function applyDoseAction(services: Services, dose: Dose, action: 'taken' | 'snooze'): void {
  if (dose.recordedAt !== null) return;
  const time = getScheduleTime(services);
  if (!canStillBeTaken(dose, time)) {
    commitWrite(services, 'schedule', (database) =>
      setMetadata(database, 'expiredActionDate', dose.doseDate),
    );
  } else if (action === 'taken' && dose.doseDate > time.today) {
    // A flight west has made the delivered dose's day a future one, which `markDose` refuses.
    // Left unrecorded, the dose would be reminded of a second time.
    commitWrite(services, 'schedule', (database) =>
      updateDose(database, dose.id, createTakenOutcome(dose, time.now, time.now)),
    );
  } else if (action === 'taken') {
    markDose(services, dose.id);
  } else {
    commitWrite(services, 'schedule', (database) =>
      updateDose(database, dose.id, { snoozedUntil: time.now + SNOOZE_MS }),
    );
  }
}

function applyResponse(
  services: Services,
  owner: NotificationOwner,
  action: NotificationResponse['action'],
): void {
  const requestOpen = (target: OpenTarget): void => services.openRequestStore.setState({ target });
  if (owner.type === 'checkup') {
    requestOpen({ type: 'checkup', id: owner.id });
    return;
  }
  if (owner.type === 'medicine') {
    requestOpen({ type: 'day', date: getScheduleTime(services).today });
    return;
  }
  const dose = findDose(services.getDatabase(), owner.id);
  if (!dose) return;
  if (action === 'open') requestOpen({ type: 'day', date: dose.doseDate });
  else applyDoseAction(services, dose, action);
}

/** Tells the user that an action was lost: the app may not be on screen to show an error. */
async function notifyActionFailure(services: Services): Promise<void> {
  await services.notifier.schedule(
    ACTION_FAILURE_ID,
    services.clock.getTime() + MIN_SCHEDULE_LEAD_MS,
    {
      title: 'That was not saved',
      body: 'Open Jadewell to mark your dose.',
      category: 'plain',
      sound: services.settingsStore.getState().reminderSound,
      timing: 'instant',
    },
  );
}

/** Applies a response once, then refills the notifications. It needs no mounted UI. */
export async function handleNotificationResponse(
  services: Services,
  { notificationId, action, deliveredAt }: NotificationResponse,
): Promise<void> {
  const owner = parseNotificationOwner(notificationId);
  if (owner === null) return;
  const responseKey = `${notificationId}|${action}|${deliveredAt}`;
  try {
    await services.initialize();
    const database = services.getDatabase();
    if (!isResponseHandled(database, responseKey)) {
      applyResponse(services, owner, action);
      recordHandledResponse(database, responseKey, services.clock.getTime());
    }
  } catch (error) {
    services.logger.logError('handleNotificationResponse', error);
    if (action !== 'open') await notifyActionFailure(services);
    return;
  }
  await syncSchedule(services);
}

/** Clears Today's offer to open the day of an action that arrived too late. */
export function dismissExpiredAction(services: Services): void {
  commitWrite(services, 'schedule', (database) => deleteMetadata(database, 'expiredActionDate'));
}
