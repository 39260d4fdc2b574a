import fc from 'fast-check';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { addCalendarDays, countCalendarDays } from '../../../src/helpers/dates/localDates';
import { scheduleCard } from '../../../src/helpers/review/scheduleCard';

const START_DATE = '2027-03-20';

function getTimestamp(date, time = '09:00') {
  return new Date(`${date}T${time}`).getTime();
}

it('matches ts-fsrs over any history, at any time of day, and is never due the same day', () => {
  const scheduler = fsrs({ enable_short_term: false });
  const answerArbitrary = fc.record({
    gapDays: fc.integer({ min: 0, max: 60 }),
    time: fc.constantFrom('00:05', '12:00', '23:55'),
    isCorrect: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(answerArbitrary, { minLength: 1, maxLength: 12 }), answers => {
      let date = START_DATE;
      let card;
      let expectedCard = createEmptyCard(new Date(date));
      for (const { gapDays, time, isCorrect } of answers) {
        date = addCalendarDays(date, gapDays);
        card = scheduleCard(card, isCorrect, getTimestamp(date, time));
        const rating = isCorrect ? Rating.Good : Rating.Again;
        expectedCard = scheduler.next(expectedCard, new Date(date), rating).card;

        expect(card.dueDate).toBe(expectedCard.due.toISOString().slice(0, 10));
        expect(card.dueDate > date).toBe(true);
      }
    }),
  );
});

it('makes a first mistake due the next day, even just before midnight', () => {
  const card = scheduleCard(undefined, false, getTimestamp('2027-03-27', '23:59'));

  expect(card.dueDate).toBe('2027-03-28');
});

it('lengthens the interval after each correct review', () => {
  let card = scheduleCard(undefined, true, getTimestamp(START_DATE));
  let previousInterval = countCalendarDays(START_DATE, card.dueDate);
  for (let reviewIndex = 0; reviewIndex < 5; reviewIndex += 1) {
    const date = card.dueDate;
    card = scheduleCard(card, true, getTimestamp(date));
    const interval = countCalendarDays(date, card.dueDate);

    expect(interval).toBeGreaterThan(previousInterval);
    previousInterval = interval;
  }
});

it('schedules from the current date after the clock moves backwards', () => {
  const card = scheduleCard(undefined, false, getTimestamp('2030-01-01'));

  expect(scheduleCard(card, false, getTimestamp(START_DATE)).dueDate).toBe('2027-03-21');
});
