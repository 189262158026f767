import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  registerTaskAsync,
  type NotificationResponse as ExpoResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationResponse } from '../notifier';
import { keyValueStore } from './key-value-store';
import { logger } from './logger';
import { isTimeZoneStale, reloadInCurrentTimeZone } from './time-zone';

type ResponseHandler = (response: NotificationResponse) => Promise<void>;

/** Android persists the registration under this name across app updates. */
const TASK_NAME = 'notification-response';
const DEFERRED_RESPONSE_KEY = 'deferredNotificationResponse';

function toResponse({ actionIdentifier, notification }: ExpoResponse): NotificationResponse {
  const isButton = actionIdentifier === 'taken' || actionIdentifier === 'snooze';
  return {
    notificationId: notification.request.identifier,
    action: isButton ? actionIdentifier : 'open',
    // iOS reports seconds and Android milliseconds.
    deliveredAt: Platform.OS === 'ios' ? Math.round(notification.date * 1000) : notification.date,
  };
}

async function deliverOnAndroid(
  response: NotificationResponse,
  handler: ResponseHandler,
): Promise<void> {
  await handler(response);
  // Android leaves the notification in the tray after a button. It stays there if `handler` rejects.
  if (response.action !== 'open') await dismissNotificationAsync(response.notificationId);
}

/**
 * iOS moves reminders to a new time zone while the app is suspended. A runtime in the old zone
 * would record a punctual dose as late, so the response is stored for the runtime that replaces it.
 */
async function deliverOnIos(
  response: NotificationResponse,
  handler: ResponseHandler,
): Promise<void> {
  if (!isTimeZoneStale()) return handler(response);
  await keyValueStore.setItem(DEFERRED_RESPONSE_KEY, JSON.stringify(response));
  await reloadInCurrentTimeZone();
}

async function deliverDeferredResponse(handler: ResponseHandler): Promise<void> {
  const storedJson = await keyValueStore.getItem(DEFERRED_RESPONSE_KEY);
  if (storedJson === null) return;
  await handler(JSON.parse(storedJson) as NotificationResponse);
  await keyValueStore.removeItem(DEFERRED_RESPONSE_KEY);
}

/**
 * Passes responses to `handler` in the foreground, in the background and after termination. Call
 * it while the entry module is evaluated: Android's headless runtime renders no component.
 */
export function subscribeToResponses(handler: ResponseHandler): void {
  const logFailure = (error: unknown): void => logger.logError('subscribeToResponses', error);
  const deliver = Platform.OS === 'ios' ? deliverOnIos : deliverOnAndroid;
  const receiveResponse = (response: ExpoResponse): Promise<void> =>
    deliver(toResponse(response), handler).catch(logFailure);

  if (Platform.OS === 'android') {
    defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
      if ('actionIdentifier' in data) await receiveResponse(data);
    });
    registerTaskAsync(TASK_NAME).catch(logFailure);
  } else {
    deliverDeferredResponse(handler).catch(logFailure);
  }

  addNotificationResponseReceivedListener((response) => void receiveResponse(response));
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    clearLastNotificationResponse();
    void receiveResponse(launchResponse);
  }
}
