import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportBackup } from '@/services/backup/export-backup';

import { seedScenario } from '../dev/scenarios/seed-scenario';
import { createTestServices } from '../test/support/test-services';

/** Exports a back-up of the sample data. Rejects unless `unzip` finds every entry intact. */
async function checkArchive(): Promise<void> {
  const services = await createTestServices();
  await seedScenario(services, 'typical');
  const control = { signal: new AbortController().signal, onProgress: () => undefined };
  const { uri } = await exportBackup(services, control);

  const directory = mkdtempSync(join(tmpdir(), 'jadewell-archive-'));
  try {
    const archivePath = join(directory, 'backup.zip');
    writeFileSync(archivePath, services.files.getContent(uri));
    execFileSync('unzip', ['-tq', archivePath], { stdio: 'inherit' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkArchive();
