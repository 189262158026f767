import type { ScreenshotCase } from '../screenshot-case';

const SETTINGS = { scenario: 'typical', path: '/settings' } as const;
const REMINDERS = { scenario: 'typical', path: '/reminders', isFullHeight: true } as const;

export const cases: ScreenshotCase[] = [
  { name: 'settings', ...SETTINGS, isFullHeight: true },
  {
    name: 'settings-long-name-reminders-off',
    ...SETTINGS,
    permission: 'denied',
    isFullHeight: true,
    steps: async (app) => {
      await app.pressButton(/^Name on PDF/);
      await app.typeText('Name or patient number', 'Patient 4821-0937, City Hospital liver clinic');
      await app.pressButton('Save name');
    },
  },
  { name: 'settings-day-boundary', ...SETTINGS, steps: (app) => app.pressButton(/^New day/) },
  {
    name: 'settings-disclaimer',
    ...SETTINGS,
    steps: (app) => app.pressButton('Medical disclaimer'),
  },
  { name: 'settings-patient-label', ...SETTINGS, path: '/patient-label' },
  { name: 'reminders', ...REMINDERS },
  { name: 'reminders-nothing-planned', ...REMINDERS, scenario: 'empty' },
  { name: 'reminders-denied', ...REMINDERS, permission: 'denied' },
  { name: 'reminders-not-requested', ...REMINDERS, permission: 'undetermined' },
  { name: 'reminders-inexact', ...REMINDERS, canScheduleExactly: false },
  { name: 'reminders-sync-failed', ...REMINDERS, failure: 'scheduling' },
  {
    name: 'reminders-names-and-test',
    ...REMINDERS,
    steps: async (app) => {
      await app.pressControl('switch', 'Names in reminders');
      await app.pressButton('Send a test reminder');
    },
  },
];
