import { markDose } from '@/services/doses';
import { addMedicine, editMedicine } from '@/services/medicines';
import { updateSettings } from '@/services/settings';

import { buildMedicineInput } from '../support/medicine-builders';
import {
  createPlan,
  describeDoses,
  getDose,
  listAllDoses,
  reopenAt,
} from '../support/schedule-driver';
import { createTestServices, waitUntilIdle } from '../support/test-services';

async function setBoundary(services, dayBoundaryHour: number) {
  await updateSettings(services, { dayBoundaryHour });
  await waitUntilIdle(services);
}

async function createPlanWithBoundary(now: string, overrides) {
  const services = await createTestServices(now);
  await setBoundary(services, 4);
  return { services, medicineId: addMedicine(services, buildMedicineInput(overrides)) };
}

test('with boundary 4, a 01:00 dose belongs to the previous day', async () => {
  const { services } = await createPlanWithBoundary('2027-01-21 15:00', { times: ['01:00'] });
  expect(listAllDoses(services)[0]).toMatchObject({
    plannedDate: '2027-01-22',
    doseDate: '2027-01-21',
  });
});

test('weekdays match the calendar date, not the dose day', async () => {
  const { services } = await createPlanWithBoundary('2027-01-21 15:00', {
    times: ['01:00'],
    weekdays: [1],
  });
  expect(listAllDoses(services)[0]).toMatchObject({
    plannedDate: '2027-01-25',
    doseDate: '2027-01-24',
  });
});

test('a boundary change adds, drops and moves no dose', async () => {
  const { services } = await createPlan('2027-01-21 15:00', { times: ['01:00', '20:00'] });
  const listTimes = () => listAllDoses(services).map(({ id, scheduledAt }) => [id, scheduledAt]);
  const expectedTimes = listTimes();

  await setBoundary(services, 4);

  expect(listTimes()).toEqual(expectedTimes);
  expect(getDose(services, '2027-01-22 01:00').doseDate).toBe('2027-01-21');
});

test('a boundary change never regroups a dose into a closed day', async () => {
  const { services } = await createPlan('2027-01-21 15:00', { times: ['01:00'] });
  await setBoundary(services, 4);
  expect(getDose(services, '2027-01-21 01:00')).toMatchObject({
    doseDate: '2027-01-21',
    state: 'pending',
  });
});

test('a boundary change leaves a recorded dose in its day', async () => {
  const { services } = await createPlanWithBoundary('2027-01-21 15:00', { times: ['01:00'] });
  await reopenAt(services, '2027-01-22 01:05');
  markDose(services, getDose(services, '2027-01-22 01:00').id);

  await setBoundary(services, 0);

  expect(describeDoses(services, '2027-01-21')).toEqual(['01:00 taken']);
});

test('an edit after a boundary change keeps the coming night’s dose', async () => {
  const { services, medicineId } = await createPlan('2027-01-21 15:00', { times: ['01:00'] });
  await setBoundary(services, 4);

  editMedicine(services, medicineId, buildMedicineInput({ times: ['01:00'], notes: 'Fasting' }));

  expect(getDose(services, '2027-01-22 01:00').state).toBe('pending');
});

test('moving a dose from after midnight to the evening keeps one dose a night', async () => {
  const { services, medicineId } = await createPlanWithBoundary('2027-01-20 15:00', {
    times: ['01:00'],
  });
  await reopenAt(services, '2027-01-21 15:00');

  editMedicine(services, medicineId, buildMedicineInput({ times: ['23:00'] }));

  expect(describeDoses(services, '2027-01-21')).toEqual(['23:00 pending']);
});
