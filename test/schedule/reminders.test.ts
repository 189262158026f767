import { markDose, setDoseStates, undoDose } from '@/services/doses';
import { addMedicine, loadMedicines } from '@/services/medicines';
import { updateSettings } from '@/services/settings';
import { syncSchedule } from '@/services/sync-schedule';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlan,
  formatInstant,
  getDose,
  listReminderTimes,
  reopenAt,
} from '../support/schedule-driver';
import {
  createTestServices,
  launchServices,
  parseDateTime,
  setClock,
  waitUntilIdle,
} from '../support/test-services';

const TODAY = '2027-01-21';
const FIVE_TIMES = ['08:00', '11:00', '14:00', '17:00', '20:00'];
const REFILL_NOTICE = 'Open Jadewell to keep reminders coming';

async function createBusyPlan() {
  const { services } = await createPlan(`${TODAY} 07:00`, {
    times: FIVE_TIMES,
    followUpMinutes: 15,
  });
  addMedicine(
    services,
    buildMedicineInput({ name: 'Ursodiol', times: FIVE_TIMES, followUpMinutes: 15 }),
  );
  await waitUntilIdle(services);
  return services;
}

describe('the plan', () => {
  test('holds the 60 nearest notifications', async () => {
    const { scheduled } = (await createBusyPlan()).notifier;
    expect(scheduled).toHaveLength(60);
    expect(formatInstant(scheduled.at(-1)!.fireAt)).toBe('2027-01-23 20:15');
  });

  test('has the same ids in a new process', async () => {
    const services = await createBusyPlan();
    const expectedNotifications = services.notifier.scheduled;
    await services.notifier.cancelAll();

    await syncSchedule(await launchServices(services));

    expect(services.notifier.scheduled).toEqual(expectedNotifications);
  });

  test('asks to open the app in the last dose reminders only', async () => {
    const { scheduled } = (await createBusyPlan()).notifier;
    const noticeTimes = scheduled
      .filter(({ payload }) => payload.body.includes(REFILL_NOTICE))
      .map(({ fireAt }) => formatInstant(fireAt));
    expect(noticeTimes).toEqual(['2027-01-23 14:00', '2027-01-23 17:00', '2027-01-23 20:00']);
  });

  test('does not ask to open the app when the plan ends anyway', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`, { endDate: '2027-01-23' });
    expect(services.notifier.scheduled.map(({ payload }) => payload.body)).toEqual(
      Array(3).fill('0.5 mg'),
    );
  });

  test('reminds of the first dose of a medicine that starts after the generated days', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`, { startDate: '2027-03-01' });
    await setClock(services, '2027-03-01 08:00');
    expect(services.notifier.deliveries.map(({ payload }) => payload.body)).toEqual([
      REFILL_NOTICE,
    ]);
  });

  test('replaces that reminder once the first dose is generated', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`, { startDate: '2027-03-01' });
    await reopenAt(services, '2027-02-15 07:00');
    expect(services.notifier.scheduled.map(({ payload }) => payload.category)).toEqual(['dose']);
  });

  test('stores the notification ids on the dose', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`, { followUpMinutes: 15 });
    const expectedIds = services.notifier.scheduled.slice(0, 2).map(({ id }) => id);
    expect(getDose(services, `${TODAY} 08:00`).notificationIds).toEqual(expectedIds);
  });
});

describe('the text', () => {
  test('shows the time and amount and no name by default', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    expect(services.notifier.scheduled[0]!.payload).toMatchObject({
      title: 'Time for your 08:00 dose',
      body: '0.5 mg',
    });
  });

  test('numbers doses that share a time', async () => {
    const { scheduled } = (await createBusyPlan()).notifier;
    const bodies = scheduled.slice(0, 2).map(({ payload }) => payload.body);
    expect(bodies.sort()).toEqual(['0.5 mg · 1 of 2', '0.5 mg · 2 of 2']);
  });

  test('names the medicine once the setting is on', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    await updateSettings(services, { namesInReminders: true });
    await waitUntilIdle(services);
    expect(services.notifier.scheduled[0]!.payload.body).toBe('Entecavir · 0.5 mg');
  });

  test('follows the sound setting', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    await updateSettings(services, { reminderSound: false });
    await waitUntilIdle(services);
    expect(services.notifier.scheduled.some(({ payload }) => payload.sound)).toBe(false);
  });
});

