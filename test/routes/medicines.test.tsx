import { fireEvent, screen } from '@testing-library/react-native';

import { loadMedicines } from '@/services/medicines';

import {
  createOnboardedServices,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
  typeText,
} from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { describeDoses } from '../support/schedule-driver';

const TODAY = '2027-01-21';

async function openNewMedicine() {
  const services = await createOnboardedServices(`${TODAY} 07:00`);
  await renderApp(services);
  await pressButton('Add medicine');
  await typeText('Name', 'Entecavir');
  return services;
}

async function openExistingMedicine(options = {}) {
  const plan = await renderPlan({ now: `${TODAY} 07:00`, url: '/medicines', ...options });
  await pressButton(/^Entecavir, 0.5 mg · Every day/);
  return plan;
}

async function addTime(time: string) {
  await pressButton('Add time');
  await pickValue(time);
}

describe('adding a medicine', () => {
  test('acceptance check 2: two daily times give two pending doses and 0 of 2', async () => {
    await openNewMedicine();
    await addTime('20:00');

    await pressButton('Save medicine');

    expect(screen.getByLabelText('Entecavir, 08:00, 1 tablet, Pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entecavir, 20:00, 1 tablet, Pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 2 taken')).toBeOnTheScreen();
  });

  test('stores every field', async () => {
    const services = await openNewMedicine();
    await typeText('Name', '  Tenofovir ');
    await typeText('Dose amount', '0,5');
    await pressControl('radio', 'mg');
    await pressButton('Change 08:00');
    await pickValue('21:30');
    await addTime('06:15');
    await pressControl('radio', 'Selected days');
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Monday');
    await pressButton(/^Starts/);
    await pickValue('2027-01-25');
    await pressButton(/^Ends/);
    await pickValue('2027-06-30');
    await pressControl('radio', '30 minutes');
    await pressControl('switch', 'Reminders');
    await typeText('Notes', 'With food');

    await pressButton('Save medicine');

    expect(loadMedicines(services)).toMatchObject([
      {
        name: 'Tenofovir',
        doseAmount: 0.5,
        doseUnit: 'mg',
        times: ['06:15', '21:30'],
        weekdays: [1, 5],
        startDate: '2027-01-25',
        endDate: '2027-06-30',
        remindersOn: false,
        followUpMinutes: 30,
        notes: 'With food',
      },
    ]);
  });

  test.each([
    ['a blank name', () => typeText('Name', '  '), 'Enter the medicine’s name.'],
    ['a 61-character name', () => typeText('Name', 'x'.repeat(61)), 'Use at most 60 characters.'],
    ['a zero amount', () => typeText('Dose amount', '0'), /number above zero/],
    ['a negative amount', () => typeText('Dose amount', '-1'), /number above zero/],
    [
      'an ambiguous amount',
      () => typeText('Dose amount', '1,000'),
      'Choose which number you mean.',
    ],
    ['a duplicate time', () => addTime('08:00'), /listed twice/],
    ['no time', () => pressButton('Remove 08:00'), 'Add at least one time.'],
    ['no weekday', () => pressControl('radio', 'Selected days'), 'Choose at least one day.'],
    [
      'an end before the start',
      () => pressButton(/^Ends/).then(() => pickValue('2027-01-20')),
      'The end cannot be before the start.',
    ],
  ])('%s gets a message and is not saved', async (_, enterInvalidInput, expectedMessage) => {
    const services = await openNewMedicine();
    await enterInvalidInput();

    await pressButton('Save medicine');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(loadMedicines(services)).toEqual([]);
  });

  test('all messages appear together', async () => {
    await openNewMedicine();
    await typeText('Name', '');
    await addTime('08:00');
    await pressControl('radio', 'Selected days');

    await pressButton('Save medicine');

    expect(screen.getByText('Enter the medicine’s name.')).toBeOnTheScreen();
    expect(screen.getByText(/listed twice/)).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('a message goes away when another field resolves it', async () => {
    await openNewMedicine();
    await pressControl('radio', 'Selected days');
    await pressButton('Save medicine');

    await pressControl('radio', 'Every day');

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });

  test('an ambiguous amount is saved as the chosen reading', async () => {
    const services = await openNewMedicine();
    await pressControl('radio', 'mg');
    await typeText('Dose amount', '1,000');
    await pressControl('radio', '1000 mg');

    await pressButton('Save medicine');

    expect(loadMedicines(services)[0]?.doseAmount).toBe(1000);
  });

  test('a seventh time cannot be added', async () => {
    await openNewMedicine();
    for (const time of ['09:00', '10:00', '11:00', '12:00', '13:00']) await addTime(time);
    expect(screen.queryByRole('button', { name: 'Add time' })).toBeNull();
  });

  test('a double tap on Save adds one medicine', async () => {
    const services = await openNewMedicine();
    const saveButton = screen.getByRole('button', { name: 'Save medicine' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(loadMedicines(services)).toHaveLength(1);
  });

  test('a failed save shows an error and keeps what was typed', async () => {
    const services = await openNewMedicine();
    services.sqlite.isWriteFailing = true;

    await pressButton('Save medicine');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Entecavir');
  });

  test('closing asks before it discards the edits', async () => {
    await openNewMedicine();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Entecavir');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No medication plan yet')).toBeOnTheScreen();
  });
});

describe('editing a medicine', () => {
  test('the editor says when the change takes effect', async () => {
    await openExistingMedicine();
    await typeText('Dose amount', '1');
    expect(screen.getByText(/Changes apply from the next dose, today at 08:00/)).toBeOnTheScreen();
  });

  test('the list shows the change after saving', async () => {
    await openExistingMedicine();
    await typeText('Dose amount', '1');
    await pressButton('Save medicine');
    expect(screen.getByText('1 mg · Every day, 08:00')).toBeOnTheScreen();
  });

  test('pausing and resuming removes and restores today’s dose', async () => {
    const { services } = await openExistingMedicine();
    await pressButton('Pause medicine');
    expect(describeDoses(services, TODAY)).toEqual([]);

    await pressButton('Resume medicine');

    expect(describeDoses(services, TODAY)).toEqual(['08:00 pending']);
  });

  test('deleting asks first and keeps the past doses', async () => {
    const { services } = await openExistingMedicine({
      addedAt: '2027-01-20 05:00',
      history: ['taken'],
    });
    await pressButton('Delete medicine');
    expect(loadMedicines(services)).toHaveLength(1);

    await pressButton('Delete');

    expect(loadMedicines(services)).toEqual([]);
    expect(describeDoses(services, '2027-01-20')).toEqual(['08:00 taken']);
  });
});
