import type { ReactElement } from 'react';

import { useCalendarDate } from '@/hooks/use-session';
import { getRecentRange, type DateRange, type LocalDate } from '@/models/local-date';
import { ChipChoice } from '@/ui/components/chip';
import { DateRow } from '@/ui/components/date-row';
import { ListGroup } from '@/ui/components/list-group';
import type { Option } from '@/ui/components/segmented-control';

/** A number of months, or everything. */
type Preset = number | 'all';

const PRESETS: Option<Preset>[] = [
  { value: 3, label: '3 months' },
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: 'all', label: 'All' },
];

interface Props {
  range: DateRange;
  /** The date of the oldest dose or record. */
  firstDate: LocalDate | null;
  onChange: (range: DateRange) => void;
}

export function PeriodFields({ range, firstDate, onChange }: Props): ReactElement {
  const today = useCalendarDate();

  function getPresetRange(preset: Preset): DateRange {
    if (preset !== 'all') return getRecentRange(today, preset);
    return { from: firstDate !== null && firstDate < today ? firstDate : today, to: today };
  }

  const selectedPreset = PRESETS.find(({ value }) => {
    const { from, to } = getPresetRange(value);
    return from === range.from && to === range.to;
  });

  return (
    <>
      <ChipChoice<Preset | null>
        label="Period"
        options={PRESETS}
        value={selectedPreset?.value ?? null}
        onChange={(preset) => preset !== null && onChange(getPresetRange(preset))}
      />
      <ListGroup>
        <DateRow
          title="From"
          value={range.from}
          maximumDate={today}
          onChange={(from) => onChange({ ...range, from })}
        />
        <DateRow
          title="To"
          value={range.to}
          maximumDate={today}
          onChange={(to) => onChange({ ...range, to })}
        />
      </ListGroup>
    </>
  );
}
