import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import type { ExportedBackup } from '@/models/backup-format';
import { Button } from '@/ui/components/button';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { StackScreen } from '@/ui/components/stack-screen';
import { BackupIllustration } from '@/ui/illustrations/backup-illustration';

import { formatMegabytes } from './backup-text';
import { Introduction, INTRODUCTION_ILLUSTRATION_SIZE } from './introduction';
import { MissingAttachmentBanner } from './missing-attachment-banner';
import { RecordCountGrid } from './record-count-grid';

interface Props {
  backup: ExportedBackup;
  onShare: () => void;
  onDone: () => void;
}

export function ExportReadyScreen({ backup, onShare, onDone }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <StackScreen
      title="Export back-up"
      footer={
        <>
          <Button label="Save or send" icon="share" onPress={onShare} />
          <Button label="Done" variant="neutral" onPress={onDone} />
        </>
      }
    >
      <Introduction
        illustration={<BackupIllustration badge="done" size={INTRODUCTION_ILLUSTRATION_SIZE} />}
        title="Your back-up is ready"
        message="Check that the file arrived where you sent it. Jadewell does not keep a copy."
      />
      <MissingAttachmentBanner count={backup.missingAttachmentCount} />
      <ListGroup>
        <ListRow
          icon="archive"
          tint="accent"
          title={backup.fileName}
          subtitle={`${formatMegabytes(backup.sizeBytes, formatter)} · Not encrypted`}
        />
      </ListGroup>
      <RecordCountGrid counts={backup.counts} />
    </StackScreen>
  );
}
