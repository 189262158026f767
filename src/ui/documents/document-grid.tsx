import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { useFormatter } from '@/hooks/use-session';
import { formatEntryName, getAttachmentTitle, type DatedAttachment } from '@/models/attachment';
import { AppText } from '@/ui/components/app-text';
import { EmptyState } from '@/ui/components/empty-state';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { Touchable } from '@/ui/components/touchable';
import { DocumentsIllustration } from '@/ui/illustrations/documents-illustration';
import { GUTTER, SPACING } from '@/ui/tokens/layout';

import { AttachmentThumbnail } from './attachment-thumbnail';

const MIN_CELL_WIDTH = 96;
const MIN_COLUMN_COUNT = 2;
const COLUMN_GAP = SPACING.md;
const NOT_LINKED_LABEL = 'Not linked';

interface CellProps {
  document: DatedAttachment;
  size: number;
  onPress: () => void;
}

function DocumentCell({ document, size, onPress }: CellProps): ReactElement {
  const { entry, caption } = document;
  const dateText = useFormatter().formatDate(document.date);
  const linkText = entry ? `linked to ${formatEntryName(entry)}` : NOT_LINKED_LABEL.toLowerCase();
  return (
    <Touchable
      aria-label={`${getAttachmentTitle(document)}, ${linkText}, ${dateText}`}
      onPress={onPress}
      style={[styles.cell, { width: size }]}
    >
      <AttachmentThumbnail attachment={document} size={size} />
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold" color={entry ? 'text' : 'textMuted'}>
          {entry?.title ?? NOT_LINKED_LABEL}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {dateText}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

interface Props {
  documents: readonly DatedAttachment[];
  onAdd: () => void;
  onEndReached: () => void;
  onOpen: (id: string) => void;
}

export function DocumentGrid({ documents, onAdd, onEndReached, onOpen }: Props): ReactElement {
  const window = useWindowDimensions();
  const [{ width }, onLayout] = useLayoutSize(window);
  const rowWidth = width - 2 * GUTTER + COLUMN_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_CELL_WIDTH * window.fontScale + COLUMN_GAP)),
  );
  const cellSize = Math.floor(rowWidth / columnCount - COLUMN_GAP);
  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      data={documents}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReached={onEndReached}
      onLayout={onLayout}
      columnWrapperStyle={styles.row}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      renderItem={({ item }) => (
        <DocumentCell document={item} size={cellSize} onPress={() => onOpen(item.id)} />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<DocumentsIllustration />}
          title="No documents yet"
          message="Photograph or import lab sheets and reports, and have them all with you at the clinic."
          action={{ label: 'Add your first document', icon: 'add', onPress: onAdd }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: COLUMN_GAP },
  cell: { gap: 6 },
  texts: { paddingHorizontal: 2 },
});
