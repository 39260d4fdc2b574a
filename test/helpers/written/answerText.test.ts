import {
  countWords,
  describeLengthError,
  MAX_ANSWER_LENGTH,
} from '../../../src/helpers/written/answerText';

it.each([
  ['', 0],
  [' \n ', 0],
  [' Add\u00a0the  acid.\nStir. ', 4],
])('counts the words of %j', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

it('accepts text of exactly the maximum length', () => {
  expect(describeLengthError('a'.repeat(MAX_ANSWER_LENGTH))).toBeUndefined();
});

it('names the excess and the limit for longer text', () => {
  expect(describeLengthError('a'.repeat(MAX_ANSWER_LENGTH + 1))).toMatch(
    /1 character over the limit of 3,000/,
  );
});
