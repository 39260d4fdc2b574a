import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../../types/dates';
import { addCalendarDays, getLocalDate } from '../dates/localDates';

/** Today and the next 30 dates, well within the 64 pending notifications that iOS allows. */
const SCHEDULED_DAY_COUNT = 31;

/**
 * Lists the future instants at which the local clock reads `reminderTime` (HH:mm), leaving out
 * `completedDates`. A repeating trigger could not skip a date.
 */
export function listReminderDates(
  now: Date,
  reminderTime: string,
  completedDates: LocalDate[],
): Date[] {
  const today = getLocalDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addCalendarDays(today, index))
    .filter(date => !completedDates.includes(date))
    .map(date => parseISO(`${date}T${reminderTime}`))
    .filter(time => time > now);
}
