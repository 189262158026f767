import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Editor } from '@/hooks/use-editor';
import { captionSchema, type Attachment } from '@/models/attachment';
import { TextFormScreen } from '@/ui/components/text-form-screen';

import { AttachmentThumbnail } from './attachment-thumbnail';

const THUMBNAIL_SIZE = 120;

interface Props {
  attachment: Attachment;
  editor: Editor;
  onSave: (caption: string) => void;
}

export function CaptionForm({ attachment, editor, onSave }: Props): ReactElement {
  return (
    <TextFormScreen
      title="Caption"
      saveLabel="Save caption"
      editor={editor}
      initialText={attachment.caption ?? ''}
      schema={captionSchema}
      fieldProps={{ label: 'Caption', hint: 'Shown under Documents and in the exported PDF.' }}
      onSave={onSave}
    >
      <View style={styles.preview}>
        <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
      </View>
    </TextFormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
