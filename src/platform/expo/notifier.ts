import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import type { Notifier, NotifierStatus } from '../notifier';
import { createNotificationRequest } from './notification-request';
import { subscribeToResponses } from './notification-responses';
import { createCategoryAndChannels, getChannelId } from './notification-setup';

async function readStatus(sound: boolean): Promise<NotifierStatus> {
  const { status: permission } = await getPermissionsAsync();
  if (Platform.OS === 'ios') return { permission, canScheduleExactly: true };
  const channel = await getNotificationChannelAsync(getChannelId(sound));
  return {
    permission: channel?.importance === AndroidImportance.NONE ? 'denied' : permission,
    canScheduleExactly: await canScheduleExactAlarms(),
  };
}

export function createNotifier(): Notifier {
  // Without a handler, a reminder that fires in the foreground is discarded. `shouldPlaySound`
  // only permits the request's own sound, and on Android false would also suppress the banner.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isSetUp = false;
  async function ensureSetup(): Promise<void> {
    if (isSetUp) return;
    await createCategoryAndChannels();
    isSetUp = true;
  }

  return {
    async schedule(id, fireAt, payload) {
      await ensureSetup();
      await scheduleNotificationAsync(createNotificationRequest(id, fireAt, payload));
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: cancelAllScheduledNotificationsAsync,
    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    dismiss: dismissNotificationAsync,
    dismissAll: dismissAllNotificationsAsync,
    getStatus: readStatus,
    async requestPermission() {
      await ensureSetup();
      const { status } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status;
    },
    onAction: subscribeToResponses,
  };
}
