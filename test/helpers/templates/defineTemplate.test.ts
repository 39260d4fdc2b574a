import { defineTemplate } from '../../../src/helpers/templates/defineTemplate';

const DRAFT = {
  context: ['Context.'],
  task: 'Task.',
  correct: 20,
  steps: ['First', 'Second'],
  errors: [[40, 'Doubled.']],
};

/** The template returns each of `overrides` in turn, and then repeats the last. */
function createQuestion(...overrides) {
  const createDraft = () => ({
    ...DRAFT,
    ...(overrides.length > 1 ? overrides.shift() : overrides[0]),
  });
  return defineTemplate({
    id: 'sample',
    specRef: '4.10.1.2',
    noteId: 'note',
    difficulty: 1,
    createDraft,
  }).createQuestion(7);
}

it('builds the id, topic, stem and numbered steps', () => {
  expect(createQuestion({ constants: 'Aᵣ: H = 1' })).toMatchObject({
    id: 'sample:7',
    topicId: 'resources',
    stem: 'Context.\n**Task.**\nAᵣ: H = 1',
    explanation: '1. First\n2. Second',
  });
});

it('asks for 3 significant figures when the answer is inexact', () => {
  expect(createQuestion({ correct: 20 / 3 })).toMatchObject({
    significantFigures: 3,
    stem: 'Context.\n**Task.** Give your answer to 3 significant figures.',
  });
});

it('asks for 3 significant figures when an exact answer has 3', () => {
  expect(createQuestion({ correct: 14.6 }).significantFigures).toBe(3);
});

it.each([
  ['is within the tolerance', { errors: [[20.1, 'Close.']] }],
  ['rounds to the answer', { significantFigures: 2, errors: [[20.4, 'Close.']] }],
])('draws again when a wrong method’s result %s', (_condition, collidingDraft) => {
  expect(createQuestion(collidingDraft, { correct: 30 }).correct).toBe(30);
});

it('keeps the first of two errors with the same value, and skips one that does not apply', () => {
  const errors = [false, [40, 'First.'], [40.1, 'Second.']];

  expect(createQuestion({ errors }).anticipatedErrors).toEqual([{ value: 40, feedback: 'First.' }]);
});

it('throws, naming the question, when no draw is valid', () => {
  expect(() => createQuestion({ errors: [[20, 'Same.']] })).toThrow('sample:7');
});
