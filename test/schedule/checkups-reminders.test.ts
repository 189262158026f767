import type { CheckupInput } from '@/models/checkup';
import { toLocalDate, toLocalTime } from '@/models/local-date';
import {
  addCheckup,
  completeCheckup,
  deleteCheckup,
  editCheckup,
  loadCheckup,
  loadCheckupLists,
  undoCompletion,
} from '@/services/checkups';
import { addMedicine } from '@/services/medicines';
import { updateSettings } from '@/services/settings';
import { syncSchedule } from '@/services/sync-schedule';

import { buildCheckupInput } from '../support/checkup-builders';
import { buildMedicineInput } from '../support/medicine-builders';
import {
  createTestServices,
  launchServices,
  setClock,
  waitUntilIdle,
  type TestServices,
} from '../support/test-services';

const DONE_TODAY = { doneDate: '2027-01-21', shouldCreateNext: true };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-01-21 07:00');
});

async function addSyncedCheckup(overrides: Partial<CheckupInput> = {}): Promise<string> {
  const id = addCheckup(services, buildCheckupInput(overrides));
  await waitUntilIdle(services);
  return id;
}

async function listReminderTimes(): Promise<string[]> {
  await waitUntilIdle(services);
  return services.notifier.scheduled
    .filter(({ id }) => id.startsWith('checkup:'))
    .map(({ fireAt }) => `${toLocalDate(fireAt)} ${toLocalTime(fireAt)}`);
}

describe('scheduling', () => {
  test('a check-up reminds at 09:00 on its lead day and on its due date', async () => {
    await addSyncedCheckup();
    expect(await listReminderTimes()).toEqual(['2027-01-24 09:00', '2027-01-31 09:00']);
  });

  test('with 0 lead days it reminds once', async () => {
    await addSyncedCheckup({ leadDays: 0 });
    expect(await listReminderTimes()).toEqual(['2027-01-31 09:00']);
  });

  test('a lead day in the past leaves only the due reminder', async () => {
    await addSyncedCheckup({ leadDays: 30 });
    expect(await listReminderTimes()).toEqual(['2027-01-31 09:00']);
  });

  test('both reminders stay at 09:00 when DST starts between them', async () => {
    await addSyncedCheckup({ dueDate: '2027-04-02', leadDays: 30 });
    expect(await listReminderTimes()).toEqual(['2027-03-03 09:00', '2027-04-02 09:00']);
  });

  test('the reminders carry no dose actions', async () => {
    await addSyncedCheckup();
    const categories = services.notifier.scheduled.map(({ payload }) => payload.category);
    expect(categories).toEqual(['plain', 'plain']);
  });

  test('a relaunch schedules the same ids', async () => {
    const id = await addSyncedCheckup();
    await syncSchedule(await launchServices(services), 'full');
    expect(await services.notifier.listScheduledIds()).toEqual([
      `checkup:${id}:lead`,
      `checkup:${id}:due`,
    ]);
  });

  test('a check-up reminder enters the 60 slots once it is among the nearest', async () => {
    const times = ['06:00', '10:00', '14:00', '18:00', '22:00'];
    addMedicine(services, buildMedicineInput({ times, followUpMinutes: 15 }));
    await addSyncedCheckup();
    expect(await listReminderTimes()).toEqual(['2027-01-24 09:00']);

    await setClock(services, '2027-01-27 07:00');
    await syncSchedule(services, 'full');

    expect(await listReminderTimes()).toEqual(['2027-01-31 09:00']);
    expect(services.notifier.scheduled).toHaveLength(60);
  });

  test('a scheduling failure keeps the check-up', async () => {
    services.notifier.isSchedulingFailing = true;
    const id = await addSyncedCheckup();
    expect(loadCheckup(services, id)?.title).toBe('Liver scan');
    expect(services.reminderStore.getState().hasSyncFailed).toBe(true);
  });
});

describe('wording', () => {
  test('by default a reminder names neither the title nor the tests', async () => {
    await addSyncedCheckup();
    expect(services.notifier.scheduled.map(({ payload }) => [payload.title, payload.body])).toEqual(
      [
        ['Check-up due in 7 days', 'Sunday 31 January'],
        ['Check-up due today', 'Sunday 31 January'],
      ],
    );
  });

  test('"Names in reminders" adds the title to reminders already scheduled', async () => {
    await addSyncedCheckup();
    await updateSettings(services, { namesInReminders: true });
    await waitUntilIdle(services);
    expect(services.notifier.scheduled[0]?.payload.body).toBe('Liver scan · Sunday 31 January');
  });
});

