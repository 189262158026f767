import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { getAttachmentTitle, type Attachment } from '@/models/attachment';
import type { ImportTarget } from '@/models/attachment-import';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { Touchable } from '@/ui/components/touchable';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';

import { AddDocumentSheet } from './add-document-sheet';
import { AttachmentThumbnail } from './attachment-thumbnail';

const THUMBNAIL_SIZE = 80;

interface Props {
  attachments: readonly Attachment[];
  getTarget: () => ImportTarget;
  onAdded?: (attachments: Attachment[]) => void;
}

/** The documents of one entry, and the button that adds more. */
export function AttachmentSection({ attachments, getTarget, onAdded }: Props): ReactElement {
  const styles = useStyles();
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = attachments.length === 0;
  return (
    <>
      <View style={styles.tiles}>
        {attachments.map((attachment, index) => (
          <Touchable
            key={attachment.id}
            aria-label={`${getAttachmentTitle(attachment)}, document ${index + 1} of ${attachments.length}`}
            onPress={() => router.push(`/document/${attachment.id}`)}
          >
            <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
          </Touchable>
        ))}
        <Touchable
          aria-label="Add photo or file"
          style={[styles.addTile, isEmpty && styles.wideAddTile]}
          onPress={() => {
            Keyboard.dismiss();
            setIsAdding(true);
          }}
        >
          <Icon name="camera" size={22} color="primary" />
          <AppText variant="label" color="primary" align="center">
            {isEmpty ? 'Add photo or file' : 'Add'}
          </AppText>
        </Touchable>
      </View>
      {isAdding && (
        <AddDocumentSheet
          getTarget={getTarget}
          onAdded={onAdded}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  addTile: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.primaryContainer,
  },
  wideAddTile: { width: '100%', borderRadius: RADII.card },
}));
