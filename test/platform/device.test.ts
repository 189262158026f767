import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';
import { openSettings } from 'react-native-permissions';

import { createDevice } from '@/platform/expo/device';
import { logger } from '@/platform/expo/logger';

import { setPhoneSettings } from './support/localization-mock';
import { flushPromises } from './support/phone-state';

jest.mock(
  'expo-localization',
  () => jest.requireActual('./support/localization-mock').localizationMock,
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

const listener = jest.fn();

function setAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(reloadAppAsync).mockResolvedValue();
  setPhoneSettings();
});

describe('locale settings', () => {
  test('follow an American phone', () => {
    setPhoneSettings({ regionCode: 'US', uses24hourClock: false, firstWeekday: 1 });
    expect(createDevice().getLocaleSettings()).toMatchObject({
      regionCode: 'US',
      dateOrder: 'monthFirst',
      uses24HourClock: false,
      firstWeekday: 7,
    });
  });

  test('follow a German phone', () => {
    setPhoneSettings({ regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' });
    expect(createDevice().getLocaleSettings()).toEqual({
      regionCode: 'DE',
      dateOrder: 'dayFirst',
      uses24HourClock: true,
      firstWeekday: 1,
      decimalSeparator: ',',
      groupingSeparator: '.',
    });
  });

  test('are cached while the app stays in the foreground', () => {
    const device = createDevice();
    expect(device.getLocaleSettings()).toBe(device.getLocaleSettings());
  });

  test('are refreshed before the foreground listeners run', () => {
    const device = createDevice();
    device.onForeground(() => listener(device.getLocaleSettings().uses24HourClock));
    setPhoneSettings({ uses24hourClock: false });
    setAppState('active');
    expect(listener).toHaveBeenCalledWith(false);
  });
});

describe('a foreground listener', () => {
  test('does not run when the app enters the background', () => {
    createDevice().onForeground(listener);
    setAppState('background');
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not run after it unsubscribes', () => {
    const unsubscribe = createDevice().onForeground(listener);
    unsubscribe();
    setAppState('active');
    expect(listener).not.toHaveBeenCalled();
  });

  test('is replaced by a reload after a time zone change', async () => {
    createDevice().onForeground(listener);
    setPhoneSettings({ timeZone: 'Asia/Shanghai' });
    setAppState('active');
    await flushPromises();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test('still runs if that reload fails', async () => {
    jest.spyOn(logger, 'logError').mockImplementationOnce(() => undefined);
    jest.mocked(reloadAppAsync).mockRejectedValueOnce(new Error('Injected failure.'));
    createDevice().onForeground(listener);
    setPhoneSettings({ timeZone: 'Asia/Shanghai' });
    setAppState('active');
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the alarm settings open on their own page', async () => {
  await createDevice().openSettings('alarms');
  expect(openSettings).toHaveBeenCalledWith('alarms');
});
