import type { AppPage } from '../../harness/app-page';
import type { ScreenshotCase } from '../screenshot-case';

const TYPICAL = { scenario: 'typical', path: '/export' } as const;

async function generateAndWait(app: AppPage, text: string | RegExp): Promise<void> {
  await app.pressButton('Generate PDF');
  await app.waitForText(text);
}

export const cases: ScreenshotCase[] = [
  { ...TYPICAL, name: 'export' },
  { ...TYPICAL, name: 'export-empty', scenario: 'empty' },
  {
    ...TYPICAL,
    name: 'export-image-limit',
    scenario: 'heavy',
    steps: (app) => app.pressControl('radio', 'All'),
  },
  {
    ...TYPICAL,
    name: 'export-inverted-range',
    steps: async (app) => {
      await app.pressButton(/^To,/);
      await app.pickValue('2026-01-01');
    },
  },
  {
    ...TYPICAL,
    name: 'export-progress',
    failure: 'printHang',
    steps: (app) => generateAndWait(app, 'attachment 2 of'),
  },
  {
    ...TYPICAL,
    name: 'export-failed',
    failure: 'print',
    steps: (app) => generateAndWait(app, 'Retry'),
  },
  {
    ...TYPICAL,
    name: 'export-preview',
    steps: async (app) => {
      await app.pressButton(/earlier lab results/);
      await generateAndWait(app, /Page 1 of \d+/);
    },
  },
  { ...TYPICAL, name: 'export-preview-missing', path: '/export/preview?id=unknown' },
];