describe('editing and deleting', () => {
  test('a new due date moves both reminders', async () => {
    editCheckup(services, await addSyncedCheckup(), { dueDate: '2027-02-10' });
    expect(await listReminderTimes()).toEqual(['2027-02-03 09:00', '2027-02-10 09:00']);
  });

  test('setting the lead days to 0 cancels the lead reminder', async () => {
    editCheckup(services, await addSyncedCheckup(), { leadDays: 0 });
    expect(await listReminderTimes()).toEqual(['2027-01-31 09:00']);
  });

  test('postponing after the lead reminder was delivered reminds again', async () => {
    const id = await addSyncedCheckup();
    await setClock(services, '2027-01-24 10:00');
    editCheckup(services, id, { dueDate: '2027-02-10' });
    expect(await listReminderTimes()).toEqual(['2027-02-03 09:00', '2027-02-10 09:00']);
  });

  test('deleting cancels the pending reminders', async () => {
    deleteCheckup(services, await addSyncedCheckup());
    expect(await listReminderTimes()).toEqual([]);
  });

  test.each<[string, (id: string) => unknown]>([
    ['deleting', (id) => deleteCheckup(services, id)],
    ['postponing', (id) => editCheckup(services, id, { dueDate: '2027-02-10' })],
    ['marking done', (id) => completeCheckup(services, id, DONE_TODAY)],
  ])('%s dismisses the delivered reminder', async (_, writeCheckup) => {
    const id = await addSyncedCheckup();
    await setClock(services, '2027-01-24 10:00');
    expect(services.notifier.tray.size).toBe(1);

    writeCheckup(id);
    await waitUntilIdle(services);

    expect(services.notifier.tray.size).toBe(0);
  });

  test('editing a deleted check-up says that it is gone', async () => {
    const id = await addSyncedCheckup();
    deleteCheckup(services, id);
    expect(() => editCheckup(services, id, { title: 'Scan' })).toThrow('has been deleted');
  });
});

describe('marking done', () => {
  test('it cancels the pending reminders', async () => {
    completeCheckup(services, await addSyncedCheckup(), DONE_TODAY);
    expect(await listReminderTimes()).toEqual([]);
  });

  test('the next occurrence counts from the done date and has its own reminders', async () => {
    completeCheckup(services, await addSyncedCheckup({ repeatMonths: 6 }), DONE_TODAY);
    expect(await listReminderTimes()).toEqual(['2027-07-14 09:00', '2027-07-21 09:00']);
  });

  test('undo removes the next occurrence and restores the reminders', async () => {
    const id = await addSyncedCheckup({ repeatMonths: 6 });
    const nextId = completeCheckup(services, id, DONE_TODAY);
    await waitUntilIdle(services);

    undoCompletion(services, id, nextId);

    expect(await listReminderTimes()).toEqual(['2027-01-24 09:00', '2027-01-31 09:00']);
  });

  test('a second completion is rejected, so it creates no second occurrence', async () => {
    const id = await addSyncedCheckup({ repeatMonths: 6 });
    completeCheckup(services, id, DONE_TODAY);
    expect(() => completeCheckup(services, id, DONE_TODAY)).toThrow('already marked done');
    expect(loadCheckupLists(services).planned).toHaveLength(1);
  });

  test('a done date in the future is rejected', async () => {
    const id = await addSyncedCheckup();
    const completion = { ...DONE_TODAY, doneDate: '2027-01-22' };
    expect(() => completeCheckup(services, id, completion)).toThrow('cannot be in the future');
  });

  test('if the next occurrence cannot be stored, the check-up stays planned', async () => {
    const id = await addSyncedCheckup({ repeatMonths: 6 });
    services.sqlite.onQuery = (sql) => {
      if (sql.startsWith('insert')) throw new Error('Injected insert failure.');
    };
    expect(() => completeCheckup(services, id, DONE_TODAY)).toThrow();
    expect(loadCheckup(services, id)?.doneDate).toBeNull();
  });

  test('completed check-ups are listed by latest done date', async () => {
    for (const doneDate of ['2026-07-01', '2027-01-05', '2025-12-31']) {
      completeCheckup(services, await addSyncedCheckup(), { doneDate, shouldCreateNext: false });
    }
    expect(loadCheckupLists(services).completed.map(({ doneDate }) => doneDate)).toEqual([
      '2027-01-05',
      '2026-07-01',
      '2025-12-31',
    ]);
  });
});
