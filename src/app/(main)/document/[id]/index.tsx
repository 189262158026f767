import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditor } from '@/hooks/use-editor';
import { useDocument } from '@/hooks/use-records';
import { deleteAttachment } from '@/services/attachments';
import { DocumentViewer } from '@/ui/documents/document-viewer';
import { RecordQueryView } from '@/ui/records/record-query-view';

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor();
  return (
    <RecordQueryView title="Document" query={useDocument(id)} editor={editor}>
      {(detail) => (
        <DocumentViewer
          detail={detail}
          errorMessage={editor.errorMessage}
          onShowSibling={(siblingId) => router.setParams({ id: siblingId })}
          onEditCaption={() => router.push(`/document/${id}/caption`)}
          onRelink={() => router.push(`/document/${id}/link`)}
          onDelete={() =>
            void editor.commit((services) => deleteAttachment(services, detail.document), {
              successMessage: 'Document deleted',
            })
          }
        />
      )}
    </RecordQueryView>
  );
}
