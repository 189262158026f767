import { useState } from 'react';

import type { AttachmentSource, ImportReport, ImportTarget } from '@/models/attachment-import';
import type { JobProgress } from '@/models/job-progress';
import { pickAttachments } from '@/services/pick-attachments';

import { useJob } from './use-job';
import { useWrite } from './use-write';

const FAILURE_MESSAGE = 'Nothing was added. Your records are unchanged. Try again.';

interface Options {
  getTarget: () => ImportTarget;
  onImported: (report: ImportReport) => void;
}

export interface AttachmentImport {
  progress: JobProgress | null;
  errorMessage: string | null;
  /** The source whose permission the last attempt lacked. */
  deniedSource: AttachmentSource | null;
  /** The outcome of the last attempt that reached the import. */
  report: ImportReport | null;
  startImport: (source: AttachmentSource) => Promise<void>;
  cancelImport: () => void;
  openSettings: () => void;
}

export function useAttachmentImport({ getTarget, onImported }: Options): AttachmentImport {
  const job = useJob(FAILURE_MESSAGE);
  const runWrite = useWrite();
  const [deniedSource, setDeniedSource] = useState<AttachmentSource | null>(null);
  const [report, setReport] = useState<ImportReport | null>(null);

  return {
    progress: job.progress,
    errorMessage: job.errorMessage,
    deniedSource,
    report,
    cancelImport: job.cancel,
    openSettings: () =>
      void runWrite(({ device }) => device.openSettings('application'), 'Settings did not open.'),
    async startImport(source) {
      setDeniedSource(null);
      setReport(null);
      const outcome = await job.start((services, control) =>
        pickAttachments(services, source, getTarget(), control),
      );
      if (outcome?.status === 'denied') setDeniedSource(source);
      if (outcome?.status !== 'imported') return;
      setReport(outcome.report);
      onImported(outcome.report);
    },
  };
}
