import { act, screen } from '@testing-library/react-native';

import { addCheckup, deleteCheckup } from '@/services/checkups';

import { buildCheckupInput } from '../support/checkup-builders';
import { createOnboardedServices, pressButton, renderApp, settleApp } from '../support/render-app';
import { setClock, type TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices('2027-01-21 07:00');
});

async function tapLeadReminder(id: string): Promise<void> {
  const response = { notificationId: `checkup:${id}:lead`, deliveredAt: 0 };
  await act(() => services.notifier.sendResponse({ ...response, action: 'open' }));
  await settleApp();
}

test('a tapped reminder opens its check-up with Mark done', async () => {
  const id = addCheckup(services, buildCheckupInput());
  await renderApp(services);
  await tapLeadReminder(id);
  expect(screen).toHavePathname(`/checkup/${id}`);
  expect(screen.getByRole('button', { name: 'Mark done: Liver scan' })).toBeOnTheScreen();
});

test('a tapped reminder opens its check-up when the tap launches the app', async () => {
  const id = addCheckup(services, buildCheckupInput());
  await setClock(services, '2027-01-24 09:00');
  await services.notifier.respond(`checkup:${id}:lead`, 'open');
  await renderApp(services);
  expect(screen).toHavePathname(`/checkup/${id}`);
});

test('a tapped reminder of a deleted check-up says so and leads to the list', async () => {
  const id = addCheckup(services, buildCheckupInput());
  deleteCheckup(services, id);
  await renderApp(services);
  await tapLeadReminder(id);
  expect(screen.getByText('This check-up was deleted')).toBeOnTheScreen();

  await pressButton('See your check-ups');

  expect(screen).toHavePathname('/checkups');
});
