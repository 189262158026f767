import { useState, type ReactElement } from 'react';

import { useCheckupLists } from '@/hooks/use-checkups';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import {
  createNextInput,
  findLaterOccurrence,
  type Checkup,
  type CheckupCompletion,
} from '@/models/checkup';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { DateRow } from '@/ui/components/date-row';
import { FieldError } from '@/ui/components/field';
import { ListGroup } from '@/ui/components/list-group';
import { Sheet } from '@/ui/components/sheet';
import { ToggleRow } from '@/ui/components/toggle-row';

interface Props {
  checkup: Checkup;
  /** Why the last confirmation failed. */
  errorMessage: string | null;
  onConfirm: (completion: CheckupCompletion) => void;
  onClose: () => void;
}

export function MarkDoneSheet({ checkup, errorMessage, onConfirm, onClose }: Props): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const laterOccurrence = findLaterOccurrence(checkup, useCheckupLists().data?.planned ?? []);
  const [doneDate, setDoneDate] = useState(today);
  const [createNextChoice, setCreateNextChoice] = useState<boolean | null>(null);
  const shouldCreateNext = createNextChoice ?? laterOccurrence === undefined;
  const next = createNextInput(checkup, doneDate);

  return (
    <Sheet title="Mark as done" message={checkup.title} onClose={onClose}>
      <ListGroup>
        <DateRow title="Done on" value={doneDate} maximumDate={today} onChange={setDoneDate} />
        {next?.repeatMonths && (
          <ToggleRow
            title={`Create next in ${formatter.formatCount(next.repeatMonths, 'month')}`}
            subtitle={`Due ${formatter.formatDate(next.dueDate)}`}
            isOn={shouldCreateNext}
            onChange={setCreateNextChoice}
          />
        )}
      </ListGroup>
      {next && laterOccurrence && (
        <Banner
          icon="info"
          tint="info"
          message={`The next one is already planned for ${formatter.formatDate(laterOccurrence.dueDate)}.`}
        />
      )}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <Button
        label="Confirm"
        icon="check"
        onPress={() => onConfirm({ doneDate, shouldCreateNext })}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
