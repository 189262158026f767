import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/providers/services-context';
import { updateSettings } from '@/services/settings';

import { fakeComponents } from '../fakes/fake-components';
import { createTestServices, setClock, waitUntilIdle, type TestServices } from './test-services';

const SETTLE_ROUND_COUNT = 3;

/** Returns services that are past the first launch. */
export async function createOnboardedServices(now?: string): Promise<TestServices> {
  const services = await createTestServices(now);
  await updateSettings(services, { disclaimerAccepted: true });
  await waitUntilIdle(services);
  return services;
}

/** Runs promises, zero-delay timers and the renders and queries that they start. */
export async function settleApp(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes. Jest's fake timers are on afterwards. */
export async function renderApp(services: TestServices, initialUrl = '/'): Promise<void> {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={services} components={fakeComponents}>
        {children}
      </ServicesProvider>
    ),
  });
  await settleApp();
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Confirms a `YYYY-MM-DD` or `HH:mm` value in the open date or time picker. */
export function pickValue(value: string): Promise<void> {
  return typeText('Picker value', value);
}

/** Moves the clock while the app is open. */
export async function moveClock(services: TestServices, dateTime: string): Promise<void> {
  await act(() => setClock(services, dateTime));
  await settleApp();
}

/** Runs something outside the UI, such as a service call, while the app is open. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await settleApp();
}
