import { addMedicine } from '@/services/medicines';
import { syncSchedule } from '@/services/sync-schedule';
import { watchSchedule } from '@/services/watch-schedule';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlan,
  describeDoses,
  listAllDoses,
  listReminderTimes,
  reopenAt,
} from '../support/schedule-driver';
import {
  createTestServices,
  parseDateTime,
  setClock,
  waitUntilIdle,
} from '../support/test-services';
import { updateSettings } from '@/services/settings';

const listPlannedDates = (services) => listAllDoses(services).map((dose) => dose.plannedDate);

describe('syncSchedule', () => {
  test('concurrent calls generate each dose once', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    services.clock.setTime(parseDateTime('2027-01-24 07:00'));

    await Promise.all([
      syncSchedule(services),
      syncSchedule(services, 'full'),
      syncSchedule(services),
    ]);

    expect(listAllDoses(services)).toHaveLength(18);
    expect(services.logger.entries).toEqual([]);
  });

  test('runs at midnight while the app is open', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    watchSchedule(services, () => undefined);

    await setClock(services, '2027-01-22 00:00');

    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 missed']);
    expect(listPlannedDates(services).at(-1)).toBe('2027-02-05');
  });

  test('runs at the day boundary while the app is open', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    await updateSettings(services, { dayBoundaryHour: 4 });
    watchSchedule(services, () => undefined);
    await setClock(services, '2027-01-22 03:59');
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 pending']);

    await setClock(services, '2027-01-22 04:00');

    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 missed']);
  });

  test('closes a late-evening dose while the app stays open', async () => {
    const { services } = await createPlan('2027-01-21 07:00', { times: ['23:50'] });
    watchSchedule(services, () => undefined);
    await setClock(services, '2027-01-22 00:00');

    await setClock(services, '2027-01-22 00:51');

    expect(describeDoses(services, '2027-01-21')).toEqual(['23:50 missed']);
  });

  test('runs on each return to the foreground', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    watchSchedule(services, () => undefined);
    await waitUntilIdle(services);
    await services.notifier.cancelAll();

    services.device.enterForeground();

    expect(await listReminderTimes(services, '2027-01-21')).toEqual(['08:00']);
  });

  test('keeps the existing reminders when new doses cannot be stored', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    await services.notifier.cancelAll();
    services.sqlite.isWriteFailing = true;

    await reopenAt(services, '2027-01-22 07:00');

    expect(await listReminderTimes(services, '2027-01-22')).toEqual(['08:00']);
    expect(services.reminderStore.getState().hasSyncFailed).toBe(true);
  });
});

describe('generation', () => {
  test('covers today and the next 14 days', async () => {
    const { services } = await createPlan('2027-01-21 07:00');
    const dates = listPlannedDates(services);
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-01-21', '2027-02-04', 15]);
  });

  test('leaves 20 missed days after 20 days without a launch', async () => {
    const { services } = await createPlan('2027-01-21 07:00');

    await reopenAt(services, '2027-02-10 07:00');

    const pastDoses = listAllDoses(services).filter((dose) => dose.doseDate < '2027-02-10');
    expect(pastDoses.map((dose) => dose.state)).toEqual(Array(20).fill('missed'));
  });

  test('creates nothing before the day a medicine is added', async () => {
    const { services } = await createPlan('2027-01-21 07:00', { startDate: '2020-05-01' });
    expect(listPlannedDates(services)[0]).toBe('2027-01-21');
  });

  test('lists the passed times of the first day without notifying for them', async () => {
    const { services } = await createPlan('2027-01-21 15:00', { times: ['08:00', '20:00'] });
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 pending', '20:00 pending']);
    expect(await listReminderTimes(services, '2027-01-21')).toEqual(['20:00']);
  });

  test('includes the end date', async () => {
    const { services } = await createPlan('2027-01-21 07:00', { endDate: '2027-01-22' });
    expect(listPlannedDates(services)).toEqual(['2027-01-21', '2027-01-22']);
  });

  test('treats weekday 1 as Monday', async () => {
    const { services } = await createPlan('2027-01-21 07:00', { weekdays: [1] });
    expect(listPlannedDates(services)).toEqual(['2027-01-25', '2027-02-01']);
  });

  test('reaches a start date beyond the horizon', async () => {
    const { services } = await createPlan('2027-01-21 07:00', { startDate: '2027-03-01' });
    await reopenAt(services, '2027-02-15 07:00');
    expect(listPlannedDates(services)).toEqual(['2027-03-01']);
  });

  test('a failed write stores neither the medicine nor any dose', async () => {
    const services = await createTestServices();
    services.sqlite.onQuery = (sql) => {
      if (sql.startsWith('insert into "doses"')) throw new Error('Disk full.');
    };

    expect(() => addMedicine(services, buildMedicineInput())).toThrow('Disk full.');

    const { rows } = services.getDatabase().connection.executeQuery('select * from medicines');
    expect(rows).toEqual([]);
  });
});
