import fc from 'fast-check';
import { describeMistake } from '../../../src/helpers/marking/describeMistake';
import { formatCorrectAnswer } from '../../../src/helpers/marking/formatCorrectAnswer';
import { formatGivenAnswer } from '../../../src/helpers/marking/formatGivenAnswer';
import { markAnswer } from '../../../src/helpers/marking/markAnswer';

const MULTIPLE_CHOICE = {
  type: 'mcq',
  options: ['CO', 'Co'],
  correct: 'CO',
  distractorFeedback: { Co: 'That is cobalt.' },
};
const ORDERING = {
  type: 'ordering',
  correct: ['K', 'Na', 'Mg', 'Cu'],
  firstLabel: 'Most reactive',
};
const NUMERIC = { type: 'numeric', correct: 4.4, unit: 'g', anticipatedErrors: [] };

describe('markAnswer', () => {
  it.each([
    [MULTIPLE_CHOICE, 'CO'],
    [ORDERING, ['K', 'Na', 'Mg', 'Cu']],
    [NUMERIC, { value: 4.4, unit: 'g' }],
  ])('accepts the answer to a question of type $type', (question, given) => {
    expect(markAnswer(question, given)).toEqual({ isCorrect: true });
  });

  it('gives a distractor its own feedback', () => {
    expect(describeMistake(markAnswer(MULTIPLE_CHOICE, 'Co').mistake)).toBe('That is cobalt.');
  });

  it.each([
    [['Cu', 'Mg', 'Na', 'K'], 'back to front. Start from “Most reactive”'],
    [['Na', 'K', 'Mg', 'Cu'], '2 of the 4 items are'],
    [['K', 'Mg', 'Cu', 'Na'], '1 of the 4 items is'],
    [['Na', 'K', 'Cu', 'Mg'], 'None of the items'],
  ])('diagnoses the order %j', (given, expectedFeedback) => {
    expect(describeMistake(markAnswer(ORDERING, given).mistake)).toContain(expectedFeedback);
  });

  it('accepts exactly one permutation', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(ORDERING.correct, { minLength: 4 }), given => {
        expect(markAnswer(ORDERING, given).isCorrect).toBe(given.join() === 'K,Na,Mg,Cu');
      }),
    );
  });

  it.each([
    [MULTIPLE_CHOICE, 'a removed option'],
    [MULTIPLE_CHOICE, 'constructor'],
    [MULTIPLE_CHOICE, ['CO']],
    [MULTIPLE_CHOICE, { value: 1 }],
    [ORDERING, 'K'],
    [ORDERING, ['K', 'Na', 'Mg']],
    [ORDERING, ['K', 'Na', 'Mg', 'Cu', 'Au']],
    [ORDERING, ['K', 'K', 'Mg', 'Cu']],
    [NUMERIC, '4.4'],
    [NUMERIC, []],
  ])('marks an answer that no longer fits as incorrect (%#)', (question, given) => {
    expect(markAnswer(question, given)).toEqual({ isCorrect: false });
  });
});

describe('formatCorrectAnswer', () => {
  it.each([
    [{ correct: 0.125, significantFigures: 2, unit: 'mol' }, '0.13\u00A0mol'],
    [{ correct: 21.4, decimalPlaces: 2, unit: 'cm³' }, '21.40\u00A0cm³'],
    [{ correct: 82.35, decimalPlaces: 0, unit: '%' }, '82%'],
    [{ correct: -486, unit: 'kJ/mol' }, '−486\u00A0kJ/mol'],
    [{ correct: 3.01e23 }, '3.01 × 10²³'],
  ])('shows %j as %s', (question, expected) => {
    expect(formatCorrectAnswer(question)).toBe(expected);
  });
});

describe('formatGivenAnswer', () => {
  it.each([
    ['CO', 'CO'],
    [['K', 'Na'], '1. K\n2. Na'],
    [{ value: -0.125, unit: 'kJ' }, '−0.125\u00A0kJ'],
  ])('shows %j', (given, expected) => {
    expect(formatGivenAnswer(given)).toBe(expected);
  });
});
