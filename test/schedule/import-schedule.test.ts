import { HOUR_MS, toInstant, type LocalDate } from '@/models/local-date';
import { markDose } from '@/services/doses';
import { addMedicine, editMedicine, pauseMedicine } from '@/services/medicines';
import { updateSettings } from '@/services/settings';
import { listDoses, listPendingDoses } from '@/storage/dose-repository';

import { editDatabase, exportArchive, importArchive } from '../support/backup-archives';
import { buildMedicineInput } from '../support/medicine-builders';
import {
  createTestServices,
  parseDateTime,
  setClock,
  type TestServices,
} from '../support/test-services';

let source: TestServices;
let medicineId: string;

// At 13:00 the 08:00 dose is taken, the 12:00 dose is overdue and the 20:00 dose is ahead.
beforeEach(async () => {
  source = await createTestServices('2027-01-21 08:00');
  medicineId = addMedicine(source, buildMedicineInput({ times: ['08:00', '12:00', '20:00'] }));
  const [morningDose] = listDoses(source.getDatabase(), { from: '2027-01-21', to: '2027-01-21' });
  markDose(source, morningDose?.id ?? '');
  await setClock(source, '2027-01-21 13:00');
});

async function importAt(now: string, archive?: Uint8Array): Promise<TestServices> {
  const target = await createTestServices(now);
  await importArchive(target, archive ?? (await exportArchive(source)));
  return target;
}

function describeDoses(services: TestServices, from: LocalDate, to = from): string[] {
  return listDoses(services.getDatabase(), { from, to }).map(
    ({ plannedTime, state }) => `${plannedTime} ${state}`,
  );
}

test.each(['2027-01-25', '2027-04-10'])(
  'the days between the export and an import on %s have no doses',
  async (date) => {
    const target = await importAt(`${date} 21:00`);
    expect(describeDoses(target, '2027-01-22', date)).toEqual([]);
  },
);

test('a dose that was overdue at the export is missed, and a later one of that day is dropped', async () => {
  const target = await importAt('2027-01-25 10:00');
  expect(describeDoses(target, '2027-01-21')).toEqual(['08:00 taken', '12:00 missed']);
});

test('doses and reminders start at the import time', async () => {
  const target = await importAt('2027-01-25 10:00');
  expect(describeDoses(target, '2027-01-25')).toEqual(['12:00 pending', '20:00 pending']);
  expect(target.notifier.scheduled[0]?.fireAt).toBe(parseDateTime('2027-01-25 12:00'));
});

test('doses are generated 14 days ahead of the import', async () => {
  const target = await importAt('2027-01-25 10:00');
  expect(describeDoses(target, '2027-02-08', '2027-12-31')).toHaveLength(3);
});

test('an import on the day of the export neither doubles nor drops a dose', async () => {
  const target = await importAt('2027-01-21 14:00');
  expect(describeDoses(target, '2027-01-21')).toEqual([
    '08:00 taken',
    '12:00 pending',
    '20:00 pending',
  ]);
});

test('a phone whose clock is before the export keeps the recorded dose', async () => {
  const target = await importAt('2027-01-21 07:00');
  expect(describeDoses(target, '2027-01-21')).toEqual([
    '08:00 taken',
    '12:00 pending',
    '20:00 pending',
  ]);
});

test('a paused medicine stays without doses', async () => {
  pauseMedicine(source, medicineId);
  const target = await importAt('2027-01-25 10:00');
  expect(describeDoses(target, '2027-01-22', '2027-12-31')).toEqual([]);
});

test('the imported day boundary decides which day is open', async () => {
  await updateSettings(source, { dayBoundaryHour: 4 });
  const target = await importAt('2027-01-22 02:00');
  expect(describeDoses(target, '2027-01-21')).toEqual(['08:00 taken', '12:00 pending']);
});

describe('an archive from a zone 6 hours ahead', () => {
  let target: TestServices;
  beforeEach(async () => {
    const sql = `update doses set scheduled_at = scheduled_at - ${6 * HOUR_MS} where dose_date > '2027-01-21' or planned_time < '20:00'`;
    target = await importAt(
      '2027-01-21 14:00',
      editDatabase(source, await exportArchive(source), sql),
    );
  });

  test('has its pending doses moved to the local wall clock', () => {
    const pendingDoses = listPendingDoses(target.getDatabase());
    expect(pendingDoses).toHaveLength(2 + 14 * 3);
    expect(pendingDoses.map(({ scheduledAt }) => scheduledAt)).toEqual(
      pendingDoses.map(({ plannedDate, plannedTime }) => toInstant(plannedDate, plannedTime)),
    );
  });

  test('keeps the instant of its recorded dose', () => {
    const [takenDose] = listDoses(target.getDatabase(), { from: '2027-01-21', to: '2027-01-21' });
    expect(takenDose?.scheduledAt).toBe(parseDateTime('2027-01-21 02:00'));
  });
});

test('tonight’s dose, which an edit kept at its old time, survives an import', async () => {
  editMedicine(source, medicineId, buildMedicineInput({ times: ['07:00', '08:00', '12:00'] }));
  const target = await importAt('2027-01-21 15:00');
  expect(describeDoses(target, '2027-01-21')).toContain('20:00 pending');
});
