import fc from 'fast-check';
import { drawChallenge } from '../../../src/helpers/challenge/drawChallenge';
import { addCalendarDays } from '../../../src/helpers/dates/localDates';
import { content } from '../../support/content';

const DATE = '2027-01-11';
const candidates = content.listQuestionSummaries();

function drawSummaries(cards = {}, date = DATE, pool = candidates) {
  return drawChallenge(pool, cards, date).map(content.getQuestionSummary);
}

function createCards(summaries, lastCorrectDate) {
  return Object.fromEntries(summaries.map(({ id }) => [id, { lastCorrectDate }]));
}

function countTopics(summaries) {
  return new Set(summaries.map(summary => summary.topicId)).size;
}

it('draws five different questions from at least three topics on any date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3650 }), dayCount => {
      const summaries = drawSummaries({}, addCalendarDays(DATE, dayCount));

      expect(new Set(summaries).size).toBe(5);
      expect(countTopics(summaries)).toBeGreaterThanOrEqual(3);
    }),
  );
});

it('draws the same questions for the same date', () => {
  expect(drawChallenge(candidates, {}, DATE)).toEqual(drawChallenge(candidates, {}, DATE));
});

it('draws mostly different questions on consecutive dates', () => {
  const summaries = Array.from({ length: 14 }, (_, index) =>
    drawSummaries({}, addCalendarDays(DATE, index)),
  ).flat();

  expect(new Set(summaries).size).toBeGreaterThan(60);
});

it.each([
  [0, 0],
  [7, 0],
  [8, 5],
])('of five questions answered correctly %i days ago, draws %i again', (daysAgo, expectedCount) => {
  const firstDraw = drawSummaries();

  const secondDraw = drawSummaries(createCards(firstDraw, addCalendarDays(DATE, -daysAgo)));

  expect(secondDraw.filter(summary => firstDraw.includes(summary))).toHaveLength(expectedCount);
});

it('relaxes the 7-day rule only for as many questions as it needs', () => {
  const [firstFresh, secondFresh, ...recent] = candidates;

  const summaries = drawSummaries(createCards(recent, DATE));

  expect(summaries).toHaveLength(5);
  expect(summaries).toEqual(expect.arrayContaining([firstFresh, secondFresh]));
});

it('covers three topics when only one topic has questions that are not recent', () => {
  const recent = candidates.filter(summary => summary.topicId !== 'energy');

  expect(countTopics(drawSummaries(createCards(recent, DATE)))).toBe(3);
});
