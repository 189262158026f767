import type { DateRange } from '@/models/local-date';
import type { MedicineInput } from '@/models/medicine';
import type { ReportMedicine } from '@/models/report-data';
import { renderMedicineChanges } from '@/report/sections/medicine-changes';
import { setDoseStates } from '@/services/doses';
import {
  addMedicine,
  deleteMedicine,
  editMedicine,
  pauseMedicine,
  resumeMedicine,
} from '@/services/medicines';
import { gatherReportData } from '@/services/report/gather-report-data';
import { syncSchedule } from '@/services/sync-schedule';
import { loadDayDoses } from '@/services/today';

import { buildMedicineInput } from '../support/medicine-builders';
import { britishFormatter } from '../support/record-builders';
import { buildReportOptions } from '../support/run-export';
import { createTestServices, setClock, type TestServices } from '../support/test-services';

const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };
const AUTUMN = { from: '2026-10-01', to: '2026-12-01' };
const TWICE_DAILY = ['08:00', '20:00'];

let services: TestServices;
let medicineId: string;

beforeEach(async () => {
  services = await createTestServices('2026-10-01 07:00');
  services.notifier.permission = 'denied';
  medicineId = addMedicine(services, buildMedicineInput({ times: TWICE_DAILY }));
});

async function advanceClock(dateTime: string): Promise<void> {
  await setClock(services, dateTime);
  await syncSchedule(services);
}

async function editMedicineAt(dateTime: string, changes: Partial<MedicineInput>): Promise<void> {
  await advanceClock(dateTime);
  editMedicine(services, medicineId, buildMedicineInput({ times: TWICE_DAILY, ...changes }));
}

async function pauseMedicineBetween(startTime: string, endTime: string): Promise<void> {
  await advanceClock(startTime);
  pauseMedicine(services, medicineId);
  await advanceClock(endTime);
  resumeMedicine(services, medicineId);
}

function gatherMedicine(range: DateRange): ReportMedicine | undefined {
  return gatherReportData(services, buildReportOptions({ range })).medicines?.[0];
}

async function gatherMedicineInDecember(range: DateRange): Promise<ReportMedicine | undefined> {
  await advanceClock('2026-12-01 12:00');
  return gatherMedicine(range);
}

describe('the plan', () => {
  test('of a past range is the one that held then', async () => {
    await editMedicineAt('2026-11-05 12:00', {
      name: 'Baraclude',
      doseAmount: 1,
      times: ['09:00'],
      weekdays: [1, 4],
    });
    expect(await gatherMedicineInDecember(OCTOBER)).toMatchObject({
      plan: {
        medicineName: 'Entecavir',
        doseAmount: 0.5,
        times: TWICE_DAILY,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
      },
      upcomingPlan: null,
      events: [],
    });
  });

  test('of a past range has weekdays that the medicine no longer has', async () => {
    await editMedicineAt('2026-10-05 07:00', { weekdays: [1, 3, 5] });
    await editMedicineAt('2026-11-10 07:00', {});
    expect((await gatherMedicineInDecember(OCTOBER))?.plan.weekdays).toEqual([1, 3, 5]);
  });

  test('that was edited after the last dose of today is upcoming', async () => {
    await editMedicineAt('2026-12-01 21:00', { doseAmount: 1 });
    expect(gatherMedicine(AUTUMN)).toMatchObject({
      plan: { doseAmount: 0.5 },
      upcomingPlan: { doseAmount: 1 },
    });
  });

  test('that was never edited has no upcoming plan', async () => {
    expect((await gatherMedicineInDecember(AUTUMN))?.upcomingPlan).toBeNull();
  });

  test('of a medicine paused throughout is that of its last dose', async () => {
    await pauseMedicineBetween('2026-10-20 12:00', '2026-12-01 07:00');
    await editMedicineAt('2026-12-01 07:30', { doseAmount: 1, times: ['09:00'] });
    expect(gatherMedicine(NOVEMBER)).toMatchObject({
      status: 'paused',
      plan: { doseAmount: 0.5, times: TWICE_DAILY },
      events: [],
    });
  });
});

