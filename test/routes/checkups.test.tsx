import { fireEvent, screen } from '@testing-library/react-native';

import type { CheckupInput } from '@/models/checkup';
import { addCheckup, completeCheckup, loadCheckupLists } from '@/services/checkups';
import { LIGHT_COLORS } from '@/ui/tokens/colors';

import { buildCheckupInput } from '../support/checkup-builders';
import {
  createOnboardedServices,
  moveClock,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
  typeText,
} from '../support/render-app';
import type { TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices('2027-01-21 07:00');
});

function addPlannedCheckup(overrides: Partial<CheckupInput> = {}): string {
  return addCheckup(services, buildCheckupInput(overrides));
}

function addCompletedCheckup(overrides: Partial<CheckupInput> = {}): string {
  const id = addPlannedCheckup(overrides);
  completeCheckup(services, id, { doneDate: '2027-01-20', shouldCreateNext: true });
  return id;
}

async function fillNewCheckup(): Promise<void> {
  await typeText('Title', 'Blood tests');
  await pressButton(/^Due date/);
  await pickValue('2027-01-31');
}

test('acceptance check 10: a check-up reminds at 09:00 on its lead day, then shows as overdue in red', async () => {
  await renderApp(services, '/checkups');
  await pressButton('Add check-up');
  await fillNewCheckup();
  await pressControl('radio', '7 days');
  await pressButton('Save check-up');
  expect(screen.getByRole('button', { name: 'Blood tests, In 10 days' })).toBeOnTheScreen();

  await moveClock(services, '2027-01-24 08:59');
  expect(services.notifier.deliveries).toEqual([]);
  await moveClock(services, '2027-01-24 09:00');
  expect(services.notifier.deliveries.map(({ payload }) => payload.title)).toEqual([
    'Check-up due in 7 days',
  ]);

  await moveClock(services, '2027-01-31 23:59');
  expect(screen.getByText('Due today')).toBeOnTheScreen();
  await moveClock(services, '2027-02-01 00:00');
  expect(screen.getByText('Overdue by 1 day')).toHaveStyle({ color: LIGHT_COLORS.error });
});

