import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { LocalDate } from '../../types/dates';

export function getLocalDate(time: Date | number): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function countCalendarDays(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function getMsUntilMidnight(time: Date): number {
  return startOfDay(addDays(time, 1)).getTime() - time.getTime();
}
