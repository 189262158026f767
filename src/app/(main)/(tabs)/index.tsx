import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useDoseDate, useFormatter, useSession } from '@/hooks/use-session';
import type { LocalDate } from '@/models/local-date';
import { useServices } from '@/providers/services-context';
import { publishChange } from '@/services/changes';
import { UpcomingCheckups } from '@/ui/checkups/upcoming-checkups';
import { Button } from '@/ui/components/button';
import { ErrorState } from '@/ui/components/error-state';
import { IconButton } from '@/ui/components/icon-button';
import { TabScreen } from '@/ui/components/tab-screen';
import { ToastSpacer } from '@/ui/components/toast';
import { NoPlanState } from '@/ui/medicines/no-plan-state';
import { CalendarSheet } from '@/ui/today/calendar-sheet';
import { NoDosesState } from '@/ui/today/no-doses-state';
import { ProgressCard } from '@/ui/today/progress-card';
import { TodayAlerts } from '@/ui/today/today-alerts';
import { TodayDoses } from '@/ui/today/today-doses';
import { WeekStrip } from '@/ui/today/week-strip';

function openDay(date: LocalDate): void {
  router.push(`/day/${date}`);
}

function TodayContent(): ReactElement {
  const services = useServices();
  const overview = useSession((state) => state.overview);
  if (overview === null) {
    return (
      <ErrorState
        title="Today’s doses could not be loaded"
        onRetry={() => publishChange(services, 'schedule')}
      />
    );
  }

  const { today, doses, medicines, weekCounts } = overview;
  if (medicines.length === 0 && doses.length === 0) {
    return (
      <NoPlanState>
        <Button
          label="Restore a back-up"
          variant="text"
          size="medium"
          onPress={() => router.push('/backup/import')}
        />
      </NoPlanState>
    );
  }
  return (
    <>
      <ProgressCard overview={overview} />
      <WeekStrip days={weekCounts} today={today} onSelect={openDay} />
      {doses.length > 0 ? (
        <TodayDoses key={today} overview={overview} />
      ) : (
        <NoDosesState medicines={medicines} today={today} />
      )}
    </>
  );
}

export default function TodayRoute(): ReactElement {
  const formatter = useFormatter();
  const today = useDoseDate();
  const hasDoses = useSession(({ overview }) => Boolean(overview?.doses.length));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="calendar"
        label="Open past days"
        variant="raised"
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        icon="add"
        label="Add a medicine"
        variant="raised"
        onPress={() => router.push('/medicine/new')}
      />
    </>
  );

  return (
    <TabScreen title="Today" overline={formatter.formatWeekdayDate(today)} actions={actions}>
      <TodayAlerts />
      <TodayContent />
      <UpcomingCheckups />
      {hasDoses && <ToastSpacer />}
      {isCalendarOpen && (
        <CalendarSheet
          today={today}
          onSelect={(date) => {
            setIsCalendarOpen(false);
            if (date !== today) openDay(date);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
