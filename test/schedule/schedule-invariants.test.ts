import * as fc from 'fast-check';

import { DOSE_STATES, type Dose } from '@/models/dose';
import { getDoseDate } from '@/models/dose-day';
import { groupBy } from '@/models/group-by';
import { HOUR_MS, MINUTE_MS } from '@/models/local-date';
import { EVERY_WEEKDAY } from '@/models/medicine';
import { markDose, setDoseStates, undoDose } from '@/services/doses';
import {
  addMedicine,
  deleteMedicine,
  editMedicine,
  loadMedicines,
  pauseMedicine,
  resumeMedicine,
} from '@/services/medicines';
import { getScheduleTime } from '@/services/schedule-time';
import { updateSettings } from '@/services/settings';
import { syncSchedule } from '@/services/sync-schedule';
import { loadDayCounts, loadTodayOverview } from '@/services/today';

import { buildMedicineInput } from '../support/medicine-builders';
import { listAllDoses } from '../support/schedule-driver';
import {
  createTestServices,
  launchServices,
  waitUntilIdle,
  type TestServices,
} from '../support/test-services';

/** Shortly before the DST changes of New York and Berlin. */
const START_TIMES = [
  '2027-03-13 06:30',
  '2027-03-27 18:00',
  '2027-10-30 07:55',
  '2027-11-06 23:00',
];
const TIMES = ['00:00', '01:30', '02:30', '03:30', '08:00', '09:00', '13:00', '20:00', '23:50'];

const inputArbitrary = fc
  .record({
    times: fc.subarray(TIMES, { minLength: 1, maxLength: 6 }),
    weekdays: fc.oneof(fc.constant(EVERY_WEEKDAY), fc.subarray(EVERY_WEEKDAY, { minLength: 1 })),
    doseAmount: fc.integer({ min: 1, max: 3 }),
    followUpMinutes: fc.constantFrom(0, 15, 60),
    remindersOn: fc.constantFrom(true, true, true, false),
  })
  .map(buildMedicineInput);

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...['add', 'edit', 'edit', 'pause', 'resume', 'delete', 'mark', 'mark', 'skip', 'undo'],
    ...['snooze', 'takenAction', 'boundary', 'jump', 'jump', 'jump', 'relaunch'],
  ),
  index: fc.nat(20),
  input: inputArbitrary,
  jumpMs: fc.oneof(
    fc.integer({ min: 1, max: 180 }).map((minutes) => minutes * MINUTE_MS),
    fc.integer({ min: -30, max: 40 }).map((hours) => hours * HOUR_MS),
    fc.constantFrom(-400 * HOUR_MS, 400 * HOUR_MS),
  ),
});

const OUTCOME_STEP_TYPES = ['mark', 'skip', 'undo', 'takenAction'];

async function applyStep(services: TestServices, { type, index, input, jumpMs }) {
  const pickItem = (items) => items[index % items.length];
  const medicine = pickItem(loadMedicines(services));
  const dose = pickItem(loadTodayOverview(services).doses);
  const deliveredId = pickItem([...services.notifier.tray.keys()]);

  if (type === 'add') addMedicine(services, input);
  if (type === 'edit' && medicine) editMedicine(services, medicine.id, input);
  if (type === 'pause' && medicine) pauseMedicine(services, medicine.id);
  if (type === 'resume' && medicine) resumeMedicine(services, medicine.id);
  if (type === 'delete' && medicine) deleteMedicine(services, medicine.id);
  if (type === 'mark' && dose) markDose(services, dose.id);
  if (type === 'skip' && dose) setDoseStates(services, [dose.id], 'skipped');
  if (type === 'undo' && dose) undoDose(services, dose.id);
  if (type === 'snooze' && deliveredId) await services.notifier.respond(deliveredId, 'snooze');
  if (type === 'takenAction' && deliveredId) await services.notifier.respond(deliveredId, 'taken');
  if (type === 'boundary') await updateSettings(services, { dayBoundaryHour: index % 7 });
  if (type === 'jump') services.clock.setTime(services.clock.getTime() + jumpMs);

  const current = type === 'relaunch' ? await launchServices(services) : services;
  if (type === 'jump' || type === 'relaunch') await syncSchedule(current, 'full');
  await waitUntilIdle(current);
  return current;
}

