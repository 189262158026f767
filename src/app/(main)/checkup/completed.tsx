import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCheckupLists } from '@/hooks/use-checkups';
import { CompletedCheckupList } from '@/ui/checkups/completed-checkup-list';
import { QueryView } from '@/ui/components/query-view';
import { StackScreen } from '@/ui/components/stack-screen';

export default function CompletedCheckupsRoute(): ReactElement {
  const query = useCheckupLists();
  return (
    <StackScreen title="Completed check-ups" isScrollable={query.isError}>
      <QueryView query={query} errorTitle="Your check-ups could not be loaded">
        {({ completed }) => (
          <CompletedCheckupList
            checkups={completed}
            onOpen={({ id }) => router.push(`/checkup/${id}`)}
            onBack={() => router.dismissTo('/checkups')}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
