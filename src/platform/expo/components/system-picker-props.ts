/** The props that the Android dialog and the iOS sheet share. */
export interface SystemPickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The zone in which `value` is shown. Defaults to the phone's. */
  timeZoneName?: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
