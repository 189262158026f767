import type { AppPage } from '../../harness/app-page';
import { getSampleId } from '../../scenarios/sample-id';
import type { ScreenshotCase } from '../screenshot-case';

const LONG_LAB_NAME = 'University Teaching Hospital, Department of Gastroenterology';

const LAB_PATH = `/lab/${getSampleId('lab', 0)}`;
const DOCUMENTS = { scenario: 'typical', path: '/records?segment=documents' } as const;
const LAB_FORM = { scenario: 'typical', path: '/lab/new' } as const;
const IMAGING_FORM = { scenario: 'typical', path: '/imaging/new' } as const;

function getDocumentPath(sampleIndex: number): string {
  return `/document/${getSampleId('attachment', sampleIndex)}`;
}

async function fillLabForm(app: AppPage): Promise<void> {
  await app.pressButton('Use City Hospital');
  await app.typeText('ALT value', '44');
  await app.typeText('AST value', '29');
  await app.typeText('Total bilirubin value', '14.2');
  await app.typeText('HBV DNA value', '2.4E3');
}

async function touchChart(app: AppPage): Promise<void> {
  const chart = app.page.getByRole('img', { name: /chart/ }).first();
  await chart.click({ position: { x: 110, y: 100 } });
}

async function chooseFile(app: AppPage): Promise<void> {
  await app.pressButton('Add document');
  await app.pressButton(/^Choose a file/);
}

async function openDamagedFile(app: AppPage, cellName: RegExp): Promise<void> {
  await app.page.evaluate(() => {
    const { files } = window.preview.platform;
    for (const { uri } of files.listDirectory(files.attachmentDirectory)) {
      files.writeBytes(uri, new Uint8Array(8));
    }
  });
  await app.pressButton(cellName);
}

const segmentCases = ['lab', 'imaging', 'documents'].flatMap((segment) =>
  (['empty', 'typical', 'heavy'] as const).map((scenario): ScreenshotCase => ({
    name: `records-${segment}-${scenario}`,
    scenario,
    path: `/records?segment=${segment}`,
  })),
);

const labCases: ScreenshotCase[] = [
  {
    name: 'records-all-markers',
    scenario: 'typical',
    path: '/records',
    steps: (app) => app.pressButton('All markers'),
  },
  {
    name: 'records-load-error',
    scenario: 'typical',
    path: '/records',
    steps: async (app) => {
      await app.callPreview('setFailure', 'read', true);
      await app.pressControl('radio', 'Imaging');
    },
  },
  { name: 'lab-detail', scenario: 'typical', path: LAB_PATH, isFullHeight: true },
  { name: 'lab-not-found', scenario: 'empty', path: LAB_PATH },
  {
    name: 'lab-delete',
    scenario: 'typical',
    path: LAB_PATH,
    steps: (app) => app.pressButton('Delete result'),
  },
  { name: 'lab-form-empty', ...LAB_FORM, isFullHeight: true },
  { name: 'lab-form-filled', ...LAB_FORM, steps: fillLabForm },
  { name: 'lab-form-edit', scenario: 'typical', path: `${LAB_PATH}/edit` },
  { name: 'lab-form-unit', ...LAB_FORM, steps: (app) => app.pressButton(/^HBV DNA unit/) },
  {
    name: 'lab-form-errors',
    ...LAB_FORM,
    isFullHeight: true,
    steps: async (app) => {
      await app.typeText('Lab', LONG_LAB_NAME);
      await app.typeText('HBV DNA value', '120,000');
      await app.typeText('ALT value', '6000');
      await app.pressButton('AST: Add range');
      await app.typeText('AST low limit (U/L)', '40');
      await app.typeText('AST high limit (U/L)', '7');
      await app.typeText('Albumin value', '4.2');
      await app.pressButton('Save result');
    },
  },
  {
    name: 'lab-form-check',
    ...LAB_FORM,
    steps: async (app) => {
      await app.typeText('Albumin value', '4.2');
      await app.pressButton('Save result');
    },
  },
  { name: 'marker-hbv-dna', scenario: 'typical', path: '/marker/HBV_DNA', steps: touchChart },
  { name: 'marker-alt', scenario: 'typical', path: '/marker/ALT' },
  { name: 'marker-heavy-hbv-dna', scenario: 'heavy', path: '/marker/HBV_DNA' },
  { name: 'marker-heavy-bilirubin', scenario: 'heavy', path: '/marker/TBIL', steps: touchChart },
  { name: 'marker-empty', scenario: 'empty', path: '/marker/AFP' },
  {
    name: 'marker-empty-period',
    scenario: 'typical',
    path: '/marker/AFP',
    steps: async (app) => {
      await app.callPreview('setClock', '2028-01-21T13:12');
      await app.pressControl('radio', '1 year');
    },
  },
];

const imagingCases: ScreenshotCase[] = [
  {
    name: 'imaging-elastography',
    scenario: 'typical',
    path: `/imaging/${getSampleId('imaging', 0)}`,
  },
  {
    name: 'imaging-ultrasound',
    scenario: 'typical',
    path: `/imaging/${getSampleId('imaging', 1)}`,
  },
  { name: 'imaging-form-empty', ...IMAGING_FORM },
  {
    name: 'imaging-form-errors',
    ...IMAGING_FORM,
    steps: async (app) => {
      await app.pressControl('radio', 'Elastography');
      await app.typeText('Stiffness (kPa)', '6,4');
      await app.typeText('CAP (dB/m)', '23.1');
      await app.callPreview('queueSampleFiles', ['elastography']);
      await app.pressButton('Add photo or file');
      await app.pressButton(/^Take a photo/);
      await app.pressButton('Save examination');
    },
  },
  {
    name: 'imaging-form-type-change',
    scenario: 'typical',
    path: `/imaging/${getSampleId('imaging', 0)}/edit`,
    steps: (app) => app.pressControl('radio', 'MRI'),
  },
];

const documentCases: ScreenshotCase[] = [
  { name: 'document-add', ...DOCUMENTS, steps: (app) => app.pressButton('Add document') },
  {
    name: 'document-denied',
    ...DOCUMENTS,
    steps: async (app) => {
      await app.callPreview('queueDenial');
      await app.pressButton('Add document');
      await app.pressButton(/^Take a photo/);
    },
  },
  {
    name: 'document-refused',
    ...DOCUMENTS,
    steps: async (app) => {
      await app.page.evaluate(() =>
        window.preview.platform.mediaPicker.queueFiles([
          { name: 'scan.pdf', bytes: new Uint8Array(21 * 1024 * 1024) },
          { name: 'letter.docx', bytes: new Uint8Array(64) },
        ]),
      );
      await chooseFile(app);
    },
  },
  { name: 'document-photo', scenario: 'typical', path: getDocumentPath(1) },
  { name: 'document-siblings', scenario: 'typical', path: getDocumentPath(2) },
  { name: 'document-pdf', scenario: 'typical', path: getDocumentPath(4) },
  {
    name: 'document-unreadable',
    ...DOCUMENTS,
    steps: (app) => openDamagedFile(app, /^Lab sheet/),
  },
  { name: 'document-caption', scenario: 'typical', path: `${getDocumentPath(1)}/caption` },
  { name: 'document-link', scenario: 'typical', path: `${getDocumentPath(1)}/link` },
];

export const cases: ScreenshotCase[] = [
  ...segmentCases,
  ...labCases,
  ...imagingCases,
  ...documentCases,
];
