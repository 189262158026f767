import { fireEvent, screen } from '@testing-library/react-native';

import { addMedicine, pauseMedicine } from '@/services/medicines';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  moveClock,
  pickValue,
  pressButton,
  pressControl,
  runAndSettle,
} from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { describeDoses, respondToLatest } from '../support/schedule-driver';

const TODAY = '2027-01-21';
const TWICE_DAILY = { times: ['08:00', '20:00'] };
const MARK_MORNING = 'Mark Entecavir at 08:00 as taken';
const MORNING_ROW = /^Entecavir, 08:00/;

describe('marking a dose', () => {
  test('acceptance check 3: Taken at 08:30 records the dose and the ring shows 1 of 2', async () => {
    await renderPlan({ now: `${TODAY} 08:30`, medicine: TWICE_DAILY });

    await pressButton(MARK_MORNING);

    expect(screen.getByLabelText('Entecavir, 08:00, 0.5 mg, Taken at 08:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 2 taken')).toBeOnTheScreen();
  });

  test('acceptance check 4: a dose marked at 10:15 is late and counts toward adherence', async () => {
    await renderPlan({ now: `${TODAY} 10:15`, medicine: TWICE_DAILY });

    await pressButton(MARK_MORNING);
    expect(screen.getByLabelText('Entecavir, 08:00, 0.5 mg, Late at 10:15')).toBeOnTheScreen();

    await pressControl('tab', 'Trends');
    expect(screen.getByLabelText('Adherence 100%, 1 of 1 dose')).toBeOnTheScreen();
  });

  test('acceptance check 5: a follow-up fires at 08:15, and nothing after the mark', async () => {
    const { services } = await renderPlan({
      now: `${TODAY} 07:00`,
      medicine: { followUpMinutes: 15 },
    });
    await moveClock(services, `${TODAY} 08:14`);
    expect(services.notifier.deliveries).toHaveLength(1);

    await moveClock(services, `${TODAY} 08:15`);
    expect(services.notifier.deliveries).toHaveLength(2);

    await pressButton(MARK_MORNING);
    await moveClock(services, `${TODAY} 23:59`);
    expect(services.notifier.deliveries).toHaveLength(2);
  });

  test('Mark all records the doses that are due at one time', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:05`, medicine: TWICE_DAILY });
    await runAndSettle(() => addMedicine(services, buildMedicineInput({ name: 'Ursodiol' })));

    await pressButton('Mark all 2 doses at 08:00 as taken');

    expect(describeDoses(services, TODAY)).toEqual(['08:00 taken', '08:00 taken', '20:00 pending']);
  });

  test('plays a haptic', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:30` });
    await pressButton(MARK_MORNING);
    expect(services.device.hapticCount).toBe(1);
  });

  test('the toast’s Undo makes the dose pending again', async () => {
    await renderPlan({ now: `${TODAY} 08:30` });
    await pressButton(MARK_MORNING);
    await pressButton('Undo');
    expect(screen.getByLabelText('0 of 1 taken')).toBeOnTheScreen();
  });

  test('a failed write shows an error and leaves the dose pending', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:30` });
    services.sqlite.isWriteFailing = true;

    await pressButton(MARK_MORNING);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MARK_MORNING })).toBeOnTheScreen();
  });

  test('a notification action updates the open screen', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:01` });
    await runAndSettle(() => respondToLatest(services, 'taken'));
    expect(screen.getByLabelText('1 of 1 taken')).toBeOnTheScreen();
  });
});

