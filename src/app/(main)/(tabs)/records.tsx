import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePagedQuery } from '@/hooks/use-paged-query';
import { loadDocuments } from '@/services/attachments';
import { loadImagingExams } from '@/services/imaging-exams';
import { loadLabOverview } from '@/services/lab-results';
import { IconButton } from '@/ui/components/icon-button';
import { SegmentedControl } from '@/ui/components/segmented-control';
import { TabScreen } from '@/ui/components/tab-screen';
import { AddDocumentSheet } from '@/ui/documents/add-document-sheet';
import { DocumentGrid } from '@/ui/documents/document-grid';
import { ImagingList } from '@/ui/imaging/imaging-list';
import { LabOverviewList } from '@/ui/labs/lab-overview-list';
import { ListQueryView } from '@/ui/records/list-query-view';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

interface SegmentProps {
  onAdd: () => void;
}

function LabSegment({ onAdd }: SegmentProps): ReactElement {
  const { query, loadMore } = usePagedQuery(
    'labOverview',
    loadLabOverview,
    ({ results }) => results.length,
  );
  return (
    <ListQueryView query={query} errorTitle="Your lab results could not be loaded">
      {(overview) => (
        <LabOverviewList
          overview={overview}
          onEndReached={loadMore}
          onAdd={onAdd}
          onOpenMarker={(marker) => router.push(`/marker/${marker}`)}
          onOpenResult={(id) => router.push(`/lab/${id}`)}
        />
      )}
    </ListQueryView>
  );
}

function ImagingSegment({ onAdd }: SegmentProps): ReactElement {
  const { query, loadMore } = usePagedQuery('exams', loadImagingExams, ({ length }) => length);
  return (
    <ListQueryView query={query} errorTitle="Your imaging could not be loaded">
      {(exams) => (
        <ImagingList
          exams={exams}
          onEndReached={loadMore}
          onAdd={onAdd}
          onOpen={(id) => router.push(`/imaging/${id}`)}
        />
      )}
    </ListQueryView>
  );
}

function DocumentSegment({ onAdd }: SegmentProps): ReactElement {
  const { query, loadMore } = usePagedQuery('documents', loadDocuments, ({ length }) => length);
  return (
    <ListQueryView query={query} errorTitle="Your documents could not be loaded">
      {(documents) => (
        <DocumentGrid
          documents={documents}
          onEndReached={loadMore}
          onAdd={onAdd}
          onOpen={(id) => router.push(`/document/${id}`)}
        />
      )}
    </ListQueryView>
  );
}

const SEGMENTS = [
  { value: 'lab', label: 'Lab results', addLabel: 'Add lab result', Content: LabSegment },
  { value: 'imaging', label: 'Imaging', addLabel: 'Add examination', Content: ImagingSegment },
  { value: 'documents', label: 'Documents', addLabel: 'Add document', Content: DocumentSegment },
] as const;

/** Below this width per unit of text scale, the three full labels would break inside a word. */
const MIN_FULL_LABEL_WIDTH = 300;
const NARROW_SEGMENTS = SEGMENTS.map((segment) =>
  segment.value === 'lab' ? { ...segment, label: 'Labs', spokenLabel: segment.label } : segment,
);

export default function RecordsRoute(): ReactElement {
  const params = useLocalSearchParams<{ segment?: string }>();
  const [segmentName, setSegmentName] = useState(params.segment);
  const [isAddingDocument, setIsAddingDocument] = useState(false);
  const segment = SEGMENTS.find(({ value }) => value === segmentName) ?? SEGMENTS[0];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.min(fontScale, COMPACT_MAX_SCALE) < MIN_FULL_LABEL_WIDTH;

  function addRecord(): void {
    if (segment.value === 'documents') setIsAddingDocument(true);
    else router.push(`/${segment.value}/new`);
  }

  return (
    <TabScreen
      title="Records"
      isScrollable={false}
      actions={
        <IconButton icon="add" label={segment.addLabel} variant="raised" onPress={addRecord} />
      }
      toolbar={
        <SegmentedControl<string>
          label="Record type"
          options={isNarrow ? NARROW_SEGMENTS : SEGMENTS}
          value={segment.value}
          onChange={setSegmentName}
        />
      }
    >
      <segment.Content onAdd={addRecord} />
      {isAddingDocument && (
        <AddDocumentSheet
          getTarget={() => ({ kind: 'documents' })}
          onClose={() => setIsAddingDocument(false)}
        />
      )}
    </TabScreen>
  );
}
