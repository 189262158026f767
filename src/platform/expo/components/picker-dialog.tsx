import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/hooks/use-session';

import { logger } from '../logger';
import type { SystemPickerProps } from './system-picker-props';

/** Android's date or time dialog, open while mounted. The year in its header opens a year list. */
export function PickerDialog(props: SystemPickerProps): null {
  const { mode, value, minimumDate, maximumDate, timeZoneName } = props;
  const { locale } = useFormatter();

  // Effect events keep a re-render of the parent from reopening the dialog at its initial value.
  const confirm = useEffectEvent(props.onConfirm);
  const cancel = useEffectEvent(props.onCancel);
  const getOptions = useEffectEvent((): AndroidNativeProps => ({
    value,
    minimumDate,
    maximumDate,
    timeZoneName,
    is24Hour: locale.uses24HourClock,
  }));

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => {
        if (isMounted) cancel();
      },
      onError: (error) => {
        logger.logError('openPickerDialog', error);
        cancel();
      },
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode).catch((error: unknown) =>
        logger.logError('dismissPickerDialog', error),
      );
    };
  }, [mode]);

  return null;
}
