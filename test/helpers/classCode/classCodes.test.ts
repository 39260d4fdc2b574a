import fc from 'fast-check';
import {
  createClassCode,
  listClassQuizCandidates,
  readClassCode,
} from '../../../src/helpers/classCode/classCodes';
import { FIELD_SIZES, packFields } from '../../../src/helpers/classCode/codeFields';
import { formatCode } from '../../../src/helpers/classCode/codeText';
import { isInCourse } from '../../../src/helpers/course/isInCourse';
import { content } from '../../support/content';
import { classQuizSetupArbitrary, SEPARATE_HIGHER } from '../../support/courseArbitraries';

const SETUP = { topicId: 'energy', subtopicIds: ['4.5.1'], level: SEPARATE_HIGHER, length: 10 };

function createSummary(index, topicId = 'energy') {
  return {
    id: `q${index}`,
    topicId,
    specRef: '4.5.1.1',
    tier: 'both',
    course: 'both',
    difficulty: 1,
  };
}

const SUMMARIES = Array.from({ length: 30 }, (_, index) => createSummary(index));

function createEdition(summaries) {
  return { ...content, listQuestionSummaries: () => summaries };
}

it('reads back the setup of a code, and draws distinct questions that match it', () => {
  fc.assert(
    fc.property(classQuizSetupArbitrary, fc.string(), (setup, seed) => {
      const code = createClassCode(setup, content, seed);

      const { questionIds, ...quiz } = readClassCode(code.toLowerCase(), content).value;

      expect(quiz).toEqual({ ...setup, code });
      const summaries = questionIds.map(id => content.getQuestionSummary(id));
      const expectedCount = Math.min(setup.length, listClassQuizCandidates(setup, content).length);
      expect(new Set(summaries).size).toBe(expectedCount);
      const sections = content
        .getTopic(setup.topicId)
        .subtopics.filter(({ id }) => setup.subtopicIds.includes(id))
        .flatMap(subtopic => subtopic.sections.map(section => section.specRef));
      expect(
        summaries.every(
          summary => sections.includes(summary.specRef) && isInCourse(summary, setup.level),
        ),
      ).toBe(true);
    }),
  );
});

it('keeps the code format and the draw stable, so that releases agree', () => {
  const edition = createEdition(SUMMARIES);

  const { code, questionIds } = readClassCode(
    createClassCode(SETUP, edition, 'seed'),
    edition,
  ).value;

  expect(`${code} ${questionIds.join(' ')}`).toBe('DP4C-PR93 q26 q2 q6 q1 q3 q15 q8 q13 q22 q0');
});

it('gives different quizzes for one setup from different seeds', () => {
  const quizzes = [...'abcdefghij'].map(seed =>
    readClassCode(createClassCode(SETUP, content, seed), content).value.questionIds.join(),
  );

  expect(new Set(quizzes).size).toBeGreaterThan(5);
});

it.each([
  ['added', [...SUMMARIES, createSummary(30)]],
  ['removed', SUMMARIES.slice(1)],
  ['moved to Higher', SUMMARIES.with(0, { ...SUMMARIES[0], tier: 'higher' })],
  ['regraded', SUMMARIES.with(0, { ...SUMMARIES[0], difficulty: 3 })],
])('reports another edition when a question of the topic is %s', (_description, summaries) => {
  const code = createClassCode(SETUP, createEdition(SUMMARIES), 'seed');

  expect(readClassCode(code, createEdition(summaries)).error).toEqual({ kind: 'otherEdition' });
});

it('gives the same quiz after the bank is reordered and another topic changes', () => {
  const code = createClassCode(SETUP, createEdition(SUMMARIES), 'seed');
  const laterEdition = createEdition([createSummary(30, 'rates'), ...SUMMARIES.toReversed()]);

  expect(readClassCode(code, laterEdition)).toEqual(readClassCode(code, createEdition(SUMMARIES)));
});

it.each([
  ['has no subtopic', formatCode(0)],
  ['is out of range', formatCode(23 ** 7 - 1)],
  [
    'has no questions',
    createClassCode(
      { ...SETUP, subtopicIds: ['4.5.2'], level: { course: 'combined', tier: 'higher' } },
      content,
      'seed',
    ),
  ],
])('rejects a code with a valid check character that %s', (_description, code) => {
  expect(readClassCode(code, content).error).toEqual({ kind: 'mistyped' });
});

it('has room in a code for every subtopic of every topic', () => {
  const maxSubtopicCount = Math.max(...content.topics.map(topic => topic.subtopics.length));
  const maxFields = Object.fromEntries(
    Object.entries(FIELD_SIZES).map(([name, size]) => [name, size - 1]),
  );

  expect(2 ** maxSubtopicCount).toBeLessThanOrEqual(FIELD_SIZES.subtopicMask);
  expect(formatCode(packFields(maxFields))).toHaveLength(9);
});
