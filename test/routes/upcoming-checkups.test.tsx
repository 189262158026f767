import { screen } from '@testing-library/react-native';

import { addCheckup, completeCheckup } from '@/services/checkups';

import { buildCheckupInput } from '../support/checkup-builders';
import { createOnboardedServices, moveClock, pressButton, renderApp } from '../support/render-app';
import type { TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices('2027-01-21 07:00');
});

test('a check-up appears on Today when its lead days begin', async () => {
  addCheckup(services, buildCheckupInput({ dueDate: '2027-01-29', leadDays: 7 }));
  await renderApp(services);
  expect(screen.queryByText('Liver scan')).toBeNull();

  await moveClock(services, '2027-01-22 00:00');

  expect(screen.getByRole('button', { name: 'Liver scan, In 7 days' })).toBeOnTheScreen();
});

test('an overdue check-up on Today opens its editor', async () => {
  const id = addCheckup(services, buildCheckupInput({ dueDate: '2027-01-18' }));
  await renderApp(services);
  await pressButton('Liver scan, Overdue by 3 days');
  expect(screen).toHavePathname(`/checkup/${id}`);
});

test('a done check-up is not on Today', async () => {
  const id = addCheckup(services, buildCheckupInput({ dueDate: '2027-01-21' }));
  completeCheckup(services, id, { doneDate: '2027-01-21', shouldCreateNext: false });
  await renderApp(services);
  expect(screen.queryByText('Liver scan')).toBeNull();
});

test('Today shows two check-ups and links to the rest', async () => {
  for (const dueDate of ['2027-01-20', '2027-01-21', '2027-01-22']) {
    addCheckup(services, buildCheckupInput({ dueDate }));
  }
  await renderApp(services);
  expect(screen.getAllByText('Liver scan')).toHaveLength(2);

  await pressButton('1 more check-up');

  expect(screen).toHavePathname('/checkups');
});
