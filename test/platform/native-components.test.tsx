import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { nativeComponents } from '@/platform/expo/native-components';
import { SessionContext, type SessionState } from '@/providers/session-provider';
import { ColorSchemeContext } from '@/ui/theme';

import { AMERICAN_LOCALE } from '../fakes/fake-device';
import { setPlatform } from './support/phone-state';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const { DatePicker, TimePicker, PdfViewer } = nativeComponents;
const openDialog = DateTimePickerAndroid.open as jest.Mock;
const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
const sessionStore = createStore<SessionState>(() => ({
  now: 0,
  locale: AMERICAN_LOCALE,
  overview: null,
}));

function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ColorSchemeContext value="dark">
        <SessionContext value={sessionStore}>{children}</SessionContext>
      </ColorSchemeContext>
    </SafeAreaInsetsContext>
  );
}

function renderInScreen(element: ReactElement): void {
  render(element, { wrapper: DarkScreen });
}

/** Returns the last props, or options, that a mocked component or function received. */
function getLastProps(mock: unknown) {
  return (mock as jest.Mock).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('the android dialog', () => {
  beforeEach(() => setPlatform('android'));

  test('confirms the chosen calendar date', () => {
    renderInScreen(<DatePicker title="Date" value="2027-01-21" {...callbacks} />);
    getLastProps(openDialog).onValueChange({}, new Date(2019, 2, 5, 12));
    expect(callbacks.onConfirm).toHaveBeenCalledWith('2019-03-05');
  });

  test('allows the whole of the first and the last day', () => {
    renderInScreen(
      <DatePicker
        title="Date"
        value="2027-01-21"
        minimumDate="2027-01-01"
        maximumDate="2027-01-21"
        {...callbacks}
      />,
    );
    expect(getLastProps(openDialog)).toMatchObject({
      minimumDate: new Date(2027, 0, 1, 0, 0),
      maximumDate: new Date(2027, 0, 21, 23, 59),
    });
  });

  test('shows the time in the clock format of the phone', () => {
    renderInScreen(<TimePicker title="Time" value="20:30" {...callbacks} />);
    const { value, ...options } = getLastProps(openDialog);
    expect(options).toMatchObject({ mode: 'time', is24Hour: false, timeZoneName: 'UTC' });
    expect(value.toISOString()).toContain('T20:30');
  });

  test('is not reopened when its parent renders again', () => {
    renderInScreen(<TimePicker title="Time" value="08:00" {...callbacks} />);
    screen.rerender(<TimePicker title="Time" value="08:00" {...callbacks} onCancel={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('cancels when it is dismissed', () => {
    renderInScreen(<TimePicker title="Time" value="08:00" {...callbacks} />);
    getLastProps(openDialog).onDismiss();
    expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes when it is unmounted', () => {
    renderInScreen(<TimePicker title="Time" value="08:00" {...callbacks} />);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('the ios sheet', () => {
  beforeEach(() => setPlatform('ios'));

  test('shows wheels in the colour scheme of the app', () => {
    renderInScreen(<DatePicker title="Date" value="2027-01-21" {...callbacks} />);
    expect(getLastProps(DateTimePicker)).toMatchObject({
      display: 'spinner',
      themeVariant: 'dark',
    });
  });

  test('confirms the last selection on Done', () => {
    renderInScreen(<TimePicker title="Time" value="08:00" {...callbacks} />);
    act(() => getLastProps(DateTimePicker).onValueChange({}, new Date('2020-01-15T02:30Z')));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(callbacks.onConfirm.mock.calls).toEqual([['02:30']]);
  });

  test('confirms the nearest allowed date for a value out of range', () => {
    renderInScreen(
      <DatePicker title="Date" value="2027-01-21" minimumDate="2027-03-01" {...callbacks} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(callbacks.onConfirm).toHaveBeenCalledWith('2027-03-01');
  });

  test('cancels on Cancel', () => {
    renderInScreen(<TimePicker title="Time" value="08:00" {...callbacks} />);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('the PDF viewer', () => {
  test('reports the page count after loading', () => {
    const onPageChange = jest.fn();
    renderInScreen(
      <PdfViewer uri="file:///a.pdf" onPageChange={onPageChange} onError={jest.fn()} />,
    );
    getLastProps(Pdf).onLoadComplete(4);
    expect(onPageChange).toHaveBeenCalledWith(1, 4);
  });

  test.each([
    ['Password required or incorrect password.', 'password'],
    ['Load pdf failed. path=/a.pdf', 'unreadable'],
  ])('reports "%s" as %s', (message, cause) => {
    const onError = jest.fn();
    renderInScreen(<PdfViewer uri="file:///a.pdf" onError={onError} />);
    getLastProps(Pdf).onError(new Error(message));
    expect(onError).toHaveBeenCalledWith(cause);
  });
});
