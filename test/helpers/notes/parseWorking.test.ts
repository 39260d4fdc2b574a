import { parseWorking } from '../../../src/helpers/notes/parseWorking';

it('splits a worked example into its problem, steps and answer', () => {
  expect(parseWorking('Find n.\n1. Convert\n2. Multiply\nAnswer: 0.05 mol')).toEqual({
    introduction: ['Find n.'],
    steps: ['Convert', 'Multiply'],
    conclusion: [],
    answer: '0.05 mol',
  });
});
