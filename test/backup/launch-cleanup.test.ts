import { createServices } from '@/services/create-services';
import { cleanUpAtLaunch } from '@/services/file-cleanup';
import { getAttachmentUri } from '@/services/file-paths';

import { exportArchive, stageArchive } from '../support/backup-archives';
import { createSourceServices } from '../support/backup-data';
import { launchServices, type TestServices } from '../support/test-services';

let services: TestServices;
let referencedUris: string[];
beforeEach(async () => {
  services = await createSourceServices();
  referencedUris = services.files.listFileUris();
});

function writeFile(uri: string): string {
  services.files.writeBytes(uri, new Uint8Array(1));
  return uri;
}

function writeOrphan(): string {
  return writeFile(getAttachmentUri(services.files, 'orphan.jpg'));
}

test('it removes unreferenced attachment files, exports and staging directories', async () => {
  writeOrphan();
  await stageArchive(services, await exportArchive(services));
  cleanUpAtLaunch(services);
  expect(services.files.listFileUris()).toEqual(referencedUris);
});

test('it keeps a photo that the camera left in the cache', () => {
  const uri = writeFile(`${services.files.cacheDirectory}/pending-photo.jpg`);
  cleanUpAtLaunch(services);
  expect(services.files.exists(uri)).toBe(true);
});

test('it removes no attachment when the rows cannot be read', () => {
  services.sqlite.isReadFailing = true;
  cleanUpAtLaunch(services);
  expect(services.files.listFileUris()).toEqual(referencedUris);
});

test('it removes no attachment when the database did not open', async () => {
  services.sqlite.isOpenFailing = true;
  const unopenedServices = createServices(services);
  await expect(unopenedServices.initialize()).rejects.toThrow();
  cleanUpAtLaunch(unopenedServices);
  expect(services.files.listFileUris()).toEqual(referencedUris);
});

test('it runs once per process, so a remount spares a file whose row is not committed yet', () => {
  cleanUpAtLaunch(services);
  const uri = writeOrphan();
  cleanUpAtLaunch(services);
  expect(services.files.exists(uri)).toBe(true);
});

test('a launch without UI removes nothing', async () => {
  const uri = writeOrphan();
  await launchServices(services);
  expect(services.files.exists(uri)).toBe(true);
});

test('a file that cannot be removed does not stop the rest', async () => {
  const uri = writeOrphan();
  await exportArchive(services);
  services.files.onOperation = (_, operationUri) => {
    if (operationUri === uri) throw new Error('EPERM');
  };
  cleanUpAtLaunch(services);
  expect(services.files.listFileUris()).toEqual([...referencedUris, uri].sort());
});
