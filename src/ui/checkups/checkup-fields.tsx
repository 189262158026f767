import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckupFormApi } from '@/hooks/use-checkup-form';
import { useCalendarDate } from '@/hooks/use-session';
import { COMMON_ITEMS } from '@/models/checkup-form';
import { Chip, ChipRow } from '@/ui/components/chip';
import { DateRow } from '@/ui/components/date-row';
import { Field, getFieldError } from '@/ui/components/field';
import { ListGroup } from '@/ui/components/list-group';
import { TextField } from '@/ui/components/text-field';

import { CheckupScheduleFields } from './checkup-schedule-fields';

interface Props {
  form: CheckupFormApi;
  /** A done check-up has a done date in place of its reminder and repeat fields. */
  isDone: boolean;
}

export function CheckupFields({ form, isDone }: Props): ReactElement {
  const today = useCalendarDate();
  return (
    <>
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Title"
            placeholder="For example, Blood tests"
            returnKeyType="done"
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <ListGroup>
        <form.Field name="dueDate">
          {(field) => (
            <DateRow
              title="Due date"
              placeholder="Choose"
              value={field.state.value}
              error={getFieldError(field)}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        {isDone && (
          <form.Field name="doneDate">
            {(field) => (
              <DateRow
                title="Done on"
                value={field.state.value}
                maximumDate={today}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        )}
      </ListGroup>
      {!isDone && <CheckupScheduleFields form={form} />}
      <form.Field name="commonItems">
        {(field) => <CommonItemChips items={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="otherItems">
        {(field) => (
          <TextField
            label="Other tests"
            hint="Optional. Put a comma between tests."
            multiline
            autoCorrect={false}
            value={field.state.value}
            error={getFieldError(field)}
            onChangeText={field.handleChange}
            style={styles.otherItems}
          />
        )}
      </form.Field>
    </>
  );
}

interface CommonItemChipsProps {
  items: string[];
  onChange: (items: string[]) => void;
}

function CommonItemChips({ items, onChange }: CommonItemChipsProps): ReactElement {
  function toggleItem(toggledItem: string): void {
    onChange(
      COMMON_ITEMS.filter((item) =>
        item === toggledItem ? !items.includes(item) : items.includes(item),
      ),
    );
  }
  return (
    <Field label="Tests">
      <ChipRow>
        {COMMON_ITEMS.map((item) => (
          <Chip
            key={item}
            role="checkbox"
            label={item}
            isSelected={items.includes(item)}
            onPress={() => toggleItem(item)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  otherItems: { minHeight: 50 },
});
