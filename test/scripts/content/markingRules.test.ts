import { listMarkingErrors } from '../../../scripts/content/markingRules';

const QUESTION = {
  id: 'q1',
  type: 'numeric',
  stem: 'Calculate the mass. Give your answer to 2 significant figures.',
  correct: 4 / 3,
  unit: 'g',
  significantFigures: 2,
  anticipatedErrors: [{ value: 0.75, feedback: 'Inverted.' }],
};

describe('listMarkingErrors', () => {
  it.each([
    {},
    { stem: 'Give your answer to **two** significant figures.' },
    { stem: 'Give your answer to an appropriate number of significant figures.' },
    {
      stem: 'Give your answer to 1 decimal place.',
      significantFigures: undefined,
      decimalPlaces: 1,
    },
    { stem: 'Calculate the mass.', significantFigures: undefined, correct: 159.5 },
  ])('accepts a sound question with %j', overrides => {
    expect(listMarkingErrors({ ...QUESTION, ...overrides })).toEqual([]);
  });

  it.each([
    [{ anticipatedErrors: [{ value: 1.34, feedback: 'Within tolerance.' }] }, 'is marked correct'],
    [
      { anticipatedErrors: [{ value: 1.26, feedback: 'Rounds to the answer.' }] },
      'is marked correct',
    ],
    [
      {
        anticipatedErrors: [
          { value: 2, feedback: 'First.' },
          { value: 2, feedback: 'Second.' },
        ],
      },
      'does not get its own feedback',
    ],
    [{ significantFigures: undefined }, 'inexact answer'],
    [{ significantFigures: 3 }, 'stem does not state'],
    [{ stem: 'Calculate the mass.' }, 'stem does not state'],
    [{ correct: 1e120 }, 'displayed answer is marked incorrect'],
  ])('reports the fault in %j', (overrides, expected) => {
    expect(listMarkingErrors({ ...QUESTION, ...overrides })).toContainEqual(
      expect.stringContaining(expected),
    );
  });

  it('reports feedback on the correct option', () => {
    const question = {
      id: 'q2',
      type: 'mcq',
      options: ['CO', 'Co'],
      correct: 'CO',
      distractorFeedback: { CO: 'No.' },
    };

    expect(listMarkingErrors(question)).toEqual(['q2: wrong answer "CO" is marked correct']);
  });
});
