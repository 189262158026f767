import type { Dose } from '@/models/dose';
import { toLocalDate, toLocalTime } from '@/models/local-date';
import type { MedicineInput } from '@/models/medicine';
import { markDose } from '@/services/doses';
import { addMedicine } from '@/services/medicines';
import { syncSchedule } from '@/services/sync-schedule';
import { listDoses } from '@/storage/dose-repository';

import { buildMedicineInput } from './medicine-builders';
import { createTestServices, setClock, waitUntilIdle, type TestServices } from './test-services';

/** Returns services that hold one medicine, added at `now`, with its notifications scheduled. */
export async function createPlan(now: string, overrides: Partial<MedicineInput> = {}) {
  const services = await createTestServices(now);
  const medicineId = addMedicine(services, buildMedicineInput(overrides));
  await waitUntilIdle(services);
  return { services, medicineId };
}

/** Moves the clock and syncs, as a return to the foreground does. */
export async function reopenAt(services: TestServices, dateTime: string): Promise<void> {
  await setClock(services, dateTime);
  await syncSchedule(services, 'full');
}

export function listAllDoses(services: TestServices): Dose[] {
  return listDoses(services.getDatabase(), { from: '0000-01-01', to: '9999-12-31' });
}

/** Finds the dose planned for `YYYY-MM-DD HH:mm`. */
export function getDose(services: TestServices, dateTime: string): Dose {
  const dose = listAllDoses(services).find(
    ({ plannedDate, plannedTime }) => `${plannedDate} ${plannedTime}` === dateTime,
  );
  if (!dose) throw new Error(`No dose is planned for ${dateTime}.`);
  return dose;
}

/** Returns a dose day's doses as `HH:mm state`. */
export function describeDoses(services: TestServices, doseDate: string): string[] {
  return listDoses(services.getDatabase(), { from: doseDate, to: doseDate }).map(
    ({ plannedTime, state }) => `${plannedTime} ${state}`,
  );
}

export function formatInstant(instant: number): string {
  return `${toLocalDate(instant)} ${toLocalTime(instant)}`;
}

/** Returns the times of the notifications still scheduled on a calendar date. */
export async function listReminderTimes(services: TestServices, date: string): Promise<string[]> {
  await waitUntilIdle(services);
  return services.notifier.scheduled
    .filter(({ fireAt }) => toLocalDate(fireAt) === date)
    .map(({ fireAt }) => toLocalTime(fireAt));
}

/** Acts on the newest notification in the tray. */
export function respondToLatest(services: TestServices, action: 'taken' | 'snooze' | 'open') {
  return services.notifier.respond([...services.notifier.tray.keys()].at(-1) ?? '', action);
}

/** Returns a plan at `time` on 21 January 2027, with the doses at `takenTimes` marked. */
export async function createPlanAt(time: string, times: string[], takenTimes: string[] = []) {
  const plan = await createPlan(`2027-01-21 05:00`, { times });
  for (const takenTime of takenTimes) {
    markDose(plan.services, getDose(plan.services, `2027-01-21 ${takenTime}`).id);
  }
  await reopenAt(plan.services, `2027-01-21 ${time}`);
  return plan;
}
