import {
  SchedulableTriggerInputTypes,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPayload } from '../notifier';
import { DOSE_CATEGORY_ID, getChannelId } from './notification-setup';

/** iOS turns a DATE trigger into an interval. A CALENDAR trigger with no zone follows the phone's. */
function createIosTrigger(
  fireAt: number,
  timing: NotificationPayload['timing'],
): NotificationTriggerInput {
  if (timing === 'instant') return { type: SchedulableTriggerInputTypes.DATE, date: fireAt };
  const date = new Date(fireAt);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

export function createNotificationRequest(
  identifier: string,
  fireAt: number,
  { title, body, category, sound, timing }: NotificationPayload,
): NotificationRequestInput {
  const content = {
    title,
    body,
    ...(category === 'dose' && { categoryIdentifier: DOSE_CATEGORY_ID }),
  };
  if (Platform.OS === 'ios') {
    return {
      identifier,
      content: { ...content, sound, interruptionLevel: 'timeSensitive' },
      trigger: createIosTrigger(fireAt, timing),
    };
  }
  // The channel selects the sound: `sound: false` would also suppress the vibration and the banner.
  // Android has no one-off wall-clock trigger, so the next sync moves the alarm after a zone change.
  return {
    identifier,
    content,
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: getChannelId(sound),
    },
  };
}
