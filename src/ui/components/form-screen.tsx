import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useDiscardGuard, type Editor } from '@/hooks/use-editor';
import { SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { AppText } from './app-text';
import { Button } from './button';
import { ConfirmationSheet } from './confirmation-sheet';
import { FieldError } from './field';
import { SCREEN_CONTENT_STYLE } from './screen-body';
import { StackScreen } from './stack-screen';

/** The footer, and room for the focused field's error, between the caret and the keyboard. */
export const KEYBOARD_CLEARANCE = 128;

interface Props {
  title: string;
  saveLabel: string;
  editor: Editor;
  /** While true, leaving the screen asks before it discards the edits. */
  isDirty: boolean;
  /** Points to the fields' errors from the footer, since they may be scrolled out of view. */
  hasFieldErrors: boolean;
  /** What saving will do. It is shown above the button unless there is an error. */
  footerNote?: string | null;
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  saveLabel,
  editor,
  isDirty,
  hasFieldErrors,
  footerNote,
  onSave,
  children,
}: Props): ReactElement {
  const guard = useDiscardGuard(editor, isDirty);
  const footerError = hasFieldErrors ? 'Check the fields marked above.' : editor.errorMessage;
  return (
    <StackScreen
      title={title}
      exit="close"
      isScrollable={false}
      footer={
        <>
          {footerError ? <FieldError message={footerError} /> : null}
          {!footerError && footerNote ? (
            <AppText
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_SCALE}
            >
              {footerNote}
            </AppText>
          ) : null}
          <Button label={saveLabel} onPress={onSave} />
        </>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.form]}
      >
        {children}
      </KeyboardAwareScrollView>
      {guard.isAsking && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.discardEdits}
          onCancel={guard.keepEditing}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
});
