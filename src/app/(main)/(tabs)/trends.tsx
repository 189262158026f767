import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { useDataQuery } from '@/hooks/use-data-query';
import { useDoseDate, useFormatter } from '@/hooks/use-session';
import { splitDate, type LocalDate } from '@/models/local-date';
import { getPeriodRange, shiftPeriod, type Trends, type TrendScale } from '@/models/trends';
import { loadTrends } from '@/services/trends';
import { EmptyState } from '@/ui/components/empty-state';
import { PeriodPager } from '@/ui/components/period-pager';
import { QueryView } from '@/ui/components/query-view';
import { SegmentedControl, type Option } from '@/ui/components/segmented-control';
import { TabScreen } from '@/ui/components/tab-screen';
import { TrendsIllustration } from '@/ui/illustrations/trends-illustration';
import { MedicineAdherence } from '@/ui/trends/medicine-adherence';
import { MonthView } from '@/ui/trends/month-view';
import { YearView } from '@/ui/trends/year-view';

const SCALE_OPTIONS: Option<TrendScale>[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** The share of the window that stays above a tapped day's list, so that the calendar shows too. */
const DAY_LIST_TOP_FRACTION = 0.43;

interface ContentProps {
  trends: Trends;
  today: LocalDate;
  onShift: (offset: number) => void;
  onDayListShown: (offsetY: number) => void;
}

function TrendsContent({ trends, today, onShift, onDayListShown }: ContentProps): ReactElement {
  const formatter = useFormatter();
  const { scale, date } = trends.period;
  const range = getPeriodRange(trends.period);
  const pager = (
    <PeriodPager
      title={scale === 'month' ? formatter.formatMonthYear(date) : String(splitDate(date).year)}
      unit={scale}
      hasPrevious={range.from > trends.firstDate}
      hasNext={range.to < today}
      onShift={onShift}
    />
  );
  return (
    <>
      {scale === 'month' ? (
        <MonthView trends={trends} today={today} pager={pager} onDayListShown={onDayListShown} />
      ) : (
        <YearView trends={trends} pager={pager} />
      )}
      <MedicineAdherence medicines={trends.medicines} />
    </>
  );
}

export default function TrendsRoute(): ReactElement {
  const today = useDoseDate();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [scale, setScale] = useState<TrendScale>('month');
  /** Null follows the current day, so that the view rolls over with it. */
  const [pagedDate, setPagedDate] = useState<LocalDate | null>(null);
  const period = { scale, date: pagedDate ?? today };
  const query = useDataQuery(['schedule', 'trends', period], (services) =>
    loadTrends(services, period),
  );

  function shiftShownPeriod(offset: number): void {
    const { date } = shiftPeriod(period, offset, today);
    setPagedDate(date === today ? null : date);
  }

  function scrollToDayList(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetY - height * DAY_LIST_TOP_FRACTION) });
  }

  const toolbar = query.data !== null && (
    <SegmentedControl label="Period" options={SCALE_OPTIONS} value={scale} onChange={setScale} />
  );
  return (
    <TabScreen title="Trends" toolbar={toolbar} scrollRef={scrollRef}>
      <QueryView query={query} errorTitle="Your trends could not be loaded">
        {(trends) =>
          trends ? (
            <TrendsContent
              trends={trends}
              today={today}
              onShift={shiftShownPeriod}
              onDayListShown={scrollToDayList}
            />
          ) : (
            <EmptyState
              illustration={<TrendsIllustration />}
              title="No doses recorded yet"
              message="Mark your first dose and each day will take its colour here."
              action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
