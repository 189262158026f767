import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Editor } from '@/hooks/use-editor';
import { captionFormSchema, type Attachment } from '@/models/attachment';
import { getFieldError } from '@/ui/components/field';
import { FormScreen } from '@/ui/components/form-screen';
import { TextField } from '@/ui/components/text-field';

import { AttachmentThumbnail } from './attachment-thumbnail';

const THUMBNAIL_SIZE = 120;

interface Props {
  attachment: Attachment;
  editor: Editor;
  onSave: (caption: string) => void;
}

export function CaptionForm({ attachment, editor, onSave }: Props): ReactElement {
  const form = useForm({
    defaultValues: { caption: attachment.caption ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: captionFormSchema },
    onSubmit: ({ value }) => onSave(value.caption),
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const submitForm = (): void => void form.handleSubmit();
  return (
    <FormScreen
      title="Caption"
      saveLabel="Save caption"
      editor={editor}
      isDirty={isDirty}
      hasFieldErrors={false}
      onSave={submitForm}
    >
      <View style={styles.preview}>
        <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
      </View>
      <form.Field name="caption">
        {(field) => (
          <TextField
            label="Caption"
            hint="Shown under Documents and in the exported PDF."
            autoFocus
            enterKeyHint="done"
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