describe('marking', () => {
  test.each(['taken', 'skipped'] as const)(
    'a %s dose loses its follow-up and its delivered notification',
    async (state) => {
      const { services } = await createPlan(`${TODAY} 07:00`, { followUpMinutes: 15 });
      await setClock(services, `${TODAY} 08:05`);

      setDoseStates(services, [getDose(services, `${TODAY} 08:00`).id], state);

      expect(await listReminderTimes(services, TODAY)).toEqual([]);
      expect(services.notifier.tray.size).toBe(0);
    },
  );

  test('undo restores the notifications that are still in the future', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`, { followUpMinutes: 15 });
    await setClock(services, `${TODAY} 08:05`);
    const doseId = getDose(services, `${TODAY} 08:00`).id;
    markDose(services, doseId);
    await waitUntilIdle(services);

    undoDose(services, doseId);

    expect(await listReminderTimes(services, TODAY)).toEqual(['08:15']);
  });
});

describe('the operating system', () => {
  test('a full sync revives alarms that were dropped but are still listed', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    services.notifier.dropAlarms();
    await syncSchedule(services, 'full');
    await setClock(services, `${TODAY} 08:00`);
    expect(services.notifier.deliveries).toHaveLength(1);
  });

  test('notifications that are too old to act on leave the tray', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    await reopenAt(services, '2027-01-26 09:00');
    const trayTimes = [...services.notifier.tray.values()].map(({ fireAt }) =>
      formatInstant(fireAt),
    );
    expect(trayTimes).toEqual(['2027-01-26 08:00']);
  });

  test('a due reminder that has not been delivered yet is not cancelled', async () => {
    const { services } = await createPlan(`${TODAY} 07:00`);
    services.notifier.isDeliveryDelayed = true;
    await reopenAt(services, `${TODAY} 08:03`);
    expect(await listReminderTimes(services, TODAY)).toEqual(['08:00']);
  });

  test('a dose added two seconds before its time is still reminded', async () => {
    const services = await createTestServices(undefined, {
      now: parseDateTime(`${TODAY} 08:00`) - 2000,
    });
    addMedicine(services, buildMedicineInput());
    await setClock(services, `${TODAY} 08:01`);
    expect(services.notifier.deliveries).toHaveLength(1);
  });

  test('nothing is scheduled without the permission', async () => {
    const services = await createTestServices();
    services.notifier.permission = 'denied';
    addMedicine(services, buildMedicineInput());
    await waitUntilIdle(services);
    expect(services.notifier.scheduled).toEqual([]);
  });

  test('a permission granted later is picked up by the next full sync', async () => {
    const services = await createTestServices();
    services.notifier.permission = 'denied';
    addMedicine(services, buildMedicineInput());
    await waitUntilIdle(services);

    services.notifier.permission = 'granted';
    await syncSchedule(services, 'full');

    expect(services.notifier.scheduled).toHaveLength(15);
  });

  test('a scheduling failure is logged and keeps the record', async () => {
    const services = await createTestServices();
    services.notifier.isSchedulingFailing = true;
    addMedicine(services, buildMedicineInput());
    await waitUntilIdle(services);

    expect(loadMedicines(services)).toHaveLength(1);
    expect(services.logger.entries[0]?.operation).toBe('scheduleNotification');
    expect(services.reminderStore.getState().hasSyncFailed).toBe(true);
  });

  test('a scheduling failure is retried at the next sync', async () => {
    const services = await createTestServices();
    services.notifier.isSchedulingFailing = true;
    addMedicine(services, buildMedicineInput());
    await waitUntilIdle(services);

    services.notifier.isSchedulingFailing = false;
    await syncSchedule(services);

    expect(services.notifier.scheduled).toHaveLength(15);
    expect(services.reminderStore.getState().hasSyncFailed).toBe(false);
  });
});
