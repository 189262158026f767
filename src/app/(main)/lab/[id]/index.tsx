import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataQuery } from '@/hooks/use-data-query';
import { useEditor } from '@/hooks/use-editor';
import { deleteLabResult, loadLabResult } from '@/services/lab-results';
import { LabValueList } from '@/ui/labs/lab-value-list';
import { EntryDetailScreen } from '@/ui/records/entry-detail-screen';
import { RecordQueryView } from '@/ui/records/record-query-view';
import { TextSection } from '@/ui/records/text-section';

const TITLE = 'Lab result';

export default function LabResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor();
  const query = useDataQuery(['records', 'labResult', id], (services) =>
    loadLabResult(services, id),
  );
  return (
    <RecordQueryView title={TITLE} query={query} editor={editor}>
      {({ date, labName, notes, values, attachments }) => (
        <EntryDetailScreen
          title={TITLE}
          entry={{ type: 'lab', id }}
          date={date}
          subtitle={labName}
          attachments={attachments}
          errorMessage={editor.errorMessage}
          onEdit={() => router.push(`/lab/${id}/edit`)}
          onDelete={() =>
            void editor.commit((services) => deleteLabResult(services, id), {
              successMessage: 'Result deleted',
            })
          }
        >
          <LabValueList
            values={values}
            onOpenMarker={(marker) => router.push(`/marker/${marker}`)}
          />
          {notes ? <TextSection title="Notes" text={notes} /> : null}
        </EntryDetailScreen>
      )}
    </RecordQueryView>
  );
}
