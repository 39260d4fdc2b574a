import fc from 'fast-check';
import { describeMistake } from '../../../src/helpers/marking/describeMistake';
import { formatAsAsked } from '../../../src/helpers/marking/formatAsAsked';
import { markNumericAnswer } from '../../../src/helpers/marking/markNumericAnswer';
import { parseNumber } from '../../../src/helpers/numbers/parseNumber';
import { convertUnit } from '../../../src/helpers/units/convertUnit';
import { unitSchema } from '../../../src/types/units';
import { unwrapValue } from '../../support/unwrapResult';

const VOLUME_KEY = { correct: 0.25, unit: 'dm³' };
const TITRE_KEY = { correct: 73 / 3, tolerancePct: 0, decimalPlaces: 2 };

function getFeedback(key, value, unit) {
  const { isCorrect, mistake } = markNumericAnswer(key, { value, unit });
  expect(isCorrect).toBe(false);
  return mistake && describeMistake(mistake);
}

describe('a correct numeric answer', () => {
  it.each([
    [{ correct: 2 }, 1.98],
    [{ correct: 2 }, 2.02],
    [{ correct: 0.1 * 3, tolerancePct: 0 }, 0.3],
    [{ correct: 0.125, significantFigures: 2 }, 0.13],
    [{ correct: 0.125, significantFigures: 2 }, 0.125],
    [{ correct: -486 }, -484],
    [{ correct: 0 }, 0],
    [TITRE_KEY, 24.33],
    [TITRE_KEY, 24.333],
    [TITRE_KEY, 24.33333333],
    [{ ...TITRE_KEY, correct: 24.3333 }, 24.33333333],
    [{ ...TITRE_KEY, correct: 74 / 3 }, 24.66666666],
  ])('to %j is %p', (key, value) => {
    expect(markNumericAnswer(key, { value })).toEqual({ isCorrect: true });
  });

  it('may be in an equivalent unit', () => {
    expect(markNumericAnswer(VOLUME_KEY, { value: 250, unit: 'cm³' }).isCorrect).toBe(true);
  });

  it('may be rounded as asked and then converted', () => {
    const key = { correct: 0.125, unit: 'kg', significantFigures: 2 };

    expect(markNumericAnswer(key, { value: 130, unit: 'g' }).isCorrect).toBe(true);
  });

  it('includes the displayed answer, at any precision and tolerance', () => {
    const keys = fc.record({
      correct: fc
        .double({ min: -1e24, max: 1e24, noNaN: true })
        .filter(value => Math.abs(value) > 1e-24),
      tolerancePct: fc.constantFrom(0, 1),
      significantFigures: fc.option(fc.integer({ min: 1, max: 4 }), { nil: undefined }),
    });
    fc.assert(
      fc.property(keys, key => {
        const value = unwrapValue(parseNumber(formatAsAsked(key, key.correct)));
        return markNumericAnswer(key, { value }).isCorrect;
      }),
    );
  });

  it('is in any unit of the same quantity, and in no other', () => {
    const units = fc.constantFrom(...unitSchema.options);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), units, units, (correct, unit, givenUnit) => {
        const value = convertUnit(correct, unit, givenUnit);
        const marking = markNumericAnswer(
          { correct, unit },
          { value: value ?? correct, unit: givenUnit },
        );
        expect(marking.isCorrect).toBe(value !== undefined);
      }),
      { numRuns: 500 },
    );
  });
});

describe('an incorrect numeric answer', () => {
  it.each([
    [{ correct: 2e-23 }, 0],
    [{ correct: 0 }, 5],
    [{ correct: 44 }, 28],
    [{ correct: 2 }, NaN],
    [{ correct: 18, tolerancePct: 0 }, 20],
    [{ correct: 106, tolerancePct: 0 }, 105],
    [TITRE_KEY, 24.34],
  ])('to %j of %p has no diagnosis', (key, value) => {
    expect(getFeedback(key, value)).toBeUndefined();
  });

  it.each([
    [{ correct: -486 }, 486, 'the answer is negative'],
    [{ correct: 103 }, -103, 'the answer is positive'],
    [{ correct: 4.4 }, 44, '10 times too large'],
    [{ correct: 4.4 }, 0.044, '100 times too small'],
    [{ correct: 0.05 }, 50, 'cm³ to dm³'],
    [{ correct: 3.01e23 }, 3.01, '10²³ times too small'],
    [{ correct: 0.125, significantFigures: 2 }, 1.3, '10 times too large'],
    [{ correct: 2 }, 2.021, 'round once'],
    [{ correct: 0.125, significantFigures: 2 }, 0.12, 'round once'],
    [{ correct: 0.125, significantFigures: 2 }, 0.1, 'rounded too far'],
    [TITRE_KEY, 24.3, 'rounded too far'],
  ])('to %j of %p is told "%s"', (key, value, expectedFeedback) => {
    expect(getFeedback(key, value)).toContain(expectedFeedback);
  });

  it.each([
    [0.25, 'g'],
    [7, 'mol'],
    [250, 'dm³'],
    [0.25, 'cm³'],
    [0.25, undefined],
  ])('of %p %s for 0.25 dm³ is told to check units', (value, unit) => {
    expect(getFeedback(VOLUME_KEY, value, unit)).toContain('check units');
  });

  it('with a unit is told when the answer has none', () => {
    expect(getFeedback({ correct: 44 }, 44, 'g')).toContain('has no unit');
  });
});

describe('an anticipated error', () => {
  const key = {
    correct: 4.4,
    unit: 'g',
    significantFigures: 2,
    anticipatedErrors: [
      { value: 1.25, feedback: 'Inverted.' },
      { value: 0.0044, feedback: 'Divided by 1000.' },
      { value: 8.8, feedback: 'Ratio ignored.' },
      { value: 8.84, feedback: 'Wrong mass.' },
    ],
  };

  it.each([
    [1.25, 'g'],
    [1.3, 'g'],
    [1250, 'mg'],
  ])('is recognised in %p %s', (value, unit) => {
    expect(getFeedback(key, value, unit)).toBe('Inverted.');
  });

  it('takes precedence over the general diagnosis', () => {
    const anticipatedErrors = [{ value: 50, feedback: 'Convert 250 cm³ to dm³ first.' }];

    expect(getFeedback({ correct: 0.05, unit: 'mol', anticipatedErrors }, 50, 'mol')).toBe(
      'Convert 250 cm³ to dm³ first.',
    );
  });

  it('is the closest one when several match', () => {
    expect(getFeedback(key, 8.84, 'g')).toBe('Wrong mass.');
  });

  it('gives way to the right digits in the wrong unit', () => {
    expect(getFeedback(key, 4.4, 'mg')).toContain('check units');
  });
});
