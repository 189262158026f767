import type { ScreenshotCase } from '../screenshot-case';

const TRENDS = { scenario: 'typical', path: '/trends' } as const;

export const cases: ScreenshotCase[] = [
  { name: 'trends-month', ...TRENDS },
  {
    name: 'trends-month-day',
    ...TRENDS,
    steps: async (app) => {
      await app.pressButton('Previous month');
      await app.pressButton(/^Saturday 12 December/);
    },
  },
  {
    name: 'trends-year',
    ...TRENDS,
    steps: async (app) => {
      await app.pressControl('radio', 'Year');
      await app.pressButton('Previous year');
    },
  },
  {
    name: 'trends-year-heavy',
    ...TRENDS,
    scenario: 'heavy',
    isFullHeight: true,
    steps: (app) => app.pressControl('radio', 'Year'),
  },
  { name: 'trends-empty', ...TRENDS, scenario: 'empty' },
  {
    name: 'trends-load-failed',
    scenario: 'typical',
    steps: async (app) => {
      await app.callPreview('setFailure', 'read', true);
      await app.pressControl('tab', 'Trends');
    },
  },
];
