import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataQuery } from '@/hooks/use-data-query';
import { loadCheckup } from '@/services/checkups';
import { CheckupEditor } from '@/ui/checkups/checkup-editor';
import { EmptyState } from '@/ui/components/empty-state';
import { QueryView } from '@/ui/components/query-view';
import { StackScreen } from '@/ui/components/stack-screen';
import { CheckupIllustration } from '@/ui/illustrations/checkup-illustration';

export default function CheckupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDataQuery(['checkups', 'detail', id], (services) => loadCheckup(services, id));

  // A notification can open a second editor over this one. The key drops a stale done date.
  if (query.data) return <CheckupEditor key={query.data.doneDate} checkup={query.data} />;
  return (
    <StackScreen title="Check-up" exit="close">
      <QueryView query={query} errorTitle="This check-up could not be loaded">
        {() => (
          <EmptyState
            illustration={<CheckupIllustration badge="deleted" />}
            title="This check-up was deleted"
            message="It sends no more reminders."
            action={{ label: 'See your check-ups', onPress: () => router.dismissTo('/checkups') }}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
