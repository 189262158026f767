import { createFormatter } from '@/models/formatter';
import { describeEditEffect } from '@/models/medicine-edit';
import { setDoseStates, undoDose } from '@/services/doses';
import { editMedicine, loadMedicineWithDoses } from '@/services/medicines';
import { getScheduleTime } from '@/services/schedule-time';
import { updateDose } from '@/storage/dose-repository';
import { medicinePauses } from '@/storage/schema/medicines';

import { BRITISH_LOCALE } from '../fakes/fake-device';
import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlan,
  createPlanAt,
  describeDoses,
  getDose,
  listAllDoses,
  listReminderTimes,
  reopenAt,
  respondToLatest,
} from '../support/schedule-driver';
import { parseDateTime, waitUntilIdle } from '../support/test-services';

const TODAY = '2027-01-21';
const TOMORROW = '2027-01-22';

describe('editing the times', () => {
  test.each([
    [
      'moving a taken dose later adds none',
      '08:30',
      ['08:00'],
      ['08:00'],
      ['09:00'],
      ['08:00 taken'],
    ],
    [
      'moving tonight’s dose to a passed time keeps it',
      '15:00',
      ['20:00'],
      [],
      ['08:00'],
      ['20:00 pending'],
    ],
    ['moving a future dose replaces it', '15:00', ['20:00'], [], ['21:00'], ['21:00 pending']],
    [
      'an added time joins today',
      '10:00',
      ['08:00', '20:00'],
      ['08:00'],
      ['08:00', '14:00', '20:00'],
      ['08:00 taken', '14:00 pending', '20:00 pending'],
    ],
    [
      'the remainder is filled latest first',
      '10:00',
      ['08:00', '20:00'],
      ['08:00'],
      ['12:00', '21:00'],
      ['08:00 taken', '21:00 pending'],
    ],
    [
      'a removed time leaves today',
      '10:00',
      ['08:00', '20:00'],
      ['08:00'],
      ['08:00'],
      ['08:00 taken'],
    ],
    [
      'a dose taken early counts toward the total',
      '10:00',
      ['20:00'],
      ['20:00'],
      ['21:00'],
      ['20:00 taken'],
    ],
  ])('%s', async (_, now, oldTimes, takenTimes, newTimes, expectedDoses) => {
    const { services, medicineId } = await createPlanAt(now, oldTimes, takenTimes);

    editMedicine(services, medicineId, buildMedicineInput({ times: newTimes }));

    expect(describeDoses(services, TODAY)).toEqual(expectedDoses);
    expect(describeDoses(services, TOMORROW)).toEqual(newTimes.map((time) => `${time} pending`));
  });

  test('tonight’s kept dose keeps its reminder', async () => {
    const { services, medicineId } = await createPlanAt('15:00', ['20:00']);
    editMedicine(services, medicineId, buildMedicineInput({ times: ['08:00'] }));
    expect(await listReminderTimes(services, TODAY)).toEqual(['20:00']);
  });

  test('an overdue dose whose time moved later is reminded at the new time', async () => {
    const { services, medicineId } = await createPlanAt('08:30', ['08:00']);

    editMedicine(services, medicineId, buildMedicineInput({ times: ['09:00'] }));

    expect(describeDoses(services, TODAY)).toEqual(['08:00 pending']);
    expect(await listReminderTimes(services, TODAY)).toEqual(['09:00']);
  });

  test('a postponed dose has its follow-up after the new time', async () => {
    const { services, medicineId } = await createPlanAt('08:05', ['08:00']);
    editMedicine(
      services,
      medicineId,
      buildMedicineInput({ times: ['20:00'], followUpMinutes: 15 }),
    );
    expect(await listReminderTimes(services, TODAY)).toEqual(['20:00', '20:15']);
  });

  test('a snooze keeps the reminder of a postponed dose', async () => {
    const { services, medicineId } = await createPlanAt('08:05', ['08:00']);
    editMedicine(services, medicineId, buildMedicineInput({ times: ['20:00'] }));
    await respondToLatest(services, 'snooze');
    expect(await listReminderTimes(services, TODAY)).toEqual(['08:15', '20:00']);
  });

  test('a postponed dose is reminded with its new time and amount', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['08:00']);
    editMedicine(services, medicineId, buildMedicineInput({ times: ['20:00'], doseAmount: 1 }));
    await waitUntilIdle(services);
    expect(services.notifier.scheduled[0]?.payload).toMatchObject({
      title: 'Time for your 20:00 dose',
      body: '1 mg',
    });
  });

  test('removing a skipped time keeps the day’s other dose', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['08:00', '20:00']);
    setDoseStates(services, [getDose(services, `${TODAY} 08:00`).id], 'skipped');
    editMedicine(services, medicineId, buildMedicineInput({ times: ['20:00'] }));
    expect(describeDoses(services, TODAY)).toEqual(['08:00 skipped', '20:00 pending']);
  });

  test('the editor’s note names the next dose and the first one on the new schedule', async () => {
    const { services, medicineId } = await createPlanAt('15:00', ['20:00']);
    const note = describeEditEffect(
      loadMedicineWithDoses(services, medicineId)!,
      buildMedicineInput({ times: ['08:00'] }),
      getScheduleTime(services),
      createFormatter(BRITISH_LOCALE),
    );
    expect(note).toContain('next dose, today at 20:00');
    expect(note).toContain('new schedule is tomorrow at 08:00');
  });
});

