import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { loadDocuments } from '@/services/attachments';
import { getAttachmentUri } from '@/services/file-paths';
import { loadImagingExams, saveImagingExam } from '@/services/imaging-exams';

import { importFiles, importPhoto } from '../support/import-files';
import { buildImagingInput, buildPdf, buildPhoto } from '../support/record-builders';
import {
  createOnboardedServices,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
  typeText,
} from '../support/render-app';
import type { TestServices } from '../support/test-services';

const DOCUMENTS_URL = '/records?segment=documents';
const ELASTOGRAPHY = buildImagingInput({ type: 'elastography', stiffnessKpa: 6.4, capDbm: 231 });

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function takePhoto(): Promise<void> {
  services.mediaPicker.queueFiles(buildPhoto());
  await pressButton('Add photo or file');
  await pressButton(/^Take a photo/);
  await settleApp();
}

/** Opens the camera, then ends the app behind it as Android may, and launches it again. */
async function takePhotoAcrossRestart(): Promise<void> {
  services.mediaPicker.takePhoto = () => new Promise(() => undefined);
  await pressButton('Add photo or file');
  await pressButton(/^Take a photo/);
  screen.unmount();
  services.mediaPicker.pendingPhotos = [buildPhoto()];
  await renderApp(services);
  await settleApp();
}

test('acceptance check 9: a camera photo appears under Documents, linked, and opens full-screen', async () => {
  saveImagingExam(services, buildImagingInput());
  await renderApp(services, '/records');
  await pressControl('radio', 'Imaging');
  await pressButton(/^Ultrasound, 18 Jul 2026/);
  await takePhoto();
  await pressButton('Back');

  await pressControl('radio', 'Documents');

  const id = loadDocuments(services)[0]?.id;
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual([
    getAttachmentUri(services.files, `${id}-thumbnail.jpg`),
  ]);
  await pressButton('Photo, linked to Ultrasound, 18 Jul 2026');
  expect(screen.getByRole('img', { name: 'Photo, full size' })).toHaveProp('source', {
    uri: getAttachmentUri(services.files, `${id}.jpg`),
  });
});

