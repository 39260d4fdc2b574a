import fc from 'fast-check';
import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { addCalendarDays, getLocalDate } from '../../src/helpers/dates/localDates';
import { settleActiveAttempts } from '../../src/store/finishThunks';
import { deleteAttempt } from '../../src/store/historySlice';
import { selectHistory, selectStreak } from '../../src/store/selectors';
import { openChallenge, startQuiz } from '../../src/store/startThunks';
import { createDevice, waitForStorage } from '../support/createDevice';

const FIRST_DATE = '2027-01-01';
const DAY_COUNT = 365;
const HOUR_MS = 60 * 60 * 1000;

const resultsArbitrary = fc.array(fc.boolean(), { minLength: 5, maxLength: 5 });

const eventArbitrary = fc.record({
  kind: fc.constantFrom(
    ...['complete', 'complete', 'complete', 'pause', 'finishOpenPlayer'],
    ...['quiz', 'deleteNewest', 'foreground', 'restart'],
  ),
  hour: fc.integer({ min: 0, max: 23 }),
  // Usually right; otherwise another time zone, some days out, or the wrong year.
  clockErrorHours: fc.oneof(
    { weight: 6, arbitrary: fc.constant(0) },
    { weight: 2, arbitrary: fc.integer({ min: -96, max: 96 }) },
    { weight: 1, arbitrary: fc.constantFrom(-365 * 24, 365 * 24) },
  ),
  results: resultsArbitrary,
});

const yearArbitrary = fc.array(fc.array(eventArbitrary, { maxLength: 4 }), {
  minLength: DAY_COUNT,
  maxLength: DAY_COUNT,
});

const EVENT_HANDLERS = {
  complete: ({ dispatch }, results) =>
    dispatch(openChallenge()) && dispatch(playAttempt('challenge', results)),
  pause: ({ dispatch }, results) =>
    dispatch(openChallenge()) && dispatch(answerQuestions('challenge', results.slice(0, 2))),
  finishOpenPlayer: ({ dispatch }, results) => dispatch(playAttempt('challenge', results)),
  quiz({ dispatch }, results) {
    dispatch(startQuiz({ kind: 'topic', topicId: 'energy' }, { topicId: 'energy' }, 5));
    dispatch(playAttempt('quiz', results));
  },
  deleteNewest: ({ dispatch, getState }) =>
    dispatch(deleteAttempt(selectHistory(getState())[0]?.id)),
  foreground: ({ dispatch }) => dispatch(settleActiveAttempts()),
};

function countLongestRun(dates) {
  const runLengths = new Map();
  for (const date of [...dates].sort()) {
    runLengths.set(date, (runLengths.get(addCalendarDays(date, -1)) ?? 0) + 1);
  }
  return Math.max(0, ...runLengths.values());
}

async function replayYear(days) {
  const device = createDevice({ time: `${FIRST_DATE}T00:00` });
  let store = await device.launchStore();
  // Includes the attempts that have since been deleted from the history.
  const completedAttempts = new Map();

  for (const [dayIndex, events] of days.entries()) {
    const dayStartMs = new Date(`${addCalendarDays(FIRST_DATE, dayIndex)}T00:30`).getTime();
    for (const { kind, hour, clockErrorHours, results } of events) {
      device.clock.setTime(dayStartMs + (hour + clockErrorHours) * HOUR_MS);
      const previousXp = store.getState().progress.totalXp;

      if (kind === 'restart') {
        await waitForStorage(store);
        store = await device.launchStore();
      } else {
        EVENT_HANDLERS[kind](store, results);
      }

      const state = store.getState();
      selectHistory(state)
        .filter(attempt => attempt.status === 'completed')
        .forEach(attempt => completedAttempts.set(attempt.id, attempt));
      expect(state.progress.totalXp).toBeGreaterThanOrEqual(previousXp);
      const today = getLocalDate(device.clock.getCurrentTime());
      if (state.progress.completedChallengeDates.includes(today)) {
        expect(selectStreak(state, today)).toBeGreaterThan(0);
      }
    }
  }
  return { progress: store.getState().progress, attempts: [...completedAttempts.values()] };
}

it('pays no date twice and never loses XP in a year of use, clock changes and restarts', () =>
  fc.assert(
    fc.asyncProperty(yearArbitrary, async days => {
      const { progress, attempts } = await replayYear(days);

      const paidDates = attempts.flatMap(({ source }) => source.date ?? []);
      const expectedXp = attempts
        .map(({ source, score }) => (source.kind === 'challenge' ? 15 * score + 20 : 10 * score))
        .reduce((total, xp) => total + xp, 0);
      expect(paidDates.length).toBeGreaterThan(100);
      expect(new Set(paidDates).size).toBe(paidDates.length);
      expect(progress.totalXp).toBe(expectedXp);
      expect(progress.longestStreak).toBe(countLongestRun(paidDates));
    }),
    // Shrinking a whole year would take far longer than the test's timeout.
    { numRuns: 3, endOnFailure: true },
  ));
