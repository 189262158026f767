import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { formatEntryName, getAttachmentKind, getAttachmentTitle } from '@/models/attachment';
import type { DocumentDetail } from '@/models/record-views';
import { AppText } from '@/ui/components/app-text';
import { Chip, ChipRow } from '@/ui/components/chip';
import { FieldError } from '@/ui/components/field';
import { IconButton } from '@/ui/components/icon-button';
import { StackScreen } from '@/ui/components/stack-screen';
import { DeleteRecordSheet } from '@/ui/records/delete-record-sheet';
import { SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { DocumentContent } from './document-content';

interface Props {
  detail: DocumentDetail;
  /** Why deleting failed. */
  errorMessage: string | null;
  onShowSibling: (id: string) => void;
  onEditCaption: () => void;
  onRelink: () => void;
  onDelete: () => void;
}

export function DocumentViewer(props: Props): ReactElement {
  const { detail, errorMessage, onShowSibling, onEditCaption, onRelink, onDelete } = props;
  const { document, siblingIds } = detail;
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const index = siblingIds.indexOf(document.id);
  const hasSiblings = siblingIds.length > 1;
  const kind = getAttachmentKind(document);
  const title = getAttachmentTitle(document);
  const dateText = formatter.formatDate(document.date);
  const textProps = { align: 'center', maxFontSizeMultiplier: COMPACT_MAX_SCALE } as const;

  function renderStepButton(step: 1 | -1): ReactElement {
    const siblingId = siblingIds[index + step];
    return (
      <IconButton
        icon={step === 1 ? 'forward' : 'back'}
        label={step === 1 ? 'Next document' : 'Previous document'}
        variant="filled"
        disabled={siblingId === undefined}
        onPress={() => siblingId && onShowSibling(siblingId)}
      />
    );
  }

  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <View style={styles.summary}>
        {hasSiblings && renderStepButton(-1)}
        <View style={styles.texts}>
          {title !== kind && (
            <AppText variant="label" numberOfLines={3} {...textProps}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted" {...textProps}>
            {document.entry
              ? `${formatEntryName(document.entry)} · ${dateText}`
              : `Not linked · Added ${dateText}`}
          </AppText>
        </View>
        {hasSiblings && renderStepButton(1)}
      </View>
      <ChipRow>
        <Chip
          label={document.caption === null ? 'Add caption' : 'Edit caption'}
          icon="edit"
          onPress={onEditCaption}
          style={styles.action}
        />
        <Chip
          label={document.entry ? 'Change link' : 'Link to entry'}
          icon="link"
          onPress={onRelink}
          style={styles.action}
        />
      </ChipRow>
    </>
  );

  return (
    <StackScreen
      title={hasSiblings ? `Document ${index + 1} of ${siblingIds.length}` : kind}
      isScrollable={false}
      footer={footer}
      action={
        <IconButton icon="delete" label="Delete document" onPress={() => setIsConfirming(true)} />
      }
    >
      <DocumentContent key={document.id} attachment={document} />
      {isConfirming && (
        <DeleteRecordSheet
          noun="document"
          onDelete={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  action: { flexGrow: 1 },
});
