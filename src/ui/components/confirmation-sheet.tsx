import type { ReactElement } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
    </Sheet>
  );
}
