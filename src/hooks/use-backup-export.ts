import { useRef, useState } from 'react';

import type { ExportedBackup } from '@/models/backup-format';
import { exportBackup, shareBackup } from '@/services/backup/export-backup';

import { useJob, type Job } from './use-job';
import { useWrite } from './use-write';

const EXPORT_FAILURE_MESSAGE =
  'The back-up could not be created. Your data is safe. Check that the phone has free space.';
const SHARE_FAILURE_MESSAGE = 'The back-up could not be shared. Try again.';

export interface BackupExport extends Omit<Job, 'start'> {
  /** Null until an archive has been written. */
  backup: ExportedBackup | null;
  /** Writes the archive, then opens the share sheet. */
  start(): Promise<void>;
  shareArchive(backup: ExportedBackup): Promise<void>;
}

export function useBackupExport(): BackupExport {
  const job = useJob(EXPORT_FAILURE_MESSAGE);
  const runWrite = useWrite();
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  const isSharing = useRef(false);

  async function shareArchive(exportedBackup: ExportedBackup): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    await runWrite((services) => shareBackup(services, exportedBackup), SHARE_FAILURE_MESSAGE);
    isSharing.current = false;
  }

  return {
    ...job,
    backup,
    shareArchive,
    async start() {
      const exportedBackup = await job.start(exportBackup);
      if (exportedBackup === null) return;
      setBackup(exportedBackup);
      await shareArchive(exportedBackup);
    },
  };
}