describe('editing other fields', () => {
  test('a new name and amount reach future doses only', async () => {
    const times = ['08:00', '20:00'];
    const { services, medicineId } = await createPlanAt('10:00', times, ['08:00']);

    editMedicine(
      services,
      medicineId,
      buildMedicineInput({ times, name: 'Tenofovir', doseAmount: 25 }),
    );

    expect(getDose(services, `${TODAY} 08:00`)).toMatchObject({
      medicineName: 'Entecavir',
      doseAmount: 0.5,
    });
    expect(getDose(services, `${TODAY} 20:00`)).toMatchObject({
      medicineName: 'Tenofovir',
      doseAmount: 25,
    });
  });

  test('a future dose keeps its snooze', async () => {
    const { services, medicineId } = await createPlanAt('07:00', ['08:00']);
    const snoozedUntil = parseDateTime(`${TODAY} 08:10`);
    updateDose(services.getDatabase(), getDose(services, `${TODAY} 08:00`).id, { snoozedUntil });

    editMedicine(services, medicineId, buildMedicineInput({ doseAmount: 1 }));

    expect(await listReminderTimes(services, TODAY)).toEqual(['08:00', '08:10']);
  });

  test('extending an end date that has passed creates no backlog', async () => {
    const { services, medicineId } = await createPlan(`${TODAY} 05:00`, { endDate: TODAY });
    await reopenAt(services, '2027-01-25 05:00');

    editMedicine(services, medicineId, buildMedicineInput({ endDate: '2027-01-25' }));

    expect(listAllDoses(services).map((dose) => dose.plannedDate)).toEqual([TODAY, '2027-01-25']);
  });

  test('restarting an ended medicine records the gap as a pause', async () => {
    const { services, medicineId } = await createPlan(`${TODAY} 05:00`, { endDate: TODAY });
    await reopenAt(services, '2027-03-01 05:00');

    editMedicine(services, medicineId, buildMedicineInput({ endDate: null }));

    expect(services.getDatabase().select().from(medicinePauses).all()).toMatchObject([
      { startedAt: parseDateTime(`${TOMORROW} 00:00`), endedAt: parseDateTime('2027-03-01 05:00') },
    ]);
  });

  test('a dose taken early and then undone gets the amount of an edit in between', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['20:00'], ['20:00']);
    editMedicine(services, medicineId, buildMedicineInput({ times: ['20:00'], doseAmount: 1 }));
    undoDose(services, getDose(services, `${TODAY} 20:00`).id);
    expect(getDose(services, `${TODAY} 20:00`)).toMatchObject({ state: 'pending', doseAmount: 1 });
  });

  test('turning reminders off cancels them and keeps the doses', async () => {
    const { services, medicineId } = await createPlanAt('07:00', ['08:00']);
    editMedicine(services, medicineId, buildMedicineInput({ remindersOn: false }));
    await waitUntilIdle(services);
    expect([services.notifier.scheduled.length, listAllDoses(services).length]).toEqual([0, 15]);
  });

  test('a shorter follow-up that has already passed cancels the longer one', async () => {
    const { services, medicineId } = await createPlan(`${TODAY} 05:00`, { followUpMinutes: 60 });
    await reopenAt(services, `${TODAY} 08:20`);
    editMedicine(services, medicineId, buildMedicineInput({ followUpMinutes: 10 }));
    expect(await listReminderTimes(services, TODAY)).toEqual([]);
  });
});
