import { markNumericAnswer } from '../../../src/helpers/marking/markNumericAnswer';

it('recognises an inexact anticipated error that the learner rounded, although the key is exact', () => {
  const key = {
    correct: 500,
    tolerancePct: 0,
    anticipatedErrors: [{ value: 466.666667, feedback: 'You used ethane.' }],
  };

  expect(markNumericAnswer(key, { value: 467 }).mistake).toEqual({
    kind: 'anticipatedError',
    feedback: 'You used ethane.',
  });
});
