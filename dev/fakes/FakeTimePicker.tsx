import type { ReactElement } from 'react';
import { ChoiceChips } from '../../src/components/ChoiceChips';
import type { TimePickerProps } from '../../src/types/services';

const CHOICES = ['07:30', '16:00', '18:00', '19:30', '21:00'].map(time => ({
  value: time,
  label: time,
}));

export function FakeTimePicker({ time, onTimeChange, onClose }: TimePickerProps): ReactElement {
  function chooseTime(chosenTime: string): void {
    onTimeChange(chosenTime);
    onClose();
  }
  return <ChoiceChips label="Reminder time" choices={CHOICES} value={time} onChange={chooseTime} />;
}
