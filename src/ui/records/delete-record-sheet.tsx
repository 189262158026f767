import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/ui/components/confirmation-sheet';

interface Props {
  /** Such as `result`. */
  noun: string;
  hasAttachments?: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteRecordSheet({
  noun,
  hasAttachments,
  onDelete,
  onClose,
}: Props): ReactElement {
  return (
    <ConfirmationSheet
      title={`Delete this ${noun}?`}
      message={`This cannot be undone.${hasAttachments ? ' Its photos and files stay in Documents.' : ''}`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDelete();
      }}
    />
  );
}
