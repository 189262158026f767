import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useImagingExam } from '@/hooks/use-records';
import { IMAGING_TYPE_LABELS } from '@/models/imaging-exam';
import { deleteImagingExam } from '@/services/imaging-exams';
import { MeasurementTiles } from '@/ui/imaging/measurement-tiles';
import { EntryDetailScreen } from '@/ui/records/entry-detail-screen';
import { RecordQueryView } from '@/ui/records/record-query-view';
import { TextSection } from '@/ui/records/text-section';

const TITLE = 'Imaging';

export default function ImagingExamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor();
  return (
    <RecordQueryView title={TITLE} query={useImagingExam(id)} editor={editor}>
      {(exam) => (
        <EntryDetailScreen
          title={TITLE}
          entry={{ type: 'imaging', id }}
          date={exam.date}
          subtitle={IMAGING_TYPE_LABELS[exam.type]}
          attachments={exam.attachments}
          errorMessage={editor.errorMessage}
          onEdit={() => router.push(`/imaging/${id}/edit`)}
          onDelete={() =>
            void editor.commit((services) => deleteImagingExam(services, id), {
              successMessage: 'Examination deleted',
            })
          }
        >
          <MeasurementTiles exam={exam} />
          {exam.findings ? <TextSection title="Key findings" text={exam.findings} /> : null}
        </EntryDetailScreen>
      )}
    </RecordQueryView>
  );
}
