import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const DOSE_CATEGORY_ID = 'dose';

const CHANNEL_OPTIONS = { importance: AndroidImportance.HIGH, enableVibrate: true };

/** An app cannot change the sound of an existing Android channel, so each setting has its own. */
export function getChannelId(sound: boolean): string {
  return sound ? 'reminders-sound' : 'reminders-vibration';
}

/** Creates the dose actions and the Android channels. It keeps the user's channel settings. */
export async function createCategoryAndChannels(): Promise<void> {
  await setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: false } },
    {
      identifier: 'snooze',
      buttonTitle: 'Snooze 10 min',
      options: { opensAppToForeground: false },
    },
  ]);
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(getChannelId(true), { ...CHANNEL_OPTIONS, name: 'Reminders' });
  await setNotificationChannelAsync(getChannelId(false), {
    ...CHANNEL_OPTIONS,
    name: 'Reminders without sound',
    sound: null,
  });
}
