import { useStore } from '@tanstack/react-form';
import { useMemo, type ReactElement } from 'react';

import type { Editor } from '@/hooks/use-editor';
import { useEntryForm, type EntryFormMode } from '@/hooks/use-entry-form';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import {
  createLabFormSchema,
  listLabWarnings,
  NO_VALUE_MESSAGE,
  prefillMarkers,
  toLabResultInput,
  type LabFormValues,
} from '@/models/lab-form';
import { suggestLabNames } from '@/models/lab-prefill';
import type { LabResult, LabResultInput } from '@/models/lab-result';
import { DateRow } from '@/ui/components/date-row';
import { FieldError, getFieldError } from '@/ui/components/field';
import { FormScreen } from '@/ui/components/form-screen';
import { ListGroup } from '@/ui/components/list-group';
import { TextField } from '@/ui/components/text-field';
import { StagedAttachmentSection } from '@/ui/documents/staged-attachment-section';
import { PlausibilitySheet } from '@/ui/records/plausibility-sheet';

import { LabNameField } from './lab-name-field';
import { MarkerFields } from './marker-fields';

interface Props {
  mode: EntryFormMode;
  /** Called once. */
  getInitialValues: () => LabFormValues;
  /** Every saved result, newest first, for suggestions and prefill. */
  history: readonly LabResult[];
  editor: Editor;
  onSave: (input: LabResultInput, attachmentIds: string[]) => void;
}

export function LabForm({ mode, getInitialValues, history, editor, onSave }: Props): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const schema = useMemo(() => createLabFormSchema(today, formatter), [today, formatter]);

  const { form, screenProps, plausibilityProps } = useEntryForm({
    mode,
    getInitialValues,
    schema,
    listWarnings: (values) => listLabWarnings(values, formatter),
    onSave: (values) => onSave(toLabResultInput(values, formatter), values.attachmentIds),
  });
  const hasSaveAttempt = useStore(form.store, (state) => state.submissionAttempts > 0);
  const date = useStore(form.store, (state) => state.values.date);

  function updateMarkers(markers = form.state.values.markers): void {
    const values = { ...form.state.values, markers };
    form.setFieldValue('markers', prefillMarkers(values, history, formatter));
  }

  return (
    <FormScreen
      title={mode === 'edit' ? 'Edit lab result' : 'Add lab result'}
      saveLabel="Save result"
      editor={editor}
      footerNote={screenProps.isDirty ? `Dated ${formatter.formatDate(date)}` : null}
      {...screenProps}
    >
      <ListGroup>
        <form.Field name="date" listeners={{ onChange: () => updateMarkers() }}>
          {(field) => (
            <DateRow
              title="Date"
              value={field.state.value}
              maximumDate={today}
              error={getFieldError(field)}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="labName" listeners={{ onChange: () => updateMarkers() }}>
          {(field) => (
            <LabNameField
              value={field.state.value}
              suggestions={suggestLabNames(history, field.state.value)}
              error={getFieldError(field)}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </ListGroup>
      <form.Field name="markers">
        {(field) => (
          <>
            {getFieldError(field) === NO_VALUE_MESSAGE && <FieldError message={NO_VALUE_MESSAGE} />}
            <MarkerFields
              drafts={field.state.value}
              hasSaveAttempt={hasSaveAttempt}
              onChange={updateMarkers}
            />
          </>
        )}
      </form.Field>
      <form.Field name="notes">
        {(field) => (
          <TextField
            label="Notes"
            placeholder="Optional"
            multiline
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      {mode !== 'edit' && (
        <form.Field name="attachmentIds">
          {(field) => (
            <StagedAttachmentSection
              ids={field.state.value}
              getTarget={() => ({ kind: 'labForm', values: form.state.values })}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
      {plausibilityProps && <PlausibilitySheet {...plausibilityProps} />}
    </FormScreen>
  );
}
