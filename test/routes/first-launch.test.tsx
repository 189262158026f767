import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';
import {
  createTestPlatform,
  createTestServices,
  type TestServices,
} from '../support/test-services';
import { createServices } from '@/services/create-services';

const REMINDERS_OFF = 'Reminders are off — enable in system settings';

async function renderFreshInstall(promptAnswer: 'granted' | 'denied') {
  const services = await createTestServices();
  services.notifier.permission = 'undetermined';
  services.notifier.promptAnswer = promptAnswer;
  await renderApp(services);
  return services;
}

test('the notice comes before the permission request', async () => {
  const services = await renderFreshInstall('granted');
  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  expect(services.notifier.permission).toBe('undetermined');

  await pressButton('I understand');

  expect(services.notifier.permission).toBe('granted');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.queryByText(REMINDERS_OFF)).toBeNull();
});

test('acceptance check 1: denying notifications leads to an empty Today with the banner', async () => {
  await renderFreshInstall('denied');

  await pressButton('I understand');

  expect(screen.getByText('No medication plan yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add medicine' })).toBeOnTheScreen();
  expect(screen.getByText(REMINDERS_OFF)).toBeOnTheScreen();
});

test('a link cannot bypass the notice', async () => {
  await renderApp(await createTestServices(), '/medicine/new');
  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
});

test('a database that fails to open shows an error whose retry starts the app', async () => {
  const platform = await createTestPlatform();
  platform.sqlite.isOpenFailing = true;
  await renderApp(createServices(platform) as TestServices);
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();

  platform.sqlite.isOpenFailing = false;
  await pressButton('Retry');

  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
});

test('a render error shows the error boundary, whose retry starts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  const getLocaleSettings = jest
    .spyOn(services.device, 'getLocaleSettings')
    .mockImplementation(() => {
      throw new Error('Injected render failure.');
    });
  await renderApp(services);
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();

  getLocaleSettings.mockRestore();
  consoleError.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
});
