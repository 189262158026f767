import { getScheduledTime, getTakenTime } from '@/models/dose-state';
import { HOUR_MS, listDates, toInstant, toLocalTime } from '@/models/local-date';
import { markDose } from '@/services/doses';
import { syncSchedule } from '@/services/sync-schedule';
import { updateDose } from '@/storage/dose-repository';

import {
  createPlan,
  formatInstant,
  getDose,
  listAllDoses,
  listReminderTimes,
  reopenAt,
} from '../support/schedule-driver';

/** Shanghai has no DST, so its entries are ordinary days. */
const TRANSITIONS = {
  'Europe/Berlin': {
    spring: '2027-03-28',
    shifted: '03:30',
    autumn: '2027-10-31',
    repeated: '02:30',
  },
  'America/New_York': {
    spring: '2027-03-14',
    shifted: '03:30',
    autumn: '2027-11-07',
    repeated: '01:30',
  },
  'Asia/Shanghai': {
    spring: '2027-03-28',
    shifted: '02:30',
    autumn: '2027-10-31',
    repeated: '02:30',
  },
};
const { spring, shifted, autumn, repeated } = TRANSITIONS[process.env.TZ as string];

/** Makes the stored doses look as if they had been written eight zones further west. */
function simulateEastwardFlight(services) {
  for (const { id, scheduledAt, takenAt } of listAllDoses(services)) {
    updateDose(services.getDatabase(), id, {
      scheduledAt: scheduledAt + 8 * HOUR_MS,
      takenAt: takenAt && takenAt + 8 * HOUR_MS,
    });
  }
}

test.each([spring, autumn])('an 08:00 dose stays at 08:00 around %s', async (date) => {
  const { services } = await createPlan(`${date} 00:30`);
  const times = new Set(services.notifier.scheduled.map(({ fireAt }) => toLocalTime(fireAt)));
  expect([...times]).toEqual(['08:00']);
});

test('a time that DST skips moves forward by the gap', async () => {
  const { services } = await createPlan(`${spring} 00:10`, { times: ['02:30'] });
  expect(await listReminderTimes(services, spring)).toEqual([shifted]);
  expect(getScheduledTime(getDose(services, `${spring} 02:30`))).toBe(shifted);
});

test('a time that DST repeats fires once', async () => {
  const { services } = await createPlan(`${autumn} 00:10`, { times: [repeated] });
  for (let step = 1; step <= 20; step += 1) {
    services.clock.setTime(toInstant(autumn, '00:10') + (step * HOUR_MS) / 4);
    await syncSchedule(services, 'full');
  }
  expect(services.notifier.deliveries).toHaveLength(1);
});

test('a year has each date exactly once', () => {
  const dates = listDates({ from: '2027-01-01', to: '2027-12-31' });
  expect([dates.length, new Set(dates).size]).toEqual([365, 365]);
});

test('pending doses follow the wall clock after a flight', async () => {
  const { services } = await createPlan('2027-01-21 07:00');
  simulateEastwardFlight(services);
  await syncSchedule(services, 'full');
  expect(formatInstant(getDose(services, '2027-01-22 08:00').scheduledAt)).toBe('2027-01-22 08:00');
});

test('a dose whose time a flight jumps over is reminded of at once', async () => {
  const { services } = await createPlan('2027-01-21 10:00');
  simulateEastwardFlight(services);
  await syncSchedule(services, 'full');
  expect(await listReminderTimes(services, '2027-01-21')).toEqual(['10:01']);
});

test('a recorded dose keeps its instant and its shown times after a flight', async () => {
  const { services } = await createPlan('2027-01-21 07:00');
  await reopenAt(services, '2027-01-21 08:04');
  markDose(services, getDose(services, '2027-01-21 08:00').id);
  await syncSchedule(services);
  simulateEastwardFlight(services);
  const expectedDose = getDose(services, '2027-01-21 08:00');

  await reopenAt(services, '2027-01-21 22:00');

  const dose = getDose(services, '2027-01-21 08:00');
  expect(dose).toEqual(expectedDose);
  expect([getScheduledTime(dose), getTakenTime(dose)]).toEqual(['08:00', '08:04']);
});
