import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCheckupLists, useMarkCheckupDone } from '@/hooks/use-checkups';
import { useEditor } from '@/hooks/use-editor';
import type { Checkup } from '@/models/checkup';
import { CheckupList } from '@/ui/checkups/checkup-list';
import { MarkDoneSheet } from '@/ui/checkups/mark-done-sheet';
import { IconButton } from '@/ui/components/icon-button';
import { QueryView } from '@/ui/components/query-view';
import { TabScreen } from '@/ui/components/tab-screen';

function openNewCheckup(): void {
  router.push('/checkup/new');
}

export default function CheckupsRoute(): ReactElement {
  const query = useCheckupLists();
  const [checkupToComplete, setCheckupToComplete] = useState<Checkup | null>(null);
  const hasPlannedCheckups = query.isSuccess && query.data.planned.length > 0;

  return (
    <TabScreen
      title="Check-ups"
      isScrollable={query.isError}
      actions={
        hasPlannedCheckups && (
          <IconButton icon="add" label="Add check-up" variant="raised" onPress={openNewCheckup} />
        )
      }
    >
      <QueryView query={query} errorTitle="Your check-ups could not be loaded">
        {({ planned, completed }) => (
          <CheckupList
            planned={planned}
            completedCount={completed.length}
            onAdd={openNewCheckup}
            onOpen={({ id }) => router.push(`/checkup/${id}`)}
            onMarkDone={setCheckupToComplete}
            onOpenCompleted={() => router.push('/checkup/completed')}
            onExport={() => router.push('/export')}
          />
        )}
      </QueryView>
      {checkupToComplete && (
        <MarkDoneFlow checkup={checkupToComplete} onClose={() => setCheckupToComplete(null)} />
      )}
    </TabScreen>
  );
}

interface MarkDoneFlowProps {
  checkup: Checkup;
  onClose: () => void;
}

/** Mounted once for each check-up, because an `Editor` commits only once. */
function MarkDoneFlow({ checkup, onClose }: MarkDoneFlowProps): ReactElement {
  const editor = useEditor();
  const markCheckupDone = useMarkCheckupDone();
  return (
    <MarkDoneSheet
      checkup={checkup}
      errorMessage={editor.errorMessage}
      onConfirm={(completion) =>
        void editor.commit(() => markCheckupDone(checkup.id, completion), { exit: onClose })
      }
      onClose={onClose}
    />
  );
}
