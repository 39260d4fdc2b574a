import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../types/services';
import { formatPickerTime, parsePickerTime } from './pickerTime';

/** An inline spinner. It reports every change and has no button, so the parent closes it. */
export function IosTimePicker({ time, isDark, onTimeChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      aria-label="Reminder time"
      themeVariant={isDark ? 'dark' : 'light'}
      value={parsePickerTime(time)}
      onValueChange={(_event, date) => onTimeChange(formatPickerTime(date))}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
