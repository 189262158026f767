import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataQuery } from '@/hooks/use-data-query';
import { useEditor } from '@/hooks/use-editor';
import { linkAttachment, loadDocument, loadLinkableEntries } from '@/services/attachments';
import { FieldError } from '@/ui/components/field';
import { StackScreen } from '@/ui/components/stack-screen';
import { EntryLinkList } from '@/ui/documents/entry-link-list';
import { RecordQueryView } from '@/ui/records/record-query-view';

const TITLE = 'Link to entry';

export default function DocumentLinkRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor();
  const query = useDataQuery(['records', 'documentLink', id], (services) => {
    const detail = loadDocument(services, id);
    return detail && { ownerId: detail.document.ownerId, entries: loadLinkableEntries(services) };
  });
  return (
    <RecordQueryView title={TITLE} query={query}>
      {({ ownerId, entries }) => (
        <StackScreen
          title={TITLE}
          exit="close"
          isScrollable={false}
          footer={editor.errorMessage ? <FieldError message={editor.errorMessage} /> : undefined}
        >
          <EntryLinkList
            entries={entries}
            selectedId={ownerId}
            onSelect={(entry) =>
              void editor.commit((services) => linkAttachment(services, id, entry))
            }
          />
        </StackScreen>
      )}
    </RecordQueryView>
  );
}
