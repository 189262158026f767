import type { ReactElement } from 'react';

import type { JobProgress } from '@/models/job-progress';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { JobProgressView } from '@/ui/components/job-progress-view';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { StackScreen } from '@/ui/components/stack-screen';
import { BackupIllustration } from '@/ui/illustrations/backup-illustration';
import { ErrorIllustration } from '@/ui/illustrations/error-illustration';

import { Introduction, INTRODUCTION_ILLUSTRATION_SIZE } from './introduction';

interface Props {
  /** True while the picker is open or copies the file. */
  isPicking: boolean;
  progress: JobProgress | null;
  /** Why the last file was refused or could not be imported. */
  errorMessage: string | null;
  onChooseFile: () => void;
  onCancel: () => void;
}

export function ImportScreen({
  isPicking,
  progress,
  errorMessage,
  onChooseFile,
  onCancel,
}: Props): ReactElement {
  const footer =
    progress && !isPicking ? (
      <JobProgressView progress={progress} onCancel={onCancel} />
    ) : (
      <Button label="Choose a file" icon="import" isBusy={isPicking} onPress={onChooseFile} />
    );
  return (
    <StackScreen title="Import back-up" footer={footer}>
      {errorMessage ? (
        <>
          <Introduction
            illustration={<ErrorIllustration />}
            title="Nothing was imported"
            message="Your data on this phone is unchanged."
          />
          <Banner icon="error" tint="error" message={errorMessage} />
        </>
      ) : (
        <>
          <Introduction
            illustration={
              <BackupIllustration badge="import" size={INTRODUCTION_ILLUSTRATION_SIZE} />
            }
            title="Bring your records back"
            message="From this phone or from an old one."
          />
          <ListGroup>
            <ListRow
              icon="archive"
              title="Choose the back-up file"
              subtitle="Its name starts with “Jadewell-backup”, unless you renamed it."
            />
            <ListRow
              icon="done"
              title="Check what is in it"
              subtitle="You see its date and records first. Nothing changes until you confirm."
            />
            <ListRow
              icon="repeat"
              tint="caution"
              title="It replaces what is here"
              subtitle="Records, documents and settings on this phone are replaced, not merged."
            />
          </ListGroup>
        </>
      )}
    </StackScreen>
  );
}
