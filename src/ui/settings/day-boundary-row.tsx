import { useState, type ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import { createLocalTime } from '@/models/local-date';
import { MAX_DAY_BOUNDARY_HOUR } from '@/models/settings';
import { ChoiceSheet } from '@/ui/components/choice-sheet';
import { ListRow } from '@/ui/components/list-row';

const TITLE = 'New day starts at';
const HOURS = Array.from({ length: MAX_DAY_BOUNDARY_HOUR + 1 }, (_, hour) => hour);

interface Props {
  hour: number;
  onChange: (hour: number) => void;
}

export function DayBoundaryRow({ hour, onChange }: Props): ReactElement {
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatHour = (value: number): string => formatter.formatTime(createLocalTime(value, 0));
  return (
    <>
      <ListRow
        icon="dayBoundary"
        title={TITLE}
        value={formatHour(hour)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={TITLE}
          message={`Choose a later hour if you are often up past midnight. With ${formatHour(4)}, a dose at ${formatHour(1)} counts for the day before. Reminder times do not change.`}
          options={HOURS.map((value) => ({
            value,
            label: value === 0 ? `${formatHour(value)} (midnight)` : formatHour(value),
          }))}
          value={hour}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
