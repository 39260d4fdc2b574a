import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Places `time` (HH:mm) in mid-January, because today may skip an hour at a clock change. */
export function parsePickerTime(time: string): Date {
  return parseISO(`${new Date().getFullYear()}-01-15T${time}`);
}

export function formatPickerTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
