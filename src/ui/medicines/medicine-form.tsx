import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Editor } from '@/hooks/use-editor';
import type { MedicineInput } from '@/models/medicine';
import {
  getDuplicateTimeError,
  medicineFormSchema,
  type MedicineFormValues,
} from '@/models/medicine-form';
import { DateRow } from '@/ui/components/date-row';
import { Field, getFieldError } from '@/ui/components/field';
import { FormScreen } from '@/ui/components/form-screen';
import { ListGroup } from '@/ui/components/list-group';
import { SegmentedControl } from '@/ui/components/segmented-control';
import { TextField } from '@/ui/components/text-field';

import { DoseAmountField } from './dose-amount-field';
import { DoseTimesField } from './dose-times-field';
import { ReminderFields } from './reminder-fields';
import { WeekdayChoice } from './weekday-choice';

const DAY_OPTIONS = [
  { value: true, label: 'Every day' },
  { value: false, label: 'Selected days' },
];

interface Props {
  title: string;
  editor: Editor;
  initialValues: MedicineFormValues;
  /** Returns a note on what saving `input` will do, or null for none. */
  describeEffect: (input: MedicineInput) => string | null;
  onSave: (input: MedicineInput) => void;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function MedicineForm(props: Props): ReactElement {
  const { title, editor, describeEffect, onSave, header, children } = props;
  const [defaultValues] = useState(props.initialValues);
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: medicineFormSchema },
    onSubmit: ({ value }) => onSave(medicineFormSchema.parse(value)),
  });
  const values = useStore(form.store, (state) => state.values);
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const hasFieldErrors = useStore(form.store, (state) => !state.isFieldsValid);
  const validInput = isDirty ? medicineFormSchema.safeParse(values).data : undefined;
  const effect = validInput && describeEffect(validInput);

  return (
    <FormScreen
      title={title}
      saveLabel="Save medicine"
      editor={editor}
      isDirty={isDirty}
      hasFieldErrors={hasFieldErrors}
      footerNote={effect}
      onSave={() => void form.handleSubmit()}
    >
      {header}
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="doseAmount">
        {(field) => (
          <DoseAmountField
            amount={field.state.value}
            unit={values.doseUnit}
            error={getFieldError(field)}
            onAmountChange={field.handleChange}
            onUnitChange={(unit) => form.setFieldValue('doseUnit', unit)}
          />
        )}
      </form.Field>
      <form.Field name="times">
        {(field) => (
          <DoseTimesField
            times={field.state.value}
            error={getFieldError(field) ?? getDuplicateTimeError(field.state.value)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="weekdays">
        {(field) => (
          <Field label="Days" error={getFieldError(field)}>
            <SegmentedControl
              label="Days"
              options={DAY_OPTIONS}
              value={values.isEveryDay}
              onChange={(isEveryDay) => form.setFieldValue('isEveryDay', isEveryDay)}
            />
            {!values.isEveryDay && (
              <WeekdayChoice weekdays={field.state.value} onChange={field.handleChange} />
            )}
          </Field>
        )}
      </form.Field>
      <ListGroup>
        <DateRow
          title="Starts"
          value={values.startDate}
          onChange={(date) => form.setFieldValue('startDate', date)}
        />
        <form.Field name="endDate">
          {(field) => (
            <DateRow
              title="Ends"
              placeholder="No end date"
              value={field.state.value}
              error={getFieldError(field)}
              onChange={field.handleChange}
              clearAction={{ label: 'Remove end date', onPress: () => field.handleChange(null) }}
            />
          )}
        </form.Field>
      </ListGroup>
      <ReminderFields
        remindersOn={values.remindersOn}
        followUpMinutes={values.followUpMinutes}
        onRemindersChange={(remindersOn) => form.setFieldValue('remindersOn', remindersOn)}
        onFollowUpChange={(minutes) => form.setFieldValue('followUpMinutes', minutes)}
      />
      <form.Field name="notes">
        {(field) => (
          <TextField
            label="Notes"
            hint="Shown with each dose, such as “With food”."
            multiline
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      {children}
    </FormScreen>
  );
}
