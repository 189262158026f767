import { listAttachments } from '@/storage/attachment-repository';

import { importPhoto } from '../support/import-files';
import { createTestServices } from '../support/test-services';

test.each([
  ['2027-01-21', '00:00'],
  ['2027-01-21', '23:59'],
  ['2026-07-18', '00:00'],
  ['2026-07-18', '23:59'],
])('an unlinked attachment added on %s at %s has that local date', async (date, time) => {
  const services = await createTestServices(`${date} ${time}`);
  await importPhoto(services);
  const attachments = listAttachments(services.getDatabase(), { from: date, to: date });
  expect(attachments).toMatchObject([{ date }]);
});
