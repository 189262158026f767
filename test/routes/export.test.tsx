import { act, screen } from '@testing-library/react-native';
import { PDFDocument } from '@cantoo/pdf-lib';

import { MEDICAL_DISCLAIMER } from '@/models/disclaimer';
import { countReportDoses } from '@/services/report/count-report-content';
import { PRINT_TIMEOUT_MS } from '@/services/report/print-queue';

import { seedScenario } from '../../dev/scenarios/seed-scenario';
import {
  createOnboardedServices,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../support/render-app';
import { storeAttachment, storeLabResult } from '../support/report-records';
import { createTestServices, type TestServices } from '../support/test-services';

const SECTION_TITLES = [
  'Medication summary',
  'Adherence',
  'Lab table',
  'Marker charts',
  'Imaging list',
  'Attached images',
];

async function openExport(prepare?: (services: TestServices) => void): Promise<TestServices> {
  const services = await createOnboardedServices();
  prepare?.(services);
  await renderApp(services, '/export');
  return services;
}

/** Presses the button, and runs the timers between the steps of the export. */
async function runGeneration(buttonName = 'Generate PDF'): Promise<void> {
  await pressButton(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(100));
  await settleApp();
}

function stallPrinter({ printer }: TestServices): void {
  printer.onPrint = () => new Promise(() => undefined);
}

test('acceptance check 11: a PDF of the last 6 months has adherence, labs, imaging and the disclaimer, and is shared', async () => {
  const services = await createTestServices();
  await seedScenario(services, 'typical');
  const { adherence } = countReportDoses(services, { from: '2026-07-22', to: '2027-01-21' });
  await renderApp(services, '/checkups');

  await pressButton('Export PDF');
  expect(screen.getByRole('radio', { name: '6 months' })).toBeChecked();
  await runGeneration();
  expect(screen.getByLabelText('PDF viewer')).toHaveTextContent(/Jadewell-report-2027-01-21\.pdf$/);
  await pressButton('Share PDF');

  const text = services.printer.jobs.at(-1)?.html.replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toContain('22 Jul 2026 – 21 Jan 2027');
  expect(text).toContain(`Adherence ${adherence.percent}%`);
  expect(text).toMatch(/All lab results .* 14 Dec 2026 City Hospital Below detection 44 ↑/);
  expect(text).toContain('All imaging 14 Dec 2026 · Elastography · 6.4 kPa');
  expect(text).toContain(MEDICAL_DISCLAIMER);
  const [sharedFile] = services.sharer.sharedFiles;
  expect(sharedFile?.mimeType).toBe('application/pdf');
  const pdf = await PDFDocument.load(services.files.getContent(sharedFile?.uri ?? ''), {
    parseSpeed: Infinity,
  });
  expect(pdf.getPageCount()).toBe(services.printer.jobs.length);
});

test('Settings opens the export screen', async () => {
  await renderApp(await createOnboardedServices(), '/settings');
  await pressButton(/^Export PDF/);
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
});

describe('with an earlier lab result', () => {
  beforeEach(() =>
    openExport((services) => {
      storeLabResult(services, [{ marker: 'ALT', value: 44 }]);
      storeLabResult(services, [{ marker: 'ALT', value: 96 }], { date: '2026-03-04' });
    }),
  );

  test('a preset updates the counts', async () => {
    expect(screen.getByRole('switch', { name: 'Lab table, 1 result' })).toBeChecked();
    await pressControl('radio', '1 year');
    expect(screen.getByRole('switch', { name: 'Lab table, 2 results' })).toBeChecked();
  });

  test('one tap widens the range to it', async () => {
    await pressButton(/1 earlier lab result/);
    expect(screen.getByRole('button', { name: 'From, 4 Mar 2026' })).toBeOnTheScreen();
    expect(screen.queryByText(/earlier lab result/)).toBeNull();
  });
});

test('an inverted range gets a message', async () => {
  await openExport();
  await pressButton(/^To,/);
  await pickValue('2026-01-01');
  expect(screen.getByRole('alert')).toHaveTextContent(/From date is after the To date/);
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
});

test('no selected section gets a message', async () => {
  await openExport();
  for (const title of SECTION_TITLES) await pressControl('switch', new RegExp(`^${title}`));
  expect(screen.getByRole('alert')).toHaveTextContent(/Turn on at least one section/);
});

test('too many images get a message before generating', async () => {
  await openExport((services) => {
    for (let index = 0; index < 101; index += 1) storeAttachment(services, null);
  });
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 images/);
});

test('a failure offers Retry, which uses the same choices', async () => {
  const { printer } = await openExport();
  printer.onPrint = jest.fn().mockRejectedValueOnce(new Error('The web view crashed.'));
  await pressControl('radio', '3 months');
  await runGeneration();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be made/);

  await runGeneration('Retry');

  expect(screen.getByLabelText('PDF viewer')).toBeOnTheScreen();
  expect(printer.jobs[1]?.html).toContain('22 Oct 2026');
});

test('a timeout offers Retry', async () => {
  const { clock } = await openExport(stallPrinter);
  await runGeneration();
  await act(async () => clock.setTime(clock.getTime() + PRINT_TIMEOUT_MS));
  await settleApp();
  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('Cancel returns to the choices without an error', async () => {
  await openExport(stallPrinter);
  await runGeneration();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('going back from the preview keeps the choices', async () => {
  await openExport();
  await pressControl('switch', /^Imaging list/);
  await runGeneration();
  await pressButton('Back');
  expect(screen.getByRole('switch', { name: /^Imaging list/ })).not.toBeChecked();
});

test('the preview warns of an unreadable attachment', async () => {
  await openExport((services) => storeAttachment(services, null));
  await runGeneration();
  expect(screen.getByText(/1 attachment could not be read/)).toBeOnTheScreen();
});

test('a share sheet that fails to open gets a message', async () => {
  const { sharer } = await openExport();
  jest.spyOn(sharer, 'shareFile').mockRejectedValue(new Error('No activity.'));
  await runGeneration();
  await pressButton('Share PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/share sheet could not be opened/);
});

test('the preview of a removed file offers to make a new one', async () => {
  await renderApp(await createOnboardedServices(), '/export/preview?id=unknown');
  await pressButton('Make a new PDF');
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
});
