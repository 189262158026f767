import { createServices } from '@/services/create-services';
import { undoDose } from '@/services/doses';
import { addMedicine } from '@/services/medicines';
import { syncSchedule } from '@/services/sync-schedule';
import { loadTodayOverview } from '@/services/today';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlan,
  describeDoses,
  getDose,
  listReminderTimes,
  respondToLatest,
} from '../support/schedule-driver';
import { launchServices, setClock } from '../support/test-services';

const TODAY = '2027-01-21';

async function createDueReminder(overrides = {}) {
  const { services } = await createPlan(`${TODAY} 07:00`, overrides);
  await setClock(services, `${TODAY} 08:02`);
  return services;
}

test('Taken marks the dose and cancels its follow-up in a new process with no UI', async () => {
  const services = await createDueReminder({ followUpMinutes: 15 });
  createServices(services);

  await respondToLatest(services, 'taken');

  expect(describeDoses(services, TODAY)).toEqual(['08:00 taken']);
  await setClock(services, `${TODAY} 09:00`);
  expect(services.notifier.deliveries).toHaveLength(1);
});

test('an action applies to its own dose only', async () => {
  const { services } = await createPlan(`${TODAY} 07:00`);
  addMedicine(services, buildMedicineInput({ name: 'Ursodiol' }));
  await setClock(services, `${TODAY} 08:02`);

  await respondToLatest(services, 'taken');

  expect(describeDoses(services, TODAY).sort()).toEqual(['08:00 pending', '08:00 taken']);
});

test('Snooze reminds ten minutes after the tap', async () => {
  const services = await createDueReminder();
  await respondToLatest(services, 'snooze');
  expect(await listReminderTimes(services, TODAY)).toEqual(['08:12']);
});

test('each new Snooze reminds ten minutes after its own tap', async () => {
  const services = await createDueReminder();
  await respondToLatest(services, 'snooze');
  await setClock(services, `${TODAY} 08:20`);
  await respondToLatest(services, 'snooze');
  expect(await listReminderTimes(services, TODAY)).toEqual(['08:30']);
});

test('a snooze survives a relaunch', async () => {
  const services = await createDueReminder();
  await respondToLatest(services, 'snooze');
  await services.notifier.cancelAll();
  await syncSchedule(await launchServices(services), 'full');
  expect(await listReminderTimes(services, TODAY)).toEqual(['08:12']);
});

test('a repeated Snooze response does not move the snooze', async () => {
  const services = await createDueReminder();
  const response = await respondToLatest(services, 'snooze');
  await setClock(services, `${TODAY} 08:07`);
  await services.notifier.sendResponse(response);
  expect(await listReminderTimes(services, TODAY)).toEqual(['08:12']);
});

test('a Taken response repeated after a relaunch does not redo an undone mark', async () => {
  const services = await createDueReminder();
  const response = await respondToLatest(services, 'taken');
  undoDose(services, getDose(services, `${TODAY} 08:00`).id);
  await syncSchedule(services);

  await launchServices(services);
  await services.notifier.sendResponse(response);

  expect(describeDoses(services, TODAY)).toEqual(['08:00 pending']);
});

test('an action refills the notification slots', async () => {
  const times = ['08:00', '11:00', '14:00', '17:00', '20:00'];
  const { services } = await createPlan(`${TODAY} 07:00`, { times, followUpMinutes: 15 });
  await setClock(services, '2027-01-24 08:02');
  await respondToLatest(services, 'taken');
  expect(services.notifier.scheduled).toHaveLength(60);
});

describe('after the dose’s day has closed', () => {
  async function createEveningReminder(now: string) {
    const { services } = await createPlan(`${TODAY} 07:00`, { times: ['22:00'] });
    await setClock(services, now);
    return services;
  }

  test('Taken within six hours records a late dose', async () => {
    const services = await createEveningReminder('2027-01-22 04:00');
    await respondToLatest(services, 'taken');
    expect(describeDoses(services, TODAY)).toEqual(['22:00 late']);
  });

  test('Snooze within six hours still reminds', async () => {
    const services = await createEveningReminder('2027-01-22 01:00');
    await respondToLatest(services, 'snooze');
    expect(await listReminderTimes(services, '2027-01-22')).toEqual(['01:10', '22:00']);
  });

  test('Taken after six hours records nothing and offers that day', async () => {
    const services = await createEveningReminder('2027-01-22 04:01');
    await respondToLatest(services, 'taken');
    expect(describeDoses(services, TODAY)).toEqual(['22:00 missed']);
    expect(loadTodayOverview(services).expiredActionDate).toBe(TODAY);
  });
});

test('Taken records a delivered dose whose day a flight west has put in the future', async () => {
  const services = await createDueReminder();
  await setClock(services, '2027-01-20 23:30');
  await respondToLatest(services, 'taken');
  expect(describeDoses(services, TODAY)).toEqual(['08:00 taken']);
});

test('an action that cannot be saved is reported by a notification', async () => {
  const services = await createDueReminder();
  services.sqlite.isWriteFailing = true;

  await respondToLatest(services, 'taken');
  await setClock(services, `${TODAY} 08:03`);

  expect(services.notifier.deliveries.at(-1)?.payload.title).toBe('That was not saved');
});

test('a tap asks for the dose’s day and records nothing', async () => {
  const services = await createDueReminder();
  await respondToLatest(services, 'open');
  expect(services.openRequestStore.getState().target).toEqual({ type: 'day', date: TODAY });
  expect(describeDoses(services, TODAY)).toEqual(['08:00 pending']);
});
