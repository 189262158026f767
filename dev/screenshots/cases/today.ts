import type { AppPage } from '../../harness/app-page';
import { getSampleId } from '../../scenarios/sample-id';
import type { ScreenshotCase } from '../screenshot-case';

const TYPICAL = { scenario: 'typical' } as const;
const BLANK_EDITOR = { scenario: 'empty', path: '/medicine/new' } as const;

async function addMedicine(app: AppPage, name: string, setUp?: () => Promise<void>): Promise<void> {
  await app.typeText('Name', name);
  await setUp?.();
  await app.pressButton('Save medicine');
}

export const cases: ScreenshotCase[] = [
  { name: 'today-no-plan', scenario: 'empty', permission: 'denied' },
  { name: 'today-due', ...TYPICAL },
  {
    name: 'today-overdue',
    ...TYPICAL,
    region: 'US',
    steps: (app) => app.callPreview('setClock', '2027-01-21T15:40'),
  },
  {
    name: 'today-all-done',
    ...TYPICAL,
    steps: async (app) => {
      await app.callPreview('setClock', '2027-01-21T14:35');
      await app.pressButton('Mark Ursodiol at 13:00 as taken');
      await app.callPreview('setClock', '2027-01-21T20:06');
      await app.pressButton('Mark Ursodiol at 20:00 as taken');
    },
  },
  { name: 'today-heavy', scenario: 'heavy', isFullHeight: true },
  {
    name: 'today-long-name',
    ...BLANK_EDITOR,
    steps: (app) =>
      addMedicine(app, 'Tenofovir alafenamide hemifumarate film-coated oral tablets.', () =>
        app.typeText('Notes', 'With food, at least two hours apart from any antacid'),
      ),
  },
  {
    name: 'today-nothing-due',
    ...BLANK_EDITOR,
    steps: (app) =>
      addMedicine(app, 'Peginterferon', async () => {
        await app.pressControl('radio', 'Selected days');
        await app.pressControl('checkbox', 'Monday');
      }),
  },
  {
    name: 'today-all-paused',
    ...BLANK_EDITOR,
    now: '2027-01-21T07:00',
    steps: async (app) => {
      await addMedicine(app, 'Entecavir');
      await app.pressButton(/^Entecavir, 08:00/);
      await app.pressButton('Edit medicine');
      await app.pressButton('Pause medicine');
      await app.pressButton('Close');
    },
  },
  {
    name: 'today-plan-ended',
    ...BLANK_EDITOR,
    steps: async (app) => {
      await addMedicine(app, 'Entecavir', async () => {
        await app.pressButton(/^Ends/);
        await app.pickValue('2027-01-22');
      });
      await app.callPreview('setClock', '2027-01-24T09:00');
    },
  },
  { name: 'today-inexact-alarms', ...TYPICAL, canScheduleExactly: false },
  { name: 'today-scheduling-failed', ...TYPICAL, failure: 'scheduling' },
  {
    name: 'today-load-failed',
    ...TYPICAL,
    steps: async (app) => {
      await app.callPreview('setFailure', 'read', true);
      await app.callPreview('enterForeground');
    },
  },
  {
    name: 'today-several-due',
    scenario: 'heavy',
    now: '2027-01-21T07:30',
    steps: (app) => app.callPreview('setClock', '2027-01-21T08:02'),
  },
  {
    name: 'today-write-failed',
    ...TYPICAL,
    steps: async (app) => {
      await app.callPreview('setFailure', 'write', true);
      await app.pressButton('Mark Ursodiol at 13:00 as taken');
    },
  },
  {
    name: 'today-expired-action',
    ...TYPICAL,
    steps: async (app) => {
      await app.callPreview('setClockInBackground', '2027-01-22T07:00');
      await app.callPreview('respond', 'taken');
      await app.callPreview('enterForeground');
    },
  },
  { name: 'today-sheet-taken', ...TYPICAL, steps: (app) => app.pressButton(/^Entecavir, 08:00/) },
  {
    name: 'today-sheet-future-time',
    ...TYPICAL,
    steps: async (app) => {
      await app.pressButton(/^Ursodiol, 13:00/);
      await app.pressButton('Enter the time taken');
      await app.pickValue('14:00');
    },
  },
  { name: 'today-calendar', ...TYPICAL, steps: (app) => app.pressButton('Open past days') },
  {
    name: 'day-missed',
    ...TYPICAL,
    path: '/day/2027-01-21',
    steps: (app) => app.callPreview('setClock', '2027-01-23T09:00'),
  },
  {
    name: 'day-sheet',
    ...TYPICAL,
    path: '/day/2027-01-19',
    steps: (app) => app.pressButton(/^Ursodiol, 20:00/),
  },
  { name: 'medicines', scenario: 'heavy', path: '/medicines' },
  { name: 'medicines-empty', scenario: 'empty', path: '/medicines' },
  { name: 'medicine-new', ...BLANK_EDITOR },
  {
    name: 'medicine-errors',
    ...BLANK_EDITOR,
    isFullHeight: true,
    steps: async (app) => {
      await app.typeText('Dose amount', '1,000');
      await app.pressButton('Add time');
      await app.pickValue('08:00');
      await app.pressControl('radio', 'Selected days');
      await app.pressButton(/^Ends/);
      await app.pickValue('2027-01-01');
      await app.pressButton('Save medicine');
    },
  },
  {
    name: 'medicine-edit',
    ...TYPICAL,
    path: `/medicine/${getSampleId('medicine', 1)}`,
    isFullHeight: true,
    steps: (app) => app.typeText('Dose amount', '2'),
  },
  {
    name: 'medicine-delete',
    ...TYPICAL,
    path: `/medicine/${getSampleId('medicine', 0)}`,
    steps: (app) => app.pressButton('Delete medicine'),
  },
];
