import type { ReactElement } from 'react';

import { useAttachmentImport } from '@/hooks/use-attachment-import';
import { useFormatter } from '@/hooks/use-session';
import type { Attachment } from '@/models/attachment';
import type { AttachmentSource, ImportReport, ImportTarget } from '@/models/attachment-import';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { JobProgressView } from '@/ui/components/job-progress-view';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { Sheet } from '@/ui/components/sheet';

const SOURCES = [
  { source: 'camera', icon: 'camera', title: 'Take a photo', subtitle: 'Lay the sheet flat' },
  { source: 'library', icon: 'photos', title: 'Choose photos', subtitle: 'One or several' },
  { source: 'file', icon: 'file', title: 'Choose a file', subtitle: 'PDF or image, up to 20 MB' },
] as const;

const DENIAL_MESSAGES: Record<AttachmentSource, string> = {
  camera: 'Jadewell is not allowed to use the camera. You can allow it in the phone’s settings.',
  library: 'Jadewell is not allowed to open your photos. You can allow it in the phone’s settings.',
  file: 'Jadewell is not allowed to open your files. You can allow it in the phone’s settings.',
};

function ImportOutcome({ report }: { report: ImportReport }): ReactElement {
  const { formatCount } = useFormatter();
  const addedCount = report.attachments.length;
  return (
    <>
      {addedCount > 0 && (
        <Banner
          icon="done"
          tint="primary"
          message={`${formatCount(addedCount, 'document')} added`}
        />
      )}
      {report.failures.map(({ fileName, message }, index) => (
        <Banner
          key={index}
          icon="error"
          tint="error"
          message={`${fileName ?? 'A file'} was not added. ${message}`}
        />
      ))}
    </>
  );
}

interface Props {
  getTarget: () => ImportTarget;
  onAdded?: (attachments: Attachment[]) => void;
  onClose: () => void;
}

/** Picks and imports documents. It closes after a full success and stays open to explain a failure. */
export function AddDocumentSheet({ getTarget, onAdded, onClose }: Props): ReactElement {
  const job = useAttachmentImport({
    getTarget,
    onImported: ({ attachments, failures }) => {
      onAdded?.(attachments);
      if (failures.length === 0) onClose();
    },
  });

  function closeUnlessImporting(): void {
    // Unmounting cancels the import, which deletes a photo that exists nowhere else.
    if (job.progress === null) onClose();
  }

  return (
    <Sheet title="Add a document" message="It stays on this phone." onClose={closeUnlessImporting}>
      {job.errorMessage ? <Banner icon="error" tint="error" message={job.errorMessage} /> : null}
      {job.report && <ImportOutcome report={job.report} />}
      {job.deniedSource && (
        <>
          <Banner icon="lock" message={DENIAL_MESSAGES[job.deniedSource]} />
          <Button label="Open settings" variant="tonal" onPress={job.openSettings} />
        </>
      )}
      {job.progress ? (
        <JobProgressView progress={job.progress} onCancel={job.cancelImport} />
      ) : (
        <ListGroup>
          {SOURCES.map(({ source, ...rowProps }) => (
            <ListRow key={source} {...rowProps} onPress={() => void job.startImport(source)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
