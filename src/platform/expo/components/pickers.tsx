import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import {
  createLocalTime,
  splitTime,
  toInstant,
  toLocalDate,
  toNoonDate,
  type LocalDate,
} from '@/models/local-date';

import type { DatePickerProps, TimePickerProps } from '../../native-components';
import { PickerDialog } from './picker-dialog';
import { PickerSheet } from './picker-sheet';
import type { SystemPickerProps } from './system-picker-props';

function SystemPicker(props: SystemPickerProps): ReactElement {
  return Platform.OS === 'android' ? <PickerDialog {...props} /> : <PickerSheet {...props} />;
}

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...props
}: DatePickerProps): ReactElement {
  // iOS shows the nearest allowed date for a `value` out of range, but reports no change.
  function clampDate(date: LocalDate): LocalDate {
    if (minimumDate && date < minimumDate) return minimumDate;
    return maximumDate && date > maximumDate ? maximumDate : date;
  }
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={toNoonDate(clampDate(value))}
      minimumDate={minimumDate ? new Date(toInstant(minimumDate, '00:00')) : undefined}
      maximumDate={maximumDate ? new Date(toInstant(maximumDate, '23:59')) : undefined}
      onConfirm={(date) => onConfirm(clampDate(toLocalDate(date.getTime())))}
    />
  );
}

/** Works in UTC, where every time of day exists: a DST change would turn 02:30 into 03:30. */
export function TimePicker({ value, onConfirm, ...props }: TimePickerProps): ReactElement {
  const { hour, minute } = splitTime(value);
  return (
    <SystemPicker
      {...props}
      mode="time"
      timeZoneName="UTC"
      value={new Date(Date.UTC(2020, 0, 15, hour, minute))}
      onConfirm={(date) => onConfirm(createLocalTime(date.getUTCHours(), date.getUTCMinutes()))}
    />
  );
}
