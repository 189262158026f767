import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '@/models/local-date';

/** A picker is open while it is mounted, and calls exactly one of its two callbacks. */
interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export type TimePickerProps = PickerProps<LocalTime>;

export interface PdfViewerProps {
  uri: string;
  /** Called after loading and after each page change. `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: (cause: 'password' | 'unreadable') => void;
}

export interface NativeComponents {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Fills its parent, scrolls through the pages and zooms. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
