import type { ReactElement } from 'react';

import { useStagedAttachments } from '@/hooks/use-staged-attachments';
import type { ImportTarget } from '@/models/attachment-import';
import { Field } from '@/ui/components/field';

import { AttachmentSection } from './attachment-section';

interface Props {
  ids: string[];
  getTarget: () => ImportTarget;
  onChange: (ids: string[]) => void;
}

/** The documents field of an entry that is not saved yet. */
export function StagedAttachmentSection({ ids, getTarget, onChange }: Props): ReactElement {
  const stagedAttachments = useStagedAttachments(ids);
  return (
    <Field label="Documents">
      <AttachmentSection
        attachments={stagedAttachments}
        getTarget={getTarget}
        onAdded={(attachments) => onChange([...ids, ...attachments.map(({ id }) => id)])}
      />
    </Field>
  );
}
