import { undoDose } from '@/services/doses';
import {
  deleteMedicine,
  editMedicine,
  loadMedicines,
  pauseMedicine,
  resumeMedicine,
} from '@/services/medicines';
import { medicinePauses } from '@/storage/schema/medicines';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlanAt,
  describeDoses,
  getDose,
  listAllDoses,
  reopenAt,
  respondToLatest,
} from '../support/schedule-driver';
import { parseDateTime, waitUntilIdle } from '../support/test-services';

const TODAY = '2027-01-21';

describe.each([
  ['pausing', pauseMedicine],
  ['deleting', deleteMedicine],
])('%s', (_, stopMedicine) => {
  test('removes future pending doses and keeps the past ones', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['08:00', '20:00'], ['08:00']);
    stopMedicine(services, medicineId);
    expect(listAllDoses(services).map((dose) => dose.state)).toEqual(['taken']);
  });

  test('cancels every notification, snoozes included', async () => {
    const { services, medicineId } = await createPlanAt('08:01', ['08:00', '20:00']);
    await respondToLatest(services, 'snooze');

    stopMedicine(services, medicineId);
    await waitUntilIdle(services);

    expect(services.notifier.scheduled).toEqual([]);
  });

  test('dismisses a delivered notification', async () => {
    const { services, medicineId } = await createPlanAt('08:01', ['08:00']);
    stopMedicine(services, medicineId);
    await waitUntilIdle(services);
    expect(services.notifier.tray.size).toBe(0);
  });

  test('removes a dose taken early once it is undone', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['20:00'], ['20:00']);
    stopMedicine(services, medicineId);
    undoDose(services, getDose(services, `${TODAY} 20:00`).id);
    expect(listAllDoses(services)).toEqual([]);
  });

  test('generates nothing afterwards', async () => {
    const { services, medicineId } = await createPlanAt('07:00', ['08:00']);
    stopMedicine(services, medicineId);
    await reopenAt(services, '2027-03-01 07:00');
    expect(listAllDoses(services)).toEqual([]);
  });
});

test('a deleted medicine leaves the list', async () => {
  const { services, medicineId } = await createPlanAt('07:00', ['08:00']);
  deleteMedicine(services, medicineId);
  expect(loadMedicines(services)).toEqual([]);
});

describe('resuming', () => {
  test('generates from now, with no backlog', async () => {
    const { services, medicineId } = await createPlanAt('07:00', ['08:00', '20:00']);
    pauseMedicine(services, medicineId);
    await reopenAt(services, '2027-03-01 12:00');

    resumeMedicine(services, medicineId);

    expect(listAllDoses(services)[0]).toMatchObject({
      plannedDate: '2027-03-01',
      plannedTime: '20:00',
    });
  });

  test('on the day of the pause stays within the daily total', async () => {
    const { services, medicineId } = await createPlanAt('10:00', ['08:00'], ['08:00']);
    pauseMedicine(services, medicineId);
    editMedicine(services, medicineId, buildMedicineInput({ times: ['20:00'] }));

    resumeMedicine(services, medicineId);

    expect(describeDoses(services, TODAY)).toEqual(['08:00 taken']);
  });

  test('records the span of the pause', async () => {
    const { services, medicineId } = await createPlanAt('07:00', ['08:00']);
    pauseMedicine(services, medicineId);
    await reopenAt(services, '2027-01-24 12:00');
    resumeMedicine(services, medicineId);

    expect(services.getDatabase().select().from(medicinePauses).all()).toMatchObject([
      { startedAt: parseDateTime(`${TODAY} 07:00`), endedAt: parseDateTime('2027-01-24 12:00') },
    ]);
  });
});
