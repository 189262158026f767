import type { ReactElement } from 'react';

import type { Job } from '@/hooks/use-job';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { FieldError } from '@/ui/components/field';
import { JobProgressView } from '@/ui/components/job-progress-view';

interface Props {
  job: Job;
  /** Why the chosen options cannot be exported. */
  optionsError: string | null;
  onGenerate: () => void;
}

export function ExportFooter({ job, optionsError, onGenerate }: Props): ReactElement {
  if (job.progress) return <JobProgressView progress={job.progress} onCancel={job.cancel} />;
  if (optionsError === null && job.errorMessage !== null) {
    return (
      <>
        <Banner message={job.errorMessage} icon="error" tint="error" />
        <Button label="Retry" icon="retry" onPress={onGenerate} />
      </>
    );
  }
  return (
    <>
      {optionsError !== null && <FieldError message={optionsError} />}
      <Button
        label="Generate PDF"
        icon="document"
        disabled={optionsError !== null}
        onPress={onGenerate}
      />
    </>
  );
}
