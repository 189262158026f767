import type { AppPage } from '../../harness/app-page';
import { getSampleId } from '../../scenarios/sample-id';
import type { ScreenshotCase } from '../screenshot-case';

const LONG_TITLE = 'Hepatology follow-up with contrast ultrasound and endoscopy';

const LIST = { scenario: 'typical', path: '/checkups' } as const;
const NEW_EDITOR = { scenario: 'empty', path: '/checkup/new' } as const;

function getEditorPath(sampleIndex: number): string {
  return `/checkup/${getSampleId('checkup', sampleIndex)}`;
}

async function addLongCheckup(app: AppPage): Promise<void> {
  await app.pressButton('Add check-up');
  await app.typeText('Title', LONG_TITLE);
  await app.pressButton(/^Due date/);
  await app.pickValue('2027-01-22');
  await app.typeText(
    'Other tests',
    'HBV DNA, ALT, AST, GGT, AFP, Full blood count, INR, Creatinine',
  );
  await app.pressButton('Save check-up');
}

async function confirmMarkDone(app: AppPage): Promise<void> {
  await app.pressButton('Mark done: Ultrasound');
  await app.pressButton('Confirm');
}

export const cases: ScreenshotCase[] = [
  { name: 'checkups', ...LIST },
  { name: 'checkups-empty', ...LIST, scenario: 'empty' },
  {
    name: 'checkups-load-failed',
    ...LIST,
    steps: async (app) => {
      await app.callPreview('setFailure', 'read', true);
      await app.page.evaluate(() =>
        window.preview.services.changeStore.setState({ topics: ['checkups'] }),
      );
      await app.waitForText('could not be loaded');
    },
  },
  { name: 'checkups-long-title', ...LIST, steps: addLongCheckup, isFullHeight: true },
  {
    name: 'checkups-on-today',
    ...LIST,
    isFullHeight: true,
    steps: async (app) => {
      await addLongCheckup(app);
      await app.pressControl('tab', 'Today');
    },
  },
  { name: 'checkups-mark-done', ...LIST, steps: (app) => app.pressButton('Mark done: Ultrasound') },
  { name: 'checkups-mark-done-failed', ...LIST, failure: 'write', steps: confirmMarkDone },
  { name: 'checkups-marked-done', ...LIST, steps: confirmMarkDone },
  { name: 'checkups-completed', ...LIST, path: '/checkup/completed' },
  { name: 'checkups-completed-empty', scenario: 'empty', path: '/checkup/completed' },
  { name: 'checkup-new', ...NEW_EDITOR },
  {
    name: 'checkup-new-errors',
    ...NEW_EDITOR,
    permission: 'denied',
    isFullHeight: true,
    steps: (app) => app.pressButton('Save check-up'),
  },
  { name: 'checkup-overdue', ...LIST, path: getEditorPath(0), isFullHeight: true },
  { name: 'checkup-planned', ...LIST, path: getEditorPath(1), isFullHeight: true },
  { name: 'checkup-done', ...LIST, path: getEditorPath(2), isFullHeight: true },
  {
    name: 'checkup-delete',
    ...LIST,
    path: getEditorPath(1),
    steps: (app) => app.pressButton('Delete check-up'),
  },
  { name: 'checkup-deleted', scenario: 'empty', path: getEditorPath(0) },
];
