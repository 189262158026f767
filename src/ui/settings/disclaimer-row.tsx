import { useState, type ReactElement } from 'react';

import { MEDICAL_DISCLAIMER } from '@/models/disclaimer';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { Sheet } from '@/ui/components/sheet';

const TITLE = 'Medical disclaimer';

export function DisclaimerRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow icon="info" title={TITLE} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={TITLE} message={MEDICAL_DISCLAIMER} onClose={closeSheet}>
          <Button label="Close" variant="neutral" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
