import './support/mock-notification-modules';

import { reloadAppAsync } from 'expo';
import { defineTask } from 'expo-task-manager';

import { keyValueStore } from '@/platform/expo/key-value-store';
import { logger } from '@/platform/expo/logger';
import { subscribeToResponses } from '@/platform/expo/notification-responses';
import { createNotifier } from '@/platform/expo/notifier';
import { createServices } from '@/services/create-services';

import { createPlan, getDose } from '../support/schedule-driver';
import { setClock } from '../support/test-services';
import { setPhoneSettings } from './support/localization-mock';
import { notificationsMock as expo } from './support/notifications-mock';
import { flushPromises, setPlatform } from './support/phone-state';

const NOTIFICATION_ID = 'dose:1:due';
const TAP_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const handler = jest.fn(async () => undefined);

function buildResponse(
  actionIdentifier: string,
  { date = 1_800_000_000, identifier = NOTIFICATION_ID } = {},
) {
  return { actionIdentifier, notification: { date, request: { identifier } } };
}

async function emitResponse(response: object): Promise<void> {
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  await flushPromises();
}

async function runTask(data: object): Promise<void> {
  await (defineTask as jest.Mock).mock.lastCall[1]({ data });
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPhoneSettings();
  await keyValueStore.clear();
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => setPlatform(os));

  test.each([
    ['taken', 'taken'],
    ['snooze', 'snooze'],
    [TAP_ACTION, 'open'],
  ])('the action identifier %s reaches the handler as %s', async (actionIdentifier, action) => {
    subscribeToResponses(handler);
    await emitResponse(buildResponse(actionIdentifier));
    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({ notificationId: NOTIFICATION_ID, action }),
    );
  });

  test('the delivery time is in milliseconds', async () => {
    subscribeToResponses(handler);
    await emitResponse(
      buildResponse('taken', { date: os === 'ios' ? 1_800_000_000.25 : 1_800_000_000_250 }),
    );
    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({ deliveredAt: 1_800_000_000_250 }),
    );
  });

  test('the response that launched the app is handled and cleared', async () => {
    expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse('taken'));
    subscribeToResponses(handler);
    await flushPromises();
    expect(handler).toHaveBeenCalledTimes(1);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('only on android', () => {
  beforeEach(() => setPlatform('android'));

  test('the task is defined synchronously and registered under the same name', () => {
    subscribeToResponses(handler);
    expect(defineTask).toHaveBeenCalledWith('notification-response', expect.any(Function));
    expect(expo.registerTaskAsync).toHaveBeenCalledWith('notification-response');
  });

  test('a button dismisses its notification', async () => {
    subscribeToResponses(handler);
    await runTask(buildResponse('snooze'));
    expect(expo.dismissNotificationAsync).toHaveBeenCalledWith(NOTIFICATION_ID);
  });

  test('a notification whose handler rejects stays in the tray', async () => {
    const logError = jest.spyOn(logger, 'logError').mockImplementationOnce(() => undefined);
    subscribeToResponses(handler.mockRejectedValueOnce(new Error('Injected failure.')));
    await runTask(buildResponse('taken'));
    expect(expo.dismissNotificationAsync).not.toHaveBeenCalled();
    expect(logError).toHaveBeenCalledTimes(1);
  });

  test('the task of a terminated app marks the dose and cancels its follow-up before it ends', async () => {
    const { services: previousProcess } = await createPlan('2027-01-21 07:00', {
      followUpMinutes: 15,
    });
    await setClock(previousProcess, '2027-01-21 08:05');
    const doseId = getDose(previousProcess, '2027-01-21 08:00').id;
    const followUpId = `dose:${doseId}:followUp`;
    expo.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: followUpId }]);
    createServices({ ...previousProcess, notifier: createNotifier() });

    await runTask(buildResponse('taken', { identifier: `dose:${doseId}:due` }));

    expect(getDose(previousProcess, '2027-01-21 08:00').state).toBe('taken');
    expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith(followUpId);
  });
});

describe('on ios after a time zone change', () => {
  async function respondInNewTimeZone(): Promise<void> {
    setPlatform('ios');
    subscribeToResponses(handler);
    await flushPromises();
    setPhoneSettings({ timeZone: 'Asia/Shanghai' });
    await emitResponse(buildResponse('taken'));
  }

  /** The new runtime's launch zone equals the phone's zone. */
  async function startNewRuntime(): Promise<void> {
    setPhoneSettings();
    subscribeToResponses(handler);
    await flushPromises();
  }

  test('a response reloads the app instead of being handled in the old zone', async () => {
    await respondInNewTimeZone();
    expect(handler).not.toHaveBeenCalled();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('only the next runtime handles the response', async () => {
    await respondInNewTimeZone();
    await startNewRuntime();
    await startNewRuntime();
    expect(handler.mock.calls).toEqual([[expect.objectContaining({ action: 'taken' })]]);
  });
});
