import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { Device } from '../device';
import { readLocaleSettings } from './locale-settings';
import { logger } from './logger';
import { isTimeZoneStale, reloadInCurrentTimeZone } from './time-zone';

export function createDevice(): Device {
  const foregroundListeners = new Set<() => void>();
  let localeSettings = readLocaleSettings();

  function notifyForeground(): void {
    localeSettings = readLocaleSettings();
    for (const listener of foregroundListeners) listener();
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    if (!isTimeZoneStale()) return notifyForeground();
    // The listeners would close days and schedule reminders in the old zone. The new runtime syncs
    // at launch instead. If there is no new runtime, old-zone reminders are better than none.
    reloadInCurrentTimeZone().catch((error: unknown) => {
      logger.logError('reloadInCurrentTimeZone', error);
      notifyForeground();
    });
  });

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocaleSettings: () => localeSettings,
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    openSettings,
    // React Native mounts an update when the task that made it ends.
    runAfterPaint: (callback) => void setTimeout(callback, 0),
    playHaptic() {
      notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
        logger.logError('playHaptic', error),
      );
    },
    hideSplashScreen: hide,
  };
}
