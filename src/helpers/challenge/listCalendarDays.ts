import type { LocalDate } from '../../types/dates';
import { addCalendarDays } from '../dates/localDates';

const CALENDAR_DAY_COUNT = 7;

export type CalendarDay = { date: LocalDate; isToday: boolean; isCompleted: boolean };

/** The seven dates that end with `today`, oldest first. */
export function listCalendarDays(today: LocalDate, completedDates: LocalDate[]): CalendarDay[] {
  return Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(today, index + 1 - CALENDAR_DAY_COUNT);
    return { date, isToday: date === today, isCompleted: completedDates.includes(date) };
  });
}
