import { playAttempt } from '../../dev/samples/playAttempt';
import { addCalendarDays } from '../../src/helpers/dates/localDates';
import { openChallenge } from '../../src/store/startThunks';

const ALL_CORRECT = [true, true, true, true, true];

/** Completes the challenge of the clock's date. Returns undefined when there is none to play. */
export function completeChallenge(store, results = ALL_CORRECT) {
  return store.dispatch(openChallenge())
    ? store.dispatch(playAttempt('challenge', results))
    : undefined;
}

/** Earns 95 XP on each of the `dayCount` dates that end with `lastDate`, then restores the clock. */
export function completeStreak(store, clock, lastDate, dayCount) {
  const originalTime = clock.getCurrentTime();
  for (let daysBefore = dayCount - 1; daysBefore >= 0; daysBefore -= 1) {
    clock.setTime(`${addCalendarDays(lastDate, -daysBefore)}T12:00`);
    completeChallenge(store);
  }
  clock.setTime(originalTime);
}
