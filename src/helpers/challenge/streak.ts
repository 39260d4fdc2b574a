import type { LocalDate } from '../../types/dates';
import type { Progress } from '../../types/learnerData';
import { addCalendarDays, countCalendarDays } from '../dates/localDates';

function findRunEnd(dates: Set<LocalDate>, date: LocalDate, direction: 1 | -1): LocalDate {
  let end = date;
  for (let next = date; dates.has(next); next = addCalendarDays(next, direction)) {
    end = next;
  }
  return end;
}

/**
 * Finds the run of consecutive completed dates that contains `date`. Unlike a counter, a run is
 * not damaged by a date that was completed out of order through travel or a wrong clock.
 */
export function findStreakRun(
  completedDates: LocalDate[],
  date: LocalDate,
): { dayCount: number; lastDate: LocalDate } {
  const dates = new Set(completedDates);
  const lastDate = findRunEnd(dates, date, 1);
  return { dayCount: countCalendarDays(findRunEnd(dates, date, -1), lastDate) + 1, lastDate };
}

export function getDisplayedStreak(
  { currentStreak, lastChallengeDate, completedChallengeDates }: Progress,
  today: LocalDate,
): number {
  const yesterday = addCalendarDays(today, -1);
  if (lastChallengeDate !== null && lastChallengeDate >= yesterday) {
    return currentStreak;
  }
  // A date that was completed ahead of time, with a wrong clock, counts once it is reached.
  const reachedDate = [today, yesterday].find(date => completedChallengeDates.includes(date));
  return reachedDate ? findStreakRun(completedChallengeDates, reachedDate).dayCount : 0;
}