describe('the events', () => {
  test('hold a dose change and its reversal', async () => {
    await editMedicineAt('2026-10-10 12:00', { doseAmount: 1 });
    await editMedicineAt('2026-11-10 21:00', { doseAmount: 0.5 });
    expect((await gatherMedicineInDecember(AUTUMN))?.events).toMatchObject([
      {
        type: 'doseChanged',
        date: '2026-10-10',
        previous: { doseAmount: 0.5 },
        next: { doseAmount: 1 },
      },
      {
        type: 'doseChanged',
        date: '2026-11-11',
        previous: { doseAmount: 1 },
        next: { doseAmount: 0.5 },
      },
    ]);
  });

  test('hold only the new amount of a change during a pause that began before the range', async () => {
    await advanceClock('2026-10-20 12:00');
    pauseMedicine(services, medicineId);
    await editMedicineAt('2026-11-10 07:00', { doseAmount: 1 });
    resumeMedicine(services, medicineId);
    const medicine = (await gatherMedicineInDecember(NOVEMBER)) as ReportMedicine;

    const [block] = renderMedicineChanges([medicine], britishFormatter);

    expect(medicine.events).toMatchObject([
      { type: 'resumed', date: '2026-11-10' },
      { type: 'doseChanged', date: '2026-11-10', previous: null },
    ]);
    expect(String(block)).toContain('Dose changed to 1');
  });

  test('hold one change for an edit whose day mixes old and new times', async () => {
    await editMedicineAt('2026-10-10 12:00', { times: ['09:00', '21:00'] });
    expect((await gatherMedicineInDecember(AUTUMN))?.events).toMatchObject([
      { type: 'scheduleChanged', date: '2026-10-11', next: { times: ['09:00', '21:00'] } },
    ]);
  });

  test('hold a change of weekdays on the first day that differs', async () => {
    await editMedicineAt('2026-11-02 12:00', { weekdays: [1, 4] });
    expect((await gatherMedicineInDecember(AUTUMN))?.events).toMatchObject([
      { type: 'scheduleChanged', date: '2026-11-03', next: { weekdays: [1, 4] } },
    ]);
  });

  test.each(['2026-10-11', '2026-10-14', '2026-10-17', '2026-11-20'])(
    'hold a pause until %s as a pause and not as a schedule change',
    async (endDate) => {
      await pauseMedicineBetween('2026-10-10 12:00', `${endDate} 12:00`);
      expect((await gatherMedicineInDecember(AUTUMN))?.events).toEqual([
        { type: 'paused', date: '2026-10-10' },
        { type: 'resumed', date: endDate },
      ]);
    },
  );

  test('hold no resumption for a medicine deleted while paused', async () => {
    await advanceClock('2026-10-10 12:00');
    pauseMedicine(services, medicineId);
    await advanceClock('2026-10-20 12:00');
    deleteMedicine(services, medicineId);
    expect((await gatherMedicineInDecember(AUTUMN))?.events).toEqual([
      { type: 'paused', date: '2026-10-10' },
      { type: 'deleted', date: '2026-10-20' },
    ]);
  });

  test('hold no stop on the end date itself, while a dose is pending', async () => {
    await editMedicineAt('2026-10-02 12:00', { endDate: '2026-12-01' });
    expect(await gatherMedicineInDecember(AUTUMN)).toMatchObject({ status: 'active', events: [] });
  });

  test('hold the end date', async () => {
    await editMedicineAt('2026-10-02 12:00', { endDate: '2026-10-15' });
    expect(await gatherMedicineInDecember(AUTUMN)).toMatchObject({
      status: 'stopped',
      events: [{ type: 'ended', date: '2026-10-15' }],
    });
  });
});

describe('a deleted medicine', () => {
  test('is active in a range before its deletion', async () => {
    await advanceClock('2026-11-10 12:00');
    deleteMedicine(services, medicineId);
    expect(await gatherMedicineInDecember(OCTOBER)).toMatchObject({ status: 'active', events: [] });
  });

  test('is absent from a range after its deletion', async () => {
    await advanceClock('2026-10-10 12:00');
    deleteMedicine(services, medicineId);
    expect(await gatherMedicineInDecember(NOVEMBER)).toBeUndefined();
  });
});

test('a medicine is absent from a range before it was added, whatever its start date', () => {
  expect(gatherMedicine({ from: '2026-09-01', to: '2026-09-30' })).toBeUndefined();
});

describe('the longest run not taken', () => {
  beforeEach(async () => {
    await advanceClock('2026-10-05 07:00');
    const doses = ['01', '02', '03', '04'].flatMap(
      (day) => loadDayDoses(services, `2026-10-${day}`).doses,
    );
    const states = [
      'missed',
      'taken',
      'taken',
      'missed',
      'skipped',
      'missed',
      'late',
      'missed',
    ] as const;
    doses.forEach(({ id }, index) => setDoseStates(services, [id], states[index] ?? 'missed'));
  });

  test('joins missed and skipped doses across days, and ends at a late dose', () => {
    const { adherence } = gatherMedicine({ from: '2026-10-01', to: '2026-10-05' }) ?? {};
    expect(adherence?.longestUntakenRun).toEqual({ doseCount: 3, firstDate: '2026-10-02' });
  });

  test('counts only the doses in the range', () => {
    const { adherence } = gatherMedicine({ from: '2026-10-03', to: '2026-10-05' }) ?? {};
    expect(adherence?.longestUntakenRun).toEqual({ doseCount: 2, firstDate: '2026-10-03' });
  });

  test('ignores pending doses', () => {
    const { adherence } = gatherMedicine({ from: '2026-10-05', to: '2026-10-05' }) ?? {};
    expect(adherence?.longestUntakenRun).toBeNull();
  });
});
