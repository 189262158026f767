import { useCallback, useEffect, useRef, useState } from 'react';

import type { BackupSummary } from '@/models/backup-format';
import { useServices } from '@/providers/services-context';
import { importBackup } from '@/services/backup/import-backup';
import {
  discardBackup,
  pickBackupFile,
  stageBackup,
  type StagedBackup,
} from '@/services/backup/stage-backup';

import { useJob, type Job } from './use-job';

const IMPORT_FAILURE_MESSAGE =
  'The file could not be read or stored. If the phone’s storage is full, free some space and try again.';

type ImportStep = { name: 'choose' } | { name: 'review' | 'done'; summary: BackupSummary };

export interface BackupImport extends Omit<Job, 'start'> {
  step: ImportStep;
  isPicking: boolean;
  /** Picks and validates a file, then moves to `review`. */
  chooseFile(): Promise<void>;
  /** Replaces all data with the reviewed back-up. */
  confirm(): Promise<void>;
  /** Drops the reviewed back-up. */
  decline(): void;
}

export function useBackupImport(): BackupImport {
  const services = useServices();
  const job = useJob(IMPORT_FAILURE_MESSAGE);
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [isPicking, setIsPicking] = useState(false);
  /** Set only during the review. From the confirmation on, `importBackup` owns the back-up. */
  const stagedBackup = useRef<StagedBackup | null>(null);

  const discardStagedBackup = useCallback(() => {
    if (stagedBackup.current) discardBackup(services, stagedBackup.current);
    stagedBackup.current = null;
  }, [services]);
  useEffect(() => discardStagedBackup, [discardStagedBackup]);

  return {
    ...job,
    step,
    isPicking,
    async chooseFile() {
      const backup = await job.start(async (_, control) => {
        setIsPicking(true);
        const uri = await pickBackupFile(services).finally(() => setIsPicking(false));
        return uri === null ? null : stageBackup(services, uri, control);
      });
      if (backup === null) return;
      stagedBackup.current = backup;
      setStep({ name: 'review', summary: backup.summary });
    },
    async confirm() {
      const backup = stagedBackup.current;
      if (backup === null) return;
      stagedBackup.current = null;
      const summary = await job.start(async (_, control) => {
        await importBackup(services, backup, control);
        return backup.summary;
      });
      setStep(summary ? { name: 'done', summary } : { name: 'choose' });
    },
    decline() {
      discardStagedBackup();
      setStep({ name: 'choose' });
    },
  };
}
