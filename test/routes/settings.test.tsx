import { screen } from '@testing-library/react-native';

import { MEDICAL_DISCLAIMER } from '@/models/disclaimer';
import type { Settings } from '@/models/settings';
import { addMedicine, deleteMedicine } from '@/services/medicines';
import { updateSettings } from '@/services/settings';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createOnboardedServices,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render-app';
import { launchServices, parseDateTime, type TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function loadStoredSettings(): Promise<Settings> {
  return (await launchServices(services)).settingsStore.getState();
}

function failSettingsWrites(): void {
  services.keyValueStore.onWrite = () => {
    throw new Error('Injected write failure.');
  };
}

test.each([
  ['Medicines, 0', '/medicines'],
  ['Reminders, On', '/reminders'],
  ['Export PDF', '/export'],
  ['Name on PDF, Not set', '/patient-label'],
  ['Export back-up, Never', '/backup/export'],
  ['Import back-up', '/backup/import'],
  ['Delete all data', '/delete-data'],
])('"%s" opens %s', async (name, expectedPathname) => {
  await renderApp(services, '/settings');
  await pressButton(name);
  expect(screen).toHavePathname(expectedPathname);
});

test('the medicine count leaves out deleted medicines', async () => {
  addMedicine(services, buildMedicineInput());
  deleteMedicine(services, addMedicine(services, buildMedicineInput()));
  await renderApp(services, '/settings');
  expect(screen.getByRole('button', { name: 'Medicines, 1' })).toBeOnTheScreen();
});

test('the Reminders row shows a denied permission', async () => {
  services.notifier.permission = 'denied';
  await renderApp(services, '/settings');
  expect(screen.getByRole('button', { name: 'Reminders, Off' })).toBeOnTheScreen();
});

test('turning the sound off silences the scheduled reminders', async () => {
  addMedicine(services, buildMedicineInput({ endDate: '2027-01-22' }));
  await renderApp(services, '/settings');
  await pressControl('switch', 'Reminder sound');
  expect(services.notifier.scheduled.map(({ payload }) => payload.sound)).toEqual([false, false]);
});

test('turning names on adds them to the scheduled reminders', async () => {
  addMedicine(services, buildMedicineInput());
  await renderApp(services, '/settings');
  await pressControl('switch', 'Names in reminders');
  expect(services.notifier.scheduled[0]?.payload.body).toBe('Entecavir · 0.5 mg');
});

test('a failed write shows an error and leaves the switch as it was', async () => {
  await renderApp(services, '/settings');
  failSettingsWrites();
  await pressControl('switch', 'Reminder sound');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Reminder sound' })).toBeChecked();
});

test('the day boundary is shown and stored', async () => {
  await renderApp(services, '/settings');
  await pressButton('New day starts at, 00:00');
  await pressControl('radio', '06:00');
  expect(screen.getByRole('button', { name: 'New day starts at, 06:00' })).toBeOnTheScreen();
  expect((await loadStoredSettings()).dayBoundaryHour).toBe(6);
});

test('the back-up row shows the date of the last export', async () => {
  await updateSettings(services, { lastBackupAt: parseDateTime('2027-01-03 23:30') });
  await renderApp(services, '/settings');
  expect(screen.getByRole('button', { name: 'Export back-up, 3 Jan 2027' })).toBeOnTheScreen();
});

test('the disclaimer can be read again', async () => {
  await renderApp(services, '/settings');
  await pressButton('Medical disclaimer');
  expect(screen.getByText(MEDICAL_DISCLAIMER)).toBeOnTheScreen();
});

test('the app version is shown', async () => {
  services.device.appVersion = '2.3.4';
  await renderApp(services, '/settings');
  expect(screen.getByText(/Jadewell 2\.3\.4/)).toBeOnTheScreen();
});

describe('the name on the PDF', () => {
  async function saveName(text: string): Promise<void> {
    await pressButton(/^Name on PDF/);
    await typeText('Name or patient number', text);
    await pressButton('Save name');
  }

  test('it is trimmed and shown in Settings', async () => {
    await renderApp(services, '/settings');
    await saveName('  Patient  4821 ');
    expect(screen.getByRole('button', { name: 'Name on PDF, Patient 4821' })).toBeOnTheScreen();
  });

  test('a blank name removes it', async () => {
    await updateSettings(services, { patientLabel: 'Patient 4821' });
    await renderApp(services, '/settings');
    await saveName(' ');
    expect((await loadStoredSettings()).patientLabel).toBeNull();
  });

  test('a name over the limit is rejected with the limit', async () => {
    await renderApp(services, '/settings');
    await saveName('x'.repeat(81));
    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the input', async () => {
    await renderApp(services, '/settings');
    failSettingsWrites();
    await saveName('Patient 4821');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name or patient number')).toHaveDisplayValue('Patient 4821');
  });
});
