import type { ReactElement } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'destructive',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      <Button label={confirmLabel} variant={variant} onPress={onConfirm} />
      <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
    </Sheet>
  );
}
