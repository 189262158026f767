import { getDayStatus } from '@/models/adherence';
import { markDose, setDoseStates } from '@/services/doses';
import { pauseMedicine, resumeMedicine } from '@/services/medicines';
import { loadDayCounts, loadTodayOverview } from '@/services/today';

import { createPlan, getDose, reopenAt } from '../support/schedule-driver';

/** Returns a plan that began on 18 January and was met on each day before `now`. */
async function createMetHistory(now: string, times = ['08:00', '20:00']) {
  const plan = await createPlan('2027-01-18 05:00', { times });
  await reopenAt(plan.services, now);
  const doseIds = ['2027-01-18', '2027-01-19', '2027-01-20'].flatMap((date) =>
    times.map((time) => getDose(plan.services, `${date} ${time}`).id),
  );
  setDoseStates(plan.services, doseIds, 'taken');
  return plan;
}

const getStreak = (services) => loadTodayOverview(services).streakDayCount;

test('today’s pending doses do not break the streak', async () => {
  const { services } = await createMetHistory('2027-01-21 22:00');
  expect(getStreak(services)).toBe(3);
});

test('today adds to the streak once it is met', async () => {
  const { services } = await createMetHistory('2027-01-21 22:00', ['08:00']);
  markDose(services, getDose(services, '2027-01-21 08:00').id);
  expect(getStreak(services)).toBe(4);
});

test('a dose skipped today breaks the streak only when the day is over', async () => {
  const { services } = await createMetHistory('2027-01-21 22:00', ['08:00']);
  setDoseStates(services, [getDose(services, '2027-01-21 08:00').id], 'skipped');
  expect(getStreak(services)).toBe(3);
  await reopenAt(services, '2027-01-22 05:00');
  expect(getStreak(services)).toBe(0);
});

test('a partial day breaks the streak', async () => {
  const { services } = await createMetHistory('2027-01-21 07:00');
  setDoseStates(services, [getDose(services, '2027-01-19 20:00').id], 'missed');
  expect(getStreak(services)).toBe(1);
});

test('yesterday does not break the streak while its last dose is open', async () => {
  const { services } = await createMetHistory('2027-01-22 00:10', ['23:50']);
  expect(getStreak(services)).toBe(3);
});

test('paused days have no status and leave the streak as it is', async () => {
  const { services, medicineId } = await createMetHistory('2027-01-21 07:00');
  pauseMedicine(services, medicineId);
  await reopenAt(services, '2027-01-25 07:00');
  resumeMedicine(services, medicineId);

  const [pausedDay] = loadDayCounts(services, { from: '2027-01-21', to: '2027-01-24' });
  expect(getDayStatus(pausedDay, '2027-01-25')).toBe('none');
  expect(getStreak(services)).toBe(3);
});

test('the next dose is an overdue one before an upcoming one', async () => {
  const { services } = await createMetHistory('2027-01-21 15:00');
  expect(loadTodayOverview(services).nextDose?.plannedTime).toBe('08:00');
});