describe('the dose sheet', () => {
  test.each(['press', 'longPress', 'accessibilityAction'])('opens on %s', async (eventName) => {
    await renderPlan({ now: `${TODAY} 08:30` });
    fireEvent(screen.getByRole('button', { name: MORNING_ROW }), eventName);
    expect(screen.getByText('0.5 mg · Scheduled for 08:00')).toBeOnTheScreen();
  });

  test('skips a dose', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:30` });
    await pressButton(MORNING_ROW);
    await pressButton('Mark as skipped');
    expect(describeDoses(services, TODAY)).toEqual(['08:00 skipped']);
  });

  test('undoes a skipped dose', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 08:30`, history: ['skipped'] });
    await pressButton(MORNING_ROW);
    await pressButton('Undo');
    expect(describeDoses(services, TODAY)).toEqual(['08:00 pending']);
  });

  test('changes the taken time, which turns a late dose into a taken one', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 11:00` });
    await pressButton(MARK_MORNING);
    await pressButton(MORNING_ROW);

    await pressButton('Change taken time, 11:00');
    await pickValue('08:05');

    expect(screen.getByRole('button', { name: 'Change taken time, 08:05' })).toBeOnTheScreen();
    expect(describeDoses(services, TODAY)).toEqual(['08:00 taken']);
  });

  test('explains why a future time is rejected', async () => {
    await renderPlan({ now: `${TODAY} 11:00` });
    await pressButton(MORNING_ROW);
    await pressButton('Enter the time taken');
    await pickValue('12:00');
    expect(screen.getByRole('alert')).toHaveTextContent(/still to come/);
  });
});

describe('the summary', () => {
  test('acceptance check 6: three met days, a missed day and two met days make a streak of 2', async () => {
    await renderPlan({
      addedAt: '2027-01-15 05:00',
      now: `${TODAY} 07:00`,
      history: ['taken', 'taken', 'taken', 'missed', 'taken', 'late'],
    });
    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });

  test('the countdown runs while the screen is open', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 06:30` });
    expect(screen.getByText('in 1 h 30 min')).toBeOnTheScreen();
    await moveClock(services, `${TODAY} 08:00`);
    expect(screen.getByText('08:00 · Due now')).toBeOnTheScreen();
  });

  test('the screen rolls over at midnight', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 23:59`, history: ['taken'] });

    await moveClock(services, '2027-01-22 00:00');

    expect(screen.getByText('Friday 22 January')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 1 taken')).toBeOnTheScreen();
  });

  test('last night’s open dose is listed under yesterday’s time', async () => {
    await renderPlan({
      addedAt: `${TODAY} 05:00`,
      now: '2027-01-22 00:10',
      medicine: { times: ['23:50'] },
    });
    expect(screen.getByText('Yesterday 23:50 · Due now')).toBeOnTheScreen();
  });

  test('a run of earlier taken doses is collapsed until it is tapped', async () => {
    await renderPlan({
      now: `${TODAY} 15:00`,
      medicine: { times: ['08:00', '10:00', '12:00', '20:00'] },
      history: ['taken', 'late', 'taken'],
    });
    expect(screen.queryByRole('button', { name: MORNING_ROW })).toBeNull();

    await pressButton('3 earlier doses taken');

    expect(screen.getByRole('button', { name: MORNING_ROW })).toBeOnTheScreen();
  });

  test('a dose shows its medicine’s notes', async () => {
    await renderPlan({ now: `${TODAY} 07:00`, medicine: { notes: 'Fasting' } });
    expect(screen.getByText('0.5 mg · Fasting')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('nothing due today', async () => {
    await renderPlan({ now: `${TODAY} 07:00`, medicine: { weekdays: [1] } });
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expect(screen.getByText('in 4 days')).toBeOnTheScreen();
  });

  test('the plan has ended', async () => {
    await renderPlan({
      addedAt: '2027-01-19 05:00',
      now: `${TODAY} 07:00`,
      medicine: { endDate: '2027-01-20' },
    });
    expect(screen.getByText('Your plan has ended')).toBeOnTheScreen();
  });

  test('all medicines paused', async () => {
    const { services, medicineId } = await renderPlan({ now: `${TODAY} 07:00` });
    await runAndSettle(() => pauseMedicine(services, medicineId));
    expect(screen.getByText('All medicines are paused')).toBeOnTheScreen();
  });

  test('a permission revoked in the background shows a banner that opens the settings', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 07:00` });
    services.notifier.permission = 'denied';
    await runAndSettle(() => services.device.enterForeground());

    await pressButton(/^Reminders are off/);

    expect(services.device.openedSettingsPages).toEqual(['notifications']);
  });

  test('inexact alarms show a banner that opens the alarm settings', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 07:00` });
    services.notifier.canScheduleExactly = false;
    await runAndSettle(() => services.device.enterForeground());

    await pressButton(/^Reminders may come late/);

    expect(services.device.openedSettingsPages).toEqual(['alarms']);
  });

  test('a scheduling failure shows a banner until a retry succeeds', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 07:00` });
    services.notifier.isSchedulingFailing = true;
    await runAndSettle(() => services.device.enterForeground());

    services.notifier.isSchedulingFailing = false;
    await pressButton(/^Some reminders could not be set/);

    expect(screen.queryByText(/^Some reminders could not be set/)).toBeNull();
  });

  test('a load failure shows an error until a retry succeeds', async () => {
    const { services } = await renderPlan({ now: `${TODAY} 07:00` });
    services.sqlite.isReadFailing = true;
    await moveClock(services, `${TODAY} 07:01`);
    expect(screen.getByText('Today’s doses could not be loaded')).toBeOnTheScreen();

    services.sqlite.isReadFailing = false;
    await pressButton('Retry');

    expect(screen.getByLabelText('0 of 1 taken')).toBeOnTheScreen();
  });
});
