import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useDocument } from '@/hooks/use-records';
import { setAttachmentCaption } from '@/services/attachments';
import { CaptionForm } from '@/ui/documents/caption-form';
import { RecordQueryView } from '@/ui/records/record-query-view';

export default function DocumentCaptionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor();
  return (
    <RecordQueryView title="Caption" query={useDocument(id)}>
      {({ document }) => (
        <CaptionForm
          attachment={document}
          editor={editor}
          onSave={(caption) =>
            void editor.commit((services) => setAttachmentCaption(services, id, caption))
          }
        />
      )}
    </RecordQueryView>
  );
}
