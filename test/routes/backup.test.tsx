import { screen } from '@testing-library/react-native';

import { exportArchive } from '../support/backup-archives';
import { createSourceServices, createTargetServices, SAMPLE_NOW } from '../support/backup-data';
import { createOnboardedServices, pressButton, renderApp } from '../support/render-app';
import { runJob } from '../support/run-job';
import { readStoredData } from '../support/stored-data';
import type { TestServices } from '../support/test-services';

describe('export', () => {
  let services: TestServices;
  beforeEach(async () => {
    services = await createSourceServices();
    await renderApp(services, '/backup/export');
  });

  test('the screen says that the file is the only back-up and is not encrypted', () => {
    expect(screen.getByText('This is your only back-up')).toBeOnTheScreen();
    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
    expect(screen.getByText('No back-up exported yet')).toBeOnTheScreen();
  });

  test('exporting opens the share sheet with the archive', async () => {
    await runJob('Export back-up');
    expect(screen.getByText('Jadewell-backup-2027-01-21.zip')).toBeOnTheScreen();
    expect(services.sharer.sharedFiles).toHaveLength(1);
  });

  test('the next visit shows when a back-up was last exported', async () => {
    await runJob('Export back-up');
    screen.unmount();
    await renderApp(services, '/backup/export');
    expect(screen.getByText('Last exported 21 Jan 2027 at 09:00')).toBeOnTheScreen();
  });

  test('cancelling shares nothing and shows no error', async () => {
    await pressButton('Export back-up');
    await runJob('Cancel');
    expect(services.sharer.sharedFiles).toEqual([]);
    expect(screen.getByRole('button', { name: 'Export back-up' })).toBeOnTheScreen();
  });

  test('a failure is shown and can be retried', async () => {
    jest.spyOn(services.files, 'openWriter').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await runJob('Export back-up');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be created/);

    await runJob('Try again');
    expect(services.sharer.sharedFiles).toHaveLength(1);
  });

  test('after the share sheet fails, the same archive can be shared again', async () => {
    jest.spyOn(services.sharer, 'shareFile').mockRejectedValueOnce(new Error('No activity.'));
    await runJob('Export back-up');
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();

    await pressButton('Save or send');
    expect(services.sharer.sharedFiles).toHaveLength(1);
  });
});

test('a phone without records offers the import in place of the export', async () => {
  await renderApp(await createOnboardedServices(), '/backup/export');
  await pressButton('Import back-up');
  expect(screen).toHavePathname('/backup/import');
});

describe('import', () => {
  let source: TestServices;
  let archive: Uint8Array;
  beforeEach(async () => {
    source = await createSourceServices();
    archive = await exportArchive(source);
  });

  async function chooseFile(services: TestServices, bytes: Uint8Array): Promise<void> {
    await renderApp(services, '/backup/import');
    services.mediaPicker.queueFiles({ name: 'backup.zip', bytes });
    await runJob('Choose a file');
  }

  test('the review shows the date and both counts, and changes nothing', async () => {
    const target = await createTargetServices();
    const oldData = readStoredData(target);
    await chooseFile(target, archive);
    expect(screen.getByText('Exported 21 Jan 2027 at 09:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Medicines: 1 on this phone, 2 in the back-up')).toBeOnTheScreen();
    expect(readStoredData(target)).toEqual(oldData);
  });

  test('existing data is replaced after a second confirmation', async () => {
    const target = await createTargetServices();
    await chooseFile(target, archive);
    await pressButton('Replace my data');
    await runJob('Replace everything');
    expect(screen.getByText('Back-up imported')).toBeOnTheScreen();
    expect(readStoredData(target)).toEqual(readStoredData(source));
  });

  test('a new phone imports without adding anything first, and continues on Today', async () => {
    const target = await createOnboardedServices(SAMPLE_NOW);
    await chooseFile(target, archive);
    await runJob('Import this back-up');
    await pressButton('Go to Today');
    expect(screen).toHavePathname('/');
    expect(readStoredData(target)).toEqual(readStoredData(source));
  });

  test.each(['Use another file', 'Back'])(
    '%s on the review removes the staged files',
    async (buttonName) => {
      const target = await createTargetServices();
      await chooseFile(target, archive);
      await pressButton(buttonName);
      expect(target.files.listFileUris(target.files.cacheDirectory)).toEqual([]);
    },
  );

  test('a refused file shows its cause', async () => {
    await chooseFile(await createTargetServices(), archive.slice(0, 5000));
    expect(screen.getByRole('alert')).toHaveTextContent(/This file is incomplete/);
  });

  test('a failed commit says that the data is unchanged', async () => {
    const target = await createOnboardedServices(SAMPLE_NOW);
    await chooseFile(target, archive);
    target.sqlite.isWriteFailing = true;
    await runJob('Import this back-up');
    expect(screen.getByText('Your data on this phone is unchanged.')).toBeOnTheScreen();
  });

  test('a second tap while the picker opens does not cancel the import', async () => {
    await renderApp(source, '/backup/import');
    jest.spyOn(source.mediaPicker, 'pickFile').mockReturnValue(new Promise(() => undefined));
    await pressButton('Choose a file');
    await pressButton('Choose a file');
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(source.mediaPicker.pickFile).toHaveBeenCalledTimes(1);
  });

  test('closing the picker shows no error', async () => {
    await renderApp(source, '/backup/import');
    await runJob('Choose a file');
    expect(screen.getByText('Bring your records back')).toBeOnTheScreen();
  });
});

test('the first screen of a launch finds earlier exports removed', async () => {
  const services = await createSourceServices();
  await exportArchive(services);
  await renderApp(services);
  expect(services.files.listFileUris(services.files.cacheDirectory)).toEqual([]);
});
