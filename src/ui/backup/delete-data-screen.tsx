import { useState, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useFormatter } from '@/hooks/use-session';
import { checkDeleteConfirmation, DELETE_CONFIRMATION_WORD } from '@/models/delete-confirmation';
import { hasRecords, type RecordCounts } from '@/models/record-counts';
import { Button } from '@/ui/components/button';
import { FieldError } from '@/ui/components/field';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { KEYBOARD_CLEARANCE } from '@/ui/components/form-screen';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { StackScreen } from '@/ui/components/stack-screen';
import { TextField } from '@/ui/components/text-field';
import { DeleteIllustration } from '@/ui/illustrations/delete-illustration';

import { formatBackupReminder } from './backup-text';
import { Introduction, INTRODUCTION_ILLUSTRATION_SIZE } from './introduction';
import { RecordCountGrid } from './record-count-grid';

interface Props {
  /** Undefined if the records could not be counted. They can be deleted all the same. */
  counts: RecordCounts | undefined;
  lastBackupAt: number | null;
  isDeleting: boolean;
  errorMessage: string | null;
  onExport: () => void;
  onDelete: () => void;
}

export function DeleteDataScreen({
  counts,
  lastBackupAt,
  isDeleting,
  errorMessage,
  onExport,
  onDelete,
}: Props): ReactElement {
  const formatter = useFormatter();
  const [typedText, setTypedText] = useState('');
  const confirmation = checkDeleteConfirmation(typedText);
  return (
    <StackScreen
      title="Delete all data"
      isScrollable={false}
      footer={
        <>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          <Button
            label="Delete everything"
            variant="destructive"
            icon="delete"
            disabled={confirmation !== 'confirmed'}
            isBusy={isDeleting}
            onPress={onDelete}
          />
        </>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <Introduction
          illustration={<DeleteIllustration size={INTRODUCTION_ILLUSTRATION_SIZE} />}
          title="This cannot be undone"
          message="Every record, reminder and setting is removed from this phone. Files you saved elsewhere stay there."
        />
        {counts && hasRecords(counts) && (
          <>
            <RecordCountGrid counts={counts} />
            <ListGroup>
              <ListRow
                icon="share"
                tint="caution"
                title="Export a back-up first"
                subtitle={formatBackupReminder(lastBackupAt, formatter)}
                onPress={onExport}
              />
            </ListGroup>
          </>
        )}
        <TextField
          label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
          error={confirmation === 'wrongCase' ? 'Use capital letters.' : undefined}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}
