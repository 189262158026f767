import { getTakenTime } from '@/models/dose-state';
import { markDose, restoreDoses, setDoseStates, setTakenTime, undoDose } from '@/services/doses';
import { loadTodayOverview } from '@/services/today';

import {
  createPlan,
  describeDoses,
  formatInstant,
  getDose,
  listReminderTimes,
  reopenAt,
} from '../support/schedule-driver';

const MORNING = '2027-01-21 08:00';
const NIGHT = '2027-01-21 23:50';

async function createMorningDose(now: string) {
  const { services } = await createPlan('2027-01-21 05:00');
  await reopenAt(services, now);
  return { services, doseId: getDose(services, MORNING).id };
}

async function createNightDose(now: string) {
  const { services } = await createPlan('2027-01-21 05:00', {
    times: ['23:50'],
    followUpMinutes: 30,
  });
  await reopenAt(services, now);
  return { services, doseId: getDose(services, NIGHT).id };
}

describe('marking', () => {
  test.each([
    ['05:30', 'taken'],
    ['08:30', 'taken'],
    ['09:00', 'taken'],
    ['09:01', 'late'],
    ['23:59', 'late'],
  ])('an 08:00 dose marked at %s is %s', async (time, expectedState) => {
    const { services, doseId } = await createMorningDose(`2027-01-21 ${time}`);
    markDose(services, doseId);
    expect(getDose(services, MORNING).state).toBe(expectedState);
  });

  test('a second mark keeps the first taken time', async () => {
    const { services, doseId } = await createMorningDose('2027-01-21 08:05');
    markDose(services, doseId);
    await reopenAt(services, '2027-01-21 11:00');
    markDose(services, doseId);
    expect(getTakenTime(getDose(services, MORNING))).toBe('08:05');
  });

  test('a dose of a future day is read-only', async () => {
    const { services } = await createMorningDose('2027-01-21 08:05');
    const tomorrowsId = getDose(services, '2027-01-22 08:00').id;
    expect(() => markDose(services, tomorrowsId)).toThrow('Only today and the last 30 days');
  });

  test.each(['taken', 'skipped'] as const)('a %s dose can be undone on its day', async (state) => {
    const { services, doseId } = await createMorningDose('2027-01-21 08:05');
    setDoseStates(services, [doseId], state);
    undoDose(services, doseId);
    expect(getDose(services, MORNING)).toMatchObject({ state: 'pending', recordedAt: null });
  });
});

describe('changing the taken time', () => {
  test.each([
    ['08:10', 'taken'],
    ['09:30', 'late'],
  ])('%s makes the dose %s', async (takenTime, expectedState) => {
    const { services, doseId } = await createMorningDose('2027-01-21 12:00');
    markDose(services, doseId);
    setTakenTime(services, doseId, takenTime);
    expect(getDose(services, MORNING).state).toBe(expectedState);
  });

  test('rejects a future time', async () => {
    const { services, doseId } = await createMorningDose('2027-01-21 12:00');
    expect(() => setTakenTime(services, doseId, '12:01')).toThrow('still to come');
  });

  test('reads 00:10 for a 23:50 dose as just after midnight', async () => {
    const { services, doseId } = await createNightDose('2027-01-22 09:00');
    setTakenTime(services, doseId, '00:10');
    expect(formatInstant(getDose(services, NIGHT).takenAt!)).toBe('2027-01-22 00:10');
  });

  test('reads 07:00 for last night’s dose as this morning, which is late', async () => {
    const { services, doseId } = await createNightDose('2027-01-22 09:00');
    setTakenTime(services, doseId, '07:00');
    expect(getDose(services, NIGHT).state).toBe('late');
  });

  test('rejects 00:10 for a 23:50 dose before midnight', async () => {
    const { services, doseId } = await createNightDose('2027-01-21 23:55');
    expect(() => setTakenTime(services, doseId, '00:10')).toThrow('still to come');
  });
});

describe('past days', () => {
  test.each(['taken', 'late', 'skipped', 'missed'] as const)(
    'a dose 30 days ago can be set to %s',
    async (state) => {
      const { services, doseId } = await createMorningDose('2027-02-20 12:00');
      setDoseStates(services, [doseId], state);
      expect(getDose(services, MORNING)).toMatchObject({ state, takenAt: null });
    },
  );

  test('a dose 31 days ago is read-only', async () => {
    const { services, doseId } = await createMorningDose('2027-02-21 12:00');
    expect(() => setDoseStates(services, [doseId], 'taken')).toThrow('Only today and the last 30');
  });

  test('restoring a corrected dose makes it an automatic miss again', async () => {
    const { services, doseId } = await createMorningDose('2027-01-25 12:00');
    restoreDoses(services, setDoseStates(services, [doseId], 'taken'));
    expect(getDose(services, MORNING)).toMatchObject({ state: 'missed', recordedAt: null });
  });
});

describe('closing a day', () => {
  test('an unmarked dose is missed at midnight', async () => {
    const { services } = await createMorningDose('2027-01-22 00:00');
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 missed']);
  });

  test('a 23:50 dose stays on Today after midnight', async () => {
    const { services, doseId } = await createNightDose('2027-01-22 00:10');
    expect(loadTodayOverview(services).doses[0]).toMatchObject({ id: doseId, state: 'pending' });
  });

  test('a 23:50 dose keeps its follow-up after midnight', async () => {
    const { services } = await createNightDose('2027-01-22 00:10');
    expect(await listReminderTimes(services, '2027-01-22')).toEqual(['00:20', '23:50']);
  });

  test('a 23:50 dose marked at 00:10 is taken for its own day', async () => {
    const { services, doseId } = await createNightDose('2027-01-22 00:10');
    markDose(services, doseId);
    expect(describeDoses(services, '2027-01-21')).toEqual(['23:50 taken']);
  });

  test('a 23:50 dose is missed after 00:50', async () => {
    const { services } = await createNightDose('2027-01-22 00:51');
    expect(describeDoses(services, '2027-01-21')).toEqual(['23:50 missed']);
  });

  test('a clock set forward and back reopens automatic misses', async () => {
    const { services } = await createMorningDose('2027-01-25 12:00');
    await reopenAt(services, '2027-01-21 07:00');
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 pending']);
    expect(await listReminderTimes(services, '2027-01-23')).toEqual(['08:00']);
  });

  test('a miss stays missed when the next day’s dose was taken before a flight west', async () => {
    const { services } = await createMorningDose('2027-01-22 07:30');
    markDose(services, getDose(services, '2027-01-22 08:00').id);
    await reopenAt(services, '2027-01-21 23:30');
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 missed']);
  });

  test('a clock set back keeps a miss that the user set', async () => {
    const { services, doseId } = await createMorningDose('2027-01-25 12:00');
    setDoseStates(services, [doseId], 'missed');
    await reopenAt(services, '2027-01-21 07:00');
    expect(describeDoses(services, '2027-01-21')).toEqual(['08:00 missed']);
  });
});
