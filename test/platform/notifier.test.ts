import './support/mock-notification-modules';

import { AndroidImportance } from 'expo-notifications';
import { canScheduleExactAlarms } from 'react-native-permissions';

import { createNotifier } from '@/platform/expo/notifier';
import type { NotificationPayload } from '@/platform/notifier';

import { notificationsMock as expo } from './support/notifications-mock';
import { setPlatform } from './support/phone-state';

const FIRE_AT = new Date(2027, 0, 21, 8, 30, 5).getTime();

async function scheduleRequest(overrides: Partial<NotificationPayload> = {}) {
  await createNotifier().schedule('dose:1:due', FIRE_AT, {
    title: 'Title',
    body: 'Body',
    category: 'dose',
    sound: true,
    timing: 'wallClock',
    ...overrides,
  });
  return expo.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => setPlatform(os));

  test('a dose request has its id, its text and the dose category', async () => {
    expect(await scheduleRequest()).toMatchObject({
      identifier: 'dose:1:due',
      content: { title: 'Title', body: 'Body', categoryIdentifier: 'dose' },
    });
  });

  test('a plain request has no category', async () => {
    const { content } = await scheduleRequest({ category: 'plain' });
    expect(content).not.toHaveProperty('categoryIdentifier');
  });

  test('neither dose action opens the app', async () => {
    await scheduleRequest();
    const options = { opensAppToForeground: false };
    expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
    ]);
  });

  test('a failed set-up is retried by the next call', async () => {
    const notifier = createNotifier();
    expo.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Injected failure.'));
    await expect(notifier.requestPermission()).rejects.toThrow('Injected failure.');

    await notifier.requestPermission();

    expect(expo.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  test('a reminder that fires in the foreground is shown', async () => {
    createNotifier();
    const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test('the scheduled ids are those that the OS lists', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'dose:1:due' }]);
    expect(await createNotifier().listScheduledIds()).toEqual(['dose:1:due']);
  });

  test.each(['granted', 'undetermined', 'denied'])('the status reports %s', async (status) => {
    expo.getPermissionsAsync.mockResolvedValueOnce({ status });
    expect(await createNotifier().getStatus(true)).toMatchObject({ permission: status });
  });

  test('a refused prompt is denied', async () => {
    expo.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
    expect(await createNotifier().requestPermission()).toBe('denied');
  });
});

describe('only on ios', () => {
  beforeEach(() => setPlatform('ios'));

  test('a wall-clock request has a calendar trigger without a zone', async () => {
    const { trigger } = await scheduleRequest({ timing: 'wallClock' });
    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 21,
      hour: 8,
      minute: 30,
      second: 5,
    });
  });

  test('an instant request has a date trigger', async () => {
    const { trigger } = await scheduleRequest({ timing: 'instant' });
    expect(trigger).toEqual({ type: 'date', date: FIRE_AT });
  });

  test('a request without sound is still time-sensitive', async () => {
    const { content } = await scheduleRequest({ sound: false });
    expect(content).toMatchObject({ sound: false, interruptionLevel: 'timeSensitive' });
  });

  test('the status skips the exact alarm check, which iOS rejects', async () => {
    expect(await createNotifier().getStatus(true)).toMatchObject({ canScheduleExactly: true });
    expect(canScheduleExactAlarms).not.toHaveBeenCalled();
  });
});

describe('only on android', () => {
  beforeEach(() => setPlatform('android'));

  test.each([
    [true, 'reminders-sound'],
    [false, 'reminders-vibration'],
  ])('a request with sound %s has a date trigger on the channel %s', async (sound, channelId) => {
    const { trigger } = await scheduleRequest({ sound });
    expect(trigger).toEqual({ type: 'date', date: FIRE_AT, channelId });
  });

  test('a request without sound leaves the sound to its channel', async () => {
    const { content } = await scheduleRequest({ sound: false });
    expect(content).not.toHaveProperty('sound');
  });

  test('both channels have high importance and vibrate', async () => {
    await scheduleRequest();
    const options = {
      name: expect.any(String),
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    };
    expect(expo.setNotificationChannelAsync.mock.calls).toEqual([
      ['reminders-sound', options],
      ['reminders-vibration', { ...options, sound: null }],
    ]);
  });

  test('the channels exist before the permission prompt', async () => {
    await createNotifier().requestPermission();
    const [promptOrder] = expo.requestPermissionsAsync.mock.invocationCallOrder;
    expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
      Number(promptOrder),
    );
  });

  test('a blocked channel counts as a denied permission', async () => {
    expo.getNotificationChannelAsync.mockResolvedValueOnce({ importance: AndroidImportance.NONE });
    expect(await createNotifier().getStatus(false)).toMatchObject({ permission: 'denied' });
    expect(expo.getNotificationChannelAsync).toHaveBeenCalledWith('reminders-vibration');
  });

  test('the status reports inexact alarms', async () => {
    jest.mocked(canScheduleExactAlarms).mockResolvedValueOnce(false);
    expect(await createNotifier().getStatus(true)).toMatchObject({ canScheduleExactly: false });
  });
});
