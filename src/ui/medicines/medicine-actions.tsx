import { useState, type ReactElement } from 'react';

import type { Medicine } from '@/models/medicine';
import { ConfirmationSheet } from '@/ui/components/confirmation-sheet';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';

interface Props {
  medicine: Medicine;
  onTogglePause: () => void;
  onDelete: () => void;
}

export function MedicineActions({ medicine, onTogglePause, onDelete }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={medicine.paused ? 'resume' : 'pause'}
          tint="info"
          title={medicine.paused ? 'Resume medicine' : 'Pause medicine'}
          trailing={null}
          onPress={onTogglePause}
        />
        <ListRow
          icon="delete"
          tint="error"
          title="Delete medicine"
          titleColor="error"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmationSheet
          title={`Delete ${medicine.name}?`}
          message="Its future doses and reminders stop. Past doses stay in Trends and in your PDF."
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
