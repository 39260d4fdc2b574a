import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../../types/dates';
import { countCalendarDays } from './localDates';

/** Uses the shortest wording that is unambiguous on `today`. */
export function describeDate(date: LocalDate, today: LocalDate): string {
  const daysAgo = countCalendarDays(date, today);
  if (daysAgo === 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  const time = parseISO(date);
  if (daysAgo > 1 && daysAgo < 7) {
    return format(time, 'EEEE');
  }
  return format(time, isSameYear(time, parseISO(today)) ? 'd MMM' : 'd MMM yyyy');
}
