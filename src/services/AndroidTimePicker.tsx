import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { TimePickerProps } from '../types/services';
import { formatPickerTime, parsePickerTime } from './pickerTime';

/**
 * Shows the system dialog while mounted. The library's component would reset the dialog whenever
 * a callback prop changed, so this uses its imperative API.
 */
export function AndroidTimePicker({ time, onTimeChange, onClose }: TimePickerProps): null {
  const [initialTime] = useState(time);
  const closePicker = useEffectEvent(() => onClose());
  const confirmTime = useEffectEvent((date: Date) => {
    onTimeChange(formatPickerTime(date));
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerTime(initialTime),
      onValueChange: (_event, date) => confirmTime(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialTime]);

  return null;
}
