import { act, screen } from '@testing-library/react-native';

import { hasRecords } from '@/models/record-counts';
import { loadRecordCounts } from '@/services/record-counts';
import { updateSettings } from '@/services/settings';

import { createSourceServices } from '../support/backup-data';
import { pressButton, renderApp, settleApp, typeText } from '../support/render-app';
import type { TestServices } from '../support/test-services';

let services: TestServices;
beforeEach(async () => {
  services = await createSourceServices();
  await renderApp(services, '/delete-data');
});

async function submitConfirmation(text: string): Promise<void> {
  await typeText('Type DELETE to confirm', text);
  await pressButton('Delete everything');
  await settleApp();
}

test('nothing is deleted until DELETE is typed', async () => {
  await submitConfirmation('DELET');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  expect(hasRecords(loadRecordCounts(services))).toBe(true);
});

test('the word in lower case gets a hint', async () => {
  await submitConfirmation('delete');
  expect(screen.getByRole('alert')).toHaveTextContent(/Use capital letters/);
});

test('deleting returns to the first launch', async () => {
  await submitConfirmation('DELETE');
  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  expect(hasRecords(loadRecordCounts(services))).toBe(false);
});

test('accepting the notice again leads to Today', async () => {
  await submitConfirmation('DELETE');
  await pressButton('I understand');
  expect(screen).toHavePathname('/');
});

test('a failure is shown and keeps the data', async () => {
  services.sqlite.isWriteFailing = true;
  await submitConfirmation('DELETE');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
  expect(hasRecords(loadRecordCounts(services))).toBe(true);
});

test('the screen offers an export first', async () => {
  await pressButton(/Export a back-up first/);
  expect(screen).toHavePathname('/backup/export');
});

test('after an export, the screen asks for a check that the file was saved', async () => {
  await act(() => updateSettings(services, { lastBackupAt: services.clock.getTime() }));
  expect(screen.getByText(/Check that the file was saved before you delete/)).toBeOnTheScreen();
});