function listRecordedDoses(doses: Dose[]) {
  return doses
    .filter((dose) => dose.recordedAt !== null)
    .map((dose) => ({ ...dose, notificationIds: null, snoozedUntil: null }));
}

function expectNoDuplicates(doses: Dose[]) {
  const slots = groupBy(
    doses,
    (dose) => `${dose.medicineId} ${dose.plannedDate} ${dose.plannedTime}`,
  );
  expect(slots.size).toBe(doses.length);
}

/** An edit may fill today up to the new daily total, and never beyond it. */
function expectDailyTotalKept(services: TestServices, previousDoses: Dose[], doses: Dose[]) {
  const { today, dayBoundaryHour } = getScheduleTime(services);
  for (const { id, times } of loadMedicines(services)) {
    const countDoses = (list: Dose[]) =>
      list.filter(
        (dose) =>
          dose.medicineId === id &&
          getDoseDate(dose.plannedDate, dose.plannedTime, dayBoundaryHour) === today,
      ).length;
    expect(countDoses(doses)).toBeLessThanOrEqual(
      Math.max(times.length, countDoses(previousDoses)),
    );
  }
}

function expectValidNotifications(services: TestServices, doses: Dose[]) {
  const { scheduled } = services.notifier;
  expect(scheduled.length).toBeLessThanOrEqual(60);

  const unrecordedIds = new Set(
    doses.filter((dose) => dose.recordedAt === null).map(({ id }) => id),
  );
  expect(scheduled.filter(({ id }) => !unrecordedIds.has(id.split(':')[1]!))).toEqual([]);

  const remindedIds = loadMedicines(services)
    .filter(({ paused, remindersOn }) => remindersOn && !paused)
    .map(({ id }) => id);
  const now = services.clock.getTime();
  const coveredUntil = scheduled.length < 60 ? now + 13 * 24 * HOUR_MS : scheduled.at(-1)!.fireAt;
  const unremindedDoses = doses.filter(
    (dose) =>
      dose.state === 'pending' &&
      remindedIds.includes(dose.medicineId) &&
      dose.scheduledAt > now &&
      dose.scheduledAt < coveredUntil &&
      !scheduled.some(({ id, fireAt }) => id.includes(dose.id) && fireAt === dose.scheduledAt),
  );
  expect(unremindedDoses).toEqual([]);
}

function expectMatchingDayCounts(services: TestServices, doses: Dose[]) {
  const expectedCounts = [...groupBy(doses, (dose) => dose.doseDate)]
    .map(([date, dayDoses]) => ({
      date,
      ...Object.fromEntries(
        DOSE_STATES.map((state) => [state, dayDoses.filter((dose) => dose.state === state).length]),
      ),
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
  expect(loadDayCounts(services, { from: '0000', to: '9999' })).toEqual(expectedCounts);
}

async function expectIdempotentSync(services: TestServices) {
  const writes: string[] = [];
  services.sqlite.onQuery = (sql) => /^(insert|update|delete)/.test(sql) && writes.push(sql);
  services.notifier.callCount = 0;
  await syncSchedule(services);
  expect({ writes, callCount: services.notifier.callCount }).toEqual({ writes: [], callCount: 0 });
  services.sqlite.onQuery = () => undefined;
}

test('random sequences of user actions keep the doses and notifications consistent', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...START_TIMES),
    inputArbitrary,
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (startTime, firstInput, steps) => {
      let services = await createTestServices(startTime);
      addMedicine(services, firstInput);
      await waitUntilIdle(services);

      for (const step of steps) {
        const previousDoses = listAllDoses(services);
        services = await applyStep(services, step);

        const doses = listAllDoses(services);
        if (!OUTCOME_STEP_TYPES.includes(step.type)) {
          expect(listRecordedDoses(doses)).toEqual(listRecordedDoses(previousDoses));
        }
        expect(services.logger.entries).toEqual([]);
        expectNoDuplicates(doses);
        expectDailyTotalKept(services, previousDoses, doses);
        expectValidNotifications(services, doses);
        expectMatchingDayCounts(services, doses);
        await expectIdempotentSync(services);
      }
      services.sqlite.dispose();
    },
  );
  await fc.assert(property, { seed: 20270121, numRuns: 25 });
});