describe('imaging', () => {
  test('an elastography is listed with its stiffness and CAP', async () => {
    await renderApp(services, '/records?segment=imaging');
    await pressButton('Add your first examination');
    await pressControl('radio', 'Elastography');
    await typeText('Stiffness (kPa)', '6,4');
    await typeText('CAP (dB/m)', '231');
    await pressButton('Save examination');

    const name = 'Elastography, 21 Jan 2027, 6.4 kPa · CAP 231 dB/m';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('declining a type change keeps the measurements', async () => {
    await renderApp(services, `/imaging/${saveImagingExam(services, ELASTOGRAPHY)}/edit`);
    await pressControl('radio', 'MRI');
    await pressButton('Keep Elastography');
    expect(screen.getByLabelText('Stiffness (kPa)')).toHaveDisplayValue('6.4');
  });

  test('a confirmed type change discards the measurements, even invalid ones', async () => {
    await renderApp(services, `/imaging/${saveImagingExam(services, ELASTOGRAPHY)}/edit`);
    await typeText('CAP (dB/m)', 'abc');
    await pressButton('Save examination');

    await pressControl('radio', 'MRI');
    await pressButton('Change to MRI');
    await pressButton('Save examination');

    expect(loadImagingExams(services)).toMatchObject([
      { type: 'MRI', stiffnessKpa: null, capDbm: null },
    ]);
  });
});

describe('documents of an unsaved entry', () => {
  test('saving links them', async () => {
    await renderApp(services, '/lab/new');
    await takePhoto();
    await typeText('ALT value', '44');
    await pressButton('Save result');
    expect(loadDocuments(services)).toMatchObject([{ entry: { title: 'Lab result' } }]);
  });

  test('discarding the form leaves no row and no file', async () => {
    await renderApp(services, '/imaging/new');
    await takePhoto();
    expect(loadDocuments(services)).toHaveLength(1);

    await pressButton('Close');
    await pressButton('Discard');

    expect(loadDocuments(services)).toEqual([]);
    expect(services.files.listFileUris()).toEqual([]);
  });
});

describe('when Android ends the app behind the camera', () => {
  test('the form returns with its text, its earlier photo and the new one', async () => {
    await renderApp(services, '/lab/new');
    await typeText('ALT value', '44');
    await takePhoto();

    await takePhotoAcrossRestart();

    expect(screen.getByLabelText('ALT value')).toHaveDisplayValue('44');
    expect(screen.getByRole('button', { name: 'Photo, document 2 of 2' })).toBeOnTheScreen();
  });

  test('a saved entry opens with the photo attached', async () => {
    await renderApp(services, `/imaging/${saveImagingExam(services, buildImagingInput())}`);
    await takePhotoAcrossRestart();
    expect(screen.getByRole('button', { name: 'Photo, document 1 of 1' })).toBeOnTheScreen();
  });
});

describe('adding from Documents', () => {
  test('dismissing the sheet during an import keeps the photo', async () => {
    await renderApp(services, DOCUMENTS_URL);
    const { takePhoto: takeQueuedPhoto } = services.mediaPicker;
    let closeCamera = (): void => undefined;
    services.mediaPicker.takePhoto = () =>
      new Promise<void>((resolve) => (closeCamera = resolve)).then(takeQueuedPhoto);
    services.mediaPicker.queueFiles(buildPhoto());
    await pressButton('Add document');
    await pressButton(/^Take a photo/);

    await pressButton('Close sheet');
    closeCamera();
    await settleApp();
    await settleApp();

    expect(loadDocuments(services)).toHaveLength(1);
  });

  test('a denied camera shows a message and a link to settings', async () => {
    await renderApp(services, DOCUMENTS_URL);
    services.mediaPicker.queueDenial();
    await pressButton('Add document');
    await pressButton(/^Take a photo/);
    expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(services.device.openedSettingsPages).toEqual(['application']);
  });

  test('a file over 20 MB is refused by name while the others are added', async () => {
    await renderApp(services, DOCUMENTS_URL);
    services.mediaPicker.queueFiles(buildPhoto(800, 600, 21 * 1024 * 1024), buildPdf());
    await pressButton('Add document');
    await pressButton(/^Choose a file/);
    await settleApp();

    expect(screen.getByText(/IMG_0001.jpg was not added. File too large/)).toBeOnTheScreen();
    expect(screen.getByText('1 document added')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('it steps from a photo to the PDF of the same entry', async () => {
    const entry = { type: 'imaging', id: saveImagingExam(services, buildImagingInput()) } as const;
    const { attachments } = await importFiles(services, [buildPhoto(), buildPdf()], { entry });
    await renderApp(services, `/document/${attachments[0]?.id}`);

    await pressButton('Next document');

    expect(screen.getByLabelText('PDF viewer')).toHaveTextContent(/\.pdf$/);
    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('it explains a PDF that has a password', async () => {
    const { attachments } = await importFiles(services, [buildPdf()]);
    await renderApp(services, `/document/${attachments[0]?.id}`);
    fireEvent(screen.getByLabelText('PDF viewer'), 'error', 'password');
    expect(screen.getByText('This PDF has a password')).toBeOnTheScreen();
  });

  test('it edits the caption', async () => {
    await renderApp(services, `/document/${(await importPhoto(services)).id}`);
    await pressButton('Add caption');
    await typeText('Caption', ' Right lobe ');
    await pressButton('Save caption');
    expect(screen.getByRole('img', { name: 'Right lobe, full size' })).toBeOnTheScreen();
  });

  test('it relinks the document', async () => {
    saveImagingExam(services, buildImagingInput());
    await renderApp(services, `/document/${(await importPhoto(services)).id}`);
    await pressButton('Link to entry');
    await pressControl('radio', '18 Jul 2026, Ultrasound');
    expect(screen.getByText('Ultrasound · 18 Jul 2026')).toBeOnTheScreen();
  });

  test('it deletes the document and its files', async () => {
    await importPhoto(services);
    await renderApp(services, DOCUMENTS_URL);
    await pressButton('Photo, not linked, 21 Jan 2027');
    await pressButton('Delete document');
    await pressButton('Delete');

    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
    expect(services.files.listFileUris()).toEqual([]);
  });
});
