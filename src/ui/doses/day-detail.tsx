import type { ReactElement } from 'react';

import { useDoseActions } from '@/hooks/use-dose-actions';
import { useDayDoses } from '@/hooks/use-dose-queries';
import { useDoseDate } from '@/hooks/use-session';
import { EDITABLE_DAY_COUNT, isDayEditable } from '@/models/dose-state';
import type { LocalDate } from '@/models/local-date';
import type { DayDoses } from '@/models/today-overview';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { QueryView } from '@/ui/components/query-view';

import { DoseList } from './dose-list';

function DayContent(day: DayDoses): ReactElement {
  const today = useDoseDate();
  const actions = useDoseActions();
  if (day.doses.length === 0) {
    return (
      <Card>
        <AppText color="textMuted" align="center">
          No doses on this day.
        </AppText>
      </Card>
    );
  }

  const isEditable = isDayEditable(day.date, today);
  const unmarkedDoses = day.doses.filter(
    (dose) => dose.state === 'missed' && dose.recordedAt === null,
  );
  return (
    <>
      <DoseList {...day} />
      {isEditable && unmarkedDoses.length > 0 && (
        <Button
          label={
            unmarkedDoses.length === 1
              ? 'Mark the dose as taken'
              : `Mark ${unmarkedDoses.length} doses as taken`
          }
          variant="tonal"
          onPress={() => actions.setState(unmarkedDoses, 'taken')}
        />
      )}
      {!isEditable && (
        <AppText variant="caption" color="textMuted" align="center">
          {day.date > today
            ? 'These doses can be marked on their day.'
            : `Days more than ${EDITABLE_DAY_COUNT} days ago can no longer be changed.`}
        </AppText>
      )}
    </>
  );
}

/** The doses of any day, editable within the last 30 days. */
export function DayDetail({ date }: { date: LocalDate }): ReactElement {
  return (
    <QueryView query={useDayDoses(date)} errorTitle="This day could not be loaded">
      {(day) => <DayContent {...day} />}
    </QueryView>
  );
}