describe('the list', () => {
  test('it is sorted by due date, with overdue check-ups first', async () => {
    addPlannedCheckup({ title: 'Later', dueDate: '2027-02-02' });
    addPlannedCheckup({ title: 'Missed', dueDate: '2027-01-18' });
    addPlannedCheckup({ title: 'Soon', dueDate: '2027-01-22' });
    await renderApp(services, '/checkups');

    const titles = screen.getAllByText(/^(Later|Missed|Soon)$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Missed', 'Soon', 'Later']);
  });

  test('the empty state offers Export PDF', async () => {
    await renderApp(services, '/checkups');
    expect(screen.getByText('No check-ups planned')).toBeOnTheScreen();
    await pressButton('Export PDF');
    expect(screen).toHavePathname('/export');
  });

  test('a failed load can be retried', async () => {
    addPlannedCheckup();
    services.sqlite.onQuery = (sql) => {
      if (sql.includes('"checkups"')) throw new Error('Injected read failure.');
    };
    await renderApp(services, '/checkups');
    expect(screen.getByText('Your check-ups could not be loaded')).toBeOnTheScreen();

    services.sqlite.onQuery = () => undefined;
    await pressButton('Retry');

    expect(screen.getByText('Liver scan')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('it stores every field', async () => {
    await renderApp(services, '/checkup/new');
    await fillNewCheckup();
    await pressControl('checkbox', 'ALT');
    await typeText('Other tests', 'Platelets');
    await pressButton('One day more');
    await pressControl('switch', 'Repeats');
    await pressButton('One month fewer');
    await pressButton('Save check-up');

    expect(loadCheckupLists(services).planned).toMatchObject([
      {
        title: 'Blood tests',
        dueDate: '2027-01-31',
        items: ['ALT', 'Platelets'],
        leadDays: 8,
        repeatMonths: 5,
      },
    ]);
  });

  test('an empty form shows its errors', async () => {
    await renderApp(services, '/checkup/new');
    await pressButton('Save check-up');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the due date.')).toBeOnTheScreen();
  });

  test('a corrected form can be saved', async () => {
    await renderApp(services, '/checkup/new');
    await pressButton('Save check-up');
    await fillNewCheckup();
    await pressButton('Save check-up');
    expect(loadCheckupLists(services).planned).toHaveLength(1);
  });

  test('the lead days stop at 30', async () => {
    await renderApp(services, '/checkup/new');
    await pressControl('radio', '30 days');
    expect(screen.getByRole('button', { name: 'One day more' })).toBeDisabled();
  });

  test('a double tap on Save adds one check-up', async () => {
    await renderApp(services, '/checkup/new');
    await fillNewCheckup();
    const saveButton = screen.getByRole('button', { name: 'Save check-up' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();
    expect(loadCheckupLists(services).planned).toHaveLength(1);
  });

  test('a failed save shows an error and keeps the input', async () => {
    await renderApp(services, '/checkup/new');
    await fillNewCheckup();
    services.sqlite.isWriteFailing = true;
    await pressButton('Save check-up');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blood tests');
  });

  test('closing with edits asks first', async () => {
    await renderApp(services, `/checkup/${addPlannedCheckup()}`);
    await typeText('Title', 'Scan');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('without the permission it promises no reminder', async () => {
    services.notifier.permission = 'denied';
    await renderApp(services, `/checkup/${addPlannedCheckup()}`);
    expect(screen.getByText('Reminders are off on this phone')).toBeOnTheScreen();
    expect(screen.queryByText(/You will be reminded/)).toBeNull();
  });

  test('the list shows an edit', async () => {
    addPlannedCheckup();
    await renderApp(services, '/checkups');
    await pressButton(/^Liver scan,/);
    await pressButton(/^Due date/);
    await pickValue('2027-01-22');
    await pressButton('Save changes');
    expect(screen.getByRole('button', { name: 'Liver scan, Due tomorrow' })).toBeOnTheScreen();
  });

  test('delete removes the check-up after a confirmation', async () => {
    addPlannedCheckup();
    await renderApp(services, '/checkups');
    await pressButton(/^Liver scan,/);
    await pressButton('Delete check-up');
    expect(loadCheckupLists(services).planned).toHaveLength(1);
    await pressButton('Delete');
    expect(screen.getByText('No check-ups planned')).toBeOnTheScreen();
  });
});

describe('Mark done', () => {
  async function openMarkDoneSheet(): Promise<void> {
    addPlannedCheckup({ repeatMonths: 6 });
    await renderApp(services, '/checkups');
    await pressButton('Mark done: Liver scan');
  }

  test('it creates the next check-up from the chosen done date', async () => {
    await openMarkDoneSheet();
    await pressButton(/^Done on/);
    await pickValue('2027-01-15');
    await pressButton('Confirm');
    expect(screen.getByRole('button', { name: 'Liver scan, Due 15 Jul 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Completed, 1' })).toBeOnTheScreen();
  });

  test('the next check-up can be declined', async () => {
    await openMarkDoneSheet();
    await pressControl('switch', /^Create next in 6 months/);
    await pressButton('Confirm');
    expect(screen.getByText('No check-ups planned')).toBeOnTheScreen();
  });

  test('Undo restores the check-up and removes the next one', async () => {
    await openMarkDoneSheet();
    await pressButton('Confirm');
    await pressButton('Undo');
    expect(loadCheckupLists(services)).toMatchObject({
      planned: [{ dueDate: '2027-01-31' }],
      completed: [],
    });
  });

  test('a failed write keeps the sheet open with an error', async () => {
    await openMarkDoneSheet();
    services.sqlite.isWriteFailing = true;
    await pressButton('Confirm');
    expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
    expect(loadCheckupLists(services).completed).toEqual([]);
  });

  test('in the editor it also saves the edits', async () => {
    await renderApp(services, `/checkup/${addPlannedCheckup({ repeatMonths: 6 })}`);
    await pressControl('radio', '3 months');
    await pressButton('Mark done: Liver scan');
    await pressButton('Confirm');
    expect(loadCheckupLists(services)).toMatchObject({
      planned: [{ dueDate: '2027-04-21', repeatMonths: 3 }],
      completed: [{ doneDate: '2027-01-21', repeatMonths: 3 }],
    });
  });
});

describe('a completed check-up', () => {
  test('its done date can be corrected', async () => {
    addCompletedCheckup();
    await renderApp(services, '/checkups');
    await pressButton('Completed, 1');
    await pressButton('Liver scan, Done 20 Jan 2027');
    await pressButton(/^Done on/);
    await pickValue('2027-01-18');
    await pressButton('Save changes');
    expect(screen.getByRole('button', { name: 'Liver scan, Done 18 Jan 2027' })).toBeOnTheScreen();
  });

  test('Mark as not done restores its reminders', async () => {
    await renderApp(services, `/checkup/${addCompletedCheckup()}`);
    await pressButton('Mark as not done: Liver scan');
    expect(services.notifier.scheduled).toHaveLength(2);
  });

  test('reopened and marked done again, it creates no second next check-up', async () => {
    const id = addCompletedCheckup({ repeatMonths: 6 });
    await renderApp(services, `/checkup/${id}`);
    await pressButton('Mark as not done: Liver scan');
    await pressControl('tab', 'Check-ups');
    await pressButton('Liver scan, In 10 days');
    await pressButton('Mark done: Liver scan');
    expect(screen.getByText('The next one is already planned for 20 Jul 2027.')).toBeOnTheScreen();

    await pressButton('Confirm');

    expect(loadCheckupLists(services).planned).toHaveLength(1);
  });
});
