import { useState, type ReactElement } from 'react';

import { useSession } from '@/hooks/use-session';
import { countSettledDoses } from '@/models/dose-timing';
import type { TodayOverview } from '@/models/today-overview';
import { Icon } from '@/ui/components/icon';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { DoseList } from '@/ui/doses/dose-list';

const MIN_COLLAPSED_DOSE_COUNT = 3;

/** Today's doses. A long run of earlier, taken ones collapses so that the due one stays in view. */
export function TodayDoses({ overview }: { overview: TodayOverview }): ReactElement {
  const { today, doses, medicines } = overview;
  const settledCount = useSession(({ now }) => countSettledDoses(doses, now));
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed =
    !isExpanded && settledCount >= MIN_COLLAPSED_DOSE_COUNT && settledCount < doses.length;

  return (
    <>
      {isCollapsed && (
        <ListGroup>
          <ListRow
            icon="done"
            title={`${settledCount} earlier doses taken`}
            aria-expanded={false}
            trailing={<Icon name="expand" size={18} color="textMuted" />}
            onPress={() => setIsExpanded(true)}
          />
        </ListGroup>
      )}
      <DoseList
        date={today}
        doses={isCollapsed ? doses.slice(settledCount) : doses}
        medicines={medicines}
      />
    </>
  );
}
