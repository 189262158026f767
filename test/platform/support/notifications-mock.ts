const { AndroidImportance, SchedulableTriggerInputTypes } =
  jest.requireActual('expo-notifications');

const createAsyncMock = (result?: unknown): jest.Mock => jest.fn(async () => result);

/** Replaces expo-notifications in `jest.mock`. The enums are the library's own. */
export const notificationsMock = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: createAsyncMock(),
  cancelScheduledNotificationAsync: createAsyncMock(),
  dismissAllNotificationsAsync: createAsyncMock(),
  dismissNotificationAsync: createAsyncMock(),
  getAllScheduledNotificationsAsync: createAsyncMock([]),
  getNotificationChannelAsync: createAsyncMock(),
  getPermissionsAsync: createAsyncMock({ status: 'granted' }),
  registerTaskAsync: createAsyncMock(),
  requestPermissionsAsync: createAsyncMock({ status: 'granted' }),
  scheduleNotificationAsync: createAsyncMock(),
  setNotificationCategoryAsync: createAsyncMock(),
  setNotificationChannelAsync: createAsyncMock(),
};
