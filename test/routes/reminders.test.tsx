import { act, screen } from '@testing-library/react-native';

import { addCheckup } from '@/services/checkups';
import { addMedicine } from '@/services/medicines';

import { buildCheckupInput } from '../support/checkup-builders';
import { buildMedicineInput } from '../support/medicine-builders';
import {
  createOnboardedServices,
  moveClock,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../support/render-app';
import type { TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices('2027-01-21 07:00');
});

async function enterForeground(): Promise<void> {
  act(() => services.device.enterForeground());
  await settleApp();
}

describe('the permission', () => {
  test('if it was never requested, the fix shows the system prompt', async () => {
    services.notifier.permission = 'undetermined';
    await renderApp(services, '/reminders');
    await pressButton('Allow notifications');
    expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
  });

  test('if it was denied, the fix opens the notification settings', async () => {
    services.notifier.permission = 'denied';
    await renderApp(services, '/reminders');
    await pressButton('Open system settings');
    expect(services.device.openedSettingsPages).toEqual(['notifications']);
  });

  test('while it is denied, nothing is described as scheduled', async () => {
    services.notifier.permission = 'denied';
    addMedicine(services, buildMedicineInput());
    await renderApp(services, '/reminders');
    expect(screen.queryByText(/^Scheduled/)).toBeNull();
  });

  test('granting it in the system settings shows on return', async () => {
    services.notifier.permission = 'denied';
    await renderApp(services, '/reminders');
    services.notifier.permission = 'granted';
    await enterForeground();
    expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
  });

  test('with inexact alarms, the fix opens the alarm settings', async () => {
    services.notifier.canScheduleExactly = false;
    await renderApp(services, '/reminders');
    await pressButton('Allow exact alarms');
    expect(services.device.openedSettingsPages).toEqual(['alarms']);
  });
});

describe('a failed sync', () => {
  beforeEach(async () => {
    services.notifier.isSchedulingFailing = true;
    addCheckup(services, buildCheckupInput());
    await renderApp(services, '/reminders');
  });

  test('Retry schedules the missing reminders', async () => {
    services.notifier.isSchedulingFailing = false;
    await pressButton('Retry');
    expect(services.notifier.scheduled).toHaveLength(2);
    expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
  });

  test('a retry that fails says so', async () => {
    await pressButton('Retry');
    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
  });
});

describe('coverage', () => {
  test('an ongoing medicine shows the time of its last scheduled reminder', async () => {
    addMedicine(services, buildMedicineInput());
    await renderApp(services, '/reminders');
    expect(screen.getByText('Thursday 4 February, 08:00')).toBeOnTheScreen();
  });

  test('a plan that fits entirely shows no date', async () => {
    addCheckup(services, buildCheckupInput());
    await renderApp(services, '/reminders');
    expect(screen.getByText('Every reminder you have set')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  beforeEach(async () => {
    addMedicine(services, buildMedicineInput());
    addCheckup(services, buildCheckupInput({ title: 'Overdue scan', dueDate: '2027-01-18' }));
    addCheckup(services, buildCheckupInput());
    await renderApp(services, '/reminders');
  });

  test('by default it shows no names', () => {
    expect(screen.getByText('0.5 mg')).toBeOnTheScreen();
    expect(screen.queryByText(/Entecavir|Liver scan/)).toBeNull();
  });

  test('with names on it shows the medicine and the next check-up', async () => {
    await pressControl('switch', 'Names in reminders');
    expect(screen.getByText('Entecavir · 0.5 mg')).toBeOnTheScreen();
    expect(screen.getByText('Liver scan · Sunday 31 January')).toBeOnTheScreen();
  });
});

describe('the test reminder', () => {
  test('it arrives without dose actions, even after a full sync', async () => {
    await renderApp(services, '/reminders');
    await pressButton('Send a test reminder');
    await enterForeground();
    await moveClock(services, '2027-01-21 07:01');
    expect(services.notifier.deliveries).toMatchObject([
      { payload: { title: 'Test reminder', category: 'plain', sound: true } },
    ]);
  });

  test('a scheduling failure is shown', async () => {
    await renderApp(services, '/reminders');
    services.notifier.isSchedulingFailing = true;
    await pressButton('Send a test reminder');
    expect(screen.getByText(/test reminder could not be scheduled/)).toBeOnTheScreen();
  });
});
