import type { ReactElement } from 'react';

import { useDayCounts } from '@/hooks/use-dose-queries';
import { useFormatter } from '@/hooks/use-session';
import { EDITABLE_DAY_COUNT } from '@/models/dose-state';
import { addDaysToDate, type LocalDate } from '@/models/local-date';
import { QueryView } from '@/ui/components/query-view';
import { Sheet } from '@/ui/components/sheet';
import { DayCalendar } from '@/ui/doses/day-calendar';

interface Props {
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** The days that can still be edited. */
export function CalendarSheet({ today, onSelect, onClose }: Props): ReactElement {
  const formatter = useFormatter();
  const range = { from: addDaysToDate(today, -EDITABLE_DAY_COUNT), to: today };
  return (
    <Sheet
      title={`Last ${EDITABLE_DAY_COUNT} days`}
      message={`Pick a day from ${formatter.formatDayMonth(range.from)} on to change its doses.`}
      onClose={onClose}
    >
      <QueryView query={useDayCounts(range)} errorTitle="The calendar could not be loaded">
        {(days) => (
          <DayCalendar
            range={range}
            days={days}
            today={today}
            selectedDate={today}
            onSelect={onSelect}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
