import { useStore } from '@tanstack/react-form';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Editor } from '@/hooks/use-editor';
import { useEntryForm, type EntryFormMode } from '@/hooks/use-entry-form';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import {
  IMAGING_TYPE_LABELS,
  type ImagingExamInput,
  type ImagingType,
} from '@/models/imaging-exam';
import {
  createImagingFormSchema,
  hasMeasurementText,
  listImagingWarnings,
  MEASUREMENT_NAMES,
  MEASUREMENTS,
  toImagingExamInput,
  type ImagingFormValues,
} from '@/models/imaging-form';
import { createTypedDraft } from '@/models/numeric-draft';
import { Card } from '@/ui/components/card';
import { ConfirmationSheet } from '@/ui/components/confirmation-sheet';
import { DateRow } from '@/ui/components/date-row';
import { getFieldError } from '@/ui/components/field';
import { FormScreen } from '@/ui/components/form-screen';
import { ListGroup } from '@/ui/components/list-group';
import { TextField } from '@/ui/components/text-field';
import { StagedAttachmentSection } from '@/ui/documents/staged-attachment-section';
import { NumberField } from '@/ui/records/number-field';
import { PlausibilitySheet } from '@/ui/records/plausibility-sheet';

import { ImagingTypeField } from './imaging-type-field';

interface Props {
  mode: EntryFormMode;
  /** Called once. */
  getInitialValues: () => ImagingFormValues;
  editor: Editor;
  onSave: (input: ImagingExamInput, attachmentIds: string[]) => void;
}

export function ImagingForm({ mode, getInitialValues, editor, onSave }: Props): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const [unconfirmedType, setUnconfirmedType] = useState<ImagingType | null>(null);
  const schema = useMemo(() => createImagingFormSchema(today), [today]);

  const { form, screenProps, plausibilityProps } = useEntryForm({
    mode,
    getInitialValues,
    schema,
    listWarnings: (values) => listImagingWarnings(values, formatter),
    onSave: (values) => onSave(toImagingExamInput(values), values.attachmentIds),
  });
  const type = useStore(form.store, (state) => state.values.type);

  function requestType(nextType: ImagingType): void {
    const discardsText = nextType !== 'elastography' && hasMeasurementText(form.state.values);
    if (discardsText) setUnconfirmedType(nextType);
    else form.setFieldValue('type', nextType);
  }

  function confirmType(nextType: ImagingType): void {
    setUnconfirmedType(null);
    for (const name of MEASUREMENT_NAMES) form.setFieldValue(name, createTypedDraft(''));
    form.setFieldValue('type', nextType);
  }

  return (
    <FormScreen
      title={mode === 'edit' ? 'Edit examination' : 'Add examination'}
      saveLabel="Save examination"
      editor={editor}
      {...screenProps}
    >
      <ListGroup>
        <form.Field name="date">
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
      </ListGroup>
      <form.Field name="type">
        {() => <ImagingTypeField value={type} onChange={requestType} />}
      </form.Field>
      {type === 'elastography' && (
        <Card style={styles.measurements}>
          {MEASUREMENT_NAMES.map((name) => (
            <form.Field key={name} name={name}>
              {(field) => (
                <NumberField
                  label={MEASUREMENTS[name].label}
                  unit={MEASUREMENTS[name].unit}
                  draft={field.state.value}
                  error={getFieldError(field)}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          ))}
        </Card>
      )}
      <form.Field name="findings">
        {(field) => (
          <TextField
            label="Key findings"
            placeholder="As the report states them"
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
              getTarget={() => ({ kind: 'imagingForm', values: form.state.values })}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
      {unconfirmedType && (
        <ConfirmationSheet
          title="Remove stiffness and CAP?"
          message="Only an elastography has these measurements."
          confirmLabel={`Change to ${IMAGING_TYPE_LABELS[unconfirmedType]}`}
          cancelLabel="Keep Elastography"
          onConfirm={() => confirmType(unconfirmedType)}
          onCancel={() => setUnconfirmedType(null)}
        />
      )}
      {plausibilityProps && <PlausibilitySheet {...plausibilityProps} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  measurements: { flexDirection: 'row', flexWrap: 'wrap' },
});
