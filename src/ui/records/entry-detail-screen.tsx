import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { Attachment, EntryReference } from '@/models/attachment';
import type { LocalDate } from '@/models/local-date';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { FieldError } from '@/ui/components/field';
import { IconButton } from '@/ui/components/icon-button';
import { SectionHeading } from '@/ui/components/section-heading';
import { StackScreen } from '@/ui/components/stack-screen';
import { AttachmentSection } from '@/ui/documents/attachment-section';
import { SPACING } from '@/ui/tokens/layout';

import { DeleteRecordSheet } from './delete-record-sheet';

const NOUNS = { lab: 'result', imaging: 'examination' };

interface Props {
  title: string;
  entry: EntryReference;
  date: LocalDate;
  subtitle?: string | null;
  attachments: readonly Attachment[];
  /** Why deleting failed. */
  errorMessage: string | null;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** The frame of a lab result's or an imaging exam's detail: date, attachments, edit and delete. */
export function EntryDetailScreen(props: Props): ReactElement {
  const { title, entry, date, subtitle, attachments, errorMessage, onEdit, onDelete } = props;
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = NOUNS[entry.type];
  return (
    <StackScreen
      title={title}
      action={<IconButton icon="edit" label={`Edit ${noun}`} onPress={onEdit} />}
    >
      <View>
        <AppText role="heading" variant="display">
          {formatter.formatDate(date)}
        </AppText>
        {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
      </View>
      {props.children}
      <SectionHeading title="Documents" />
      <AttachmentSection attachments={attachments} getTarget={() => ({ kind: 'entry', entry })} />
      <View style={styles.footer}>
        {errorMessage ? <FieldError message={errorMessage} /> : null}
        <Button
          label={`Delete ${noun}`}
          variant="destructive"
          icon="delete"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <DeleteRecordSheet
          noun={noun}
          hasAttachments={attachments.length > 0}
          onDelete={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.md },
});
