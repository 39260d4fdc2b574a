import fc from 'fast-check';
import { createSampleRows } from '../../dev/samples/createSampleRows';
import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { createClassCode, readClassCode } from '../../src/helpers/classCode/classCodes';
import { resolveQuizScope } from '../../src/helpers/course/resolveQuizScope';
import { getShuffleSeed } from '../../src/helpers/quiz/attemptState';
import { drawNoteQuestion, listNoteQuestions } from '../../src/helpers/quiz/drawNoteQuestion';
import { changeCourseLevel, startClassQuiz } from '../../src/store/courseThunks';
import { changeSettings } from '../../src/store/settingsSlice';
import {
  openChallenge,
  startQuestions,
  startQuiz,
  startRetry,
  startReview,
} from '../../src/store/startThunks';
import { content } from '../support/content';
import {
  classQuizSetupArbitrary,
  COMBINED_FOUNDATION,
  lengthArbitrary,
  SEPARATE_HIGHER,
  topicArbitrary,
} from '../support/courseArbitraries';
import { createDevice, DEFAULT_TIME } from '../support/createDevice';

const ALL_WRONG = Array(20).fill(false);

const quizArbitrary = topicArbitrary.chain(topic =>
  fc.record({
    topic: fc.constant(topic),
    length: lengthArbitrary,
    scope: fc.oneof(
      fc.constant({ kind: 'topic' }),
      fc
        .subarray(topic.subtopics.map(({ id }) => id))
        .map(subtopicIds => ({ kind: 'subtopics', subtopicIds })),
      fc
        .constantFrom(...topic.subtopics.flatMap(({ sections }) => sections))
        .map(({ specRef }) => ({ kind: 'section', specRef })),
      fc
        .integer({ min: 1, max: 8 })
        .map(number => ({ kind: 'practical', practicalId: `rp${number}` })),
    ),
  }),
);

function listOutOfCourseIds(questionIds) {
  return questionIds.filter(id => {
    const { tier, course } = content.getQuestion(id);
    return tier === 'higher' || course === 'separate';
  });
}

function startScopedQuiz({ topic, scope, length }, level) {
  const { source, filter } = resolveQuizScope(scope, topic, level);
  return startQuiz(source, filter, length);
}

it('never serves a Combined Foundation learner a Higher or chemistry-only question, whatever they took before', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uuid(),
      fc.array(quizArbitrary, { minLength: 1, maxLength: 3 }),
      classQuizSetupArbitrary,
      fc.integer({ min: 0, max: 4 }),
      fc.integer({ min: 1, max: 400 }),
      async (seed, quizzes, classSetup, answerCount, dayCount) => {
        const device = createDevice({ seed });
        const { dispatch, getState } = await device.launchStore();
        const servedIds = [];
        const playRemainingQuestions = slot => {
          const attempt = getState().activeAttempts[slot];
          servedIds.push(...(attempt?.questionIds.slice(attempt.answers.length) ?? []));
          dispatch(playAttempt(slot, ALL_WRONG));
        };
        const earlierAttempts = quizzes.map(quiz => {
          dispatch(startScopedQuiz(quiz, SEPARATE_HIGHER));
          return dispatch(playAttempt('quiz', ALL_WRONG));
        });
        dispatch(openChallenge());
        dispatch(answerQuestions('challenge', ALL_WRONG.slice(0, answerCount)));
        dispatch(startScopedQuiz(quizzes[0], SEPARATE_HIGHER));

        dispatch(changeCourseLevel(COMBINED_FOUNDATION));
        playRemainingQuestions('challenge');
        playRemainingQuestions('quiz');
        dispatch(
          startClassQuiz(readClassCode(createClassCode(classSetup, content, seed), content).value),
        );
        dispatch(playAttempt('quiz', ALL_WRONG));
        device.clock.setTime(new Date(2027, 0, 11 + dayCount, 9));
        for (const startNextAttempt of [
          startReview(),
          ...earlierAttempts.filter(Boolean).map(attempt => startRetry(attempt)),
          ...quizzes.map(quiz => startScopedQuiz(quiz, COMBINED_FOUNDATION)),
        ]) {
          dispatch(startNextAttempt);
          playRemainingQuestions('quiz');
        }
        dispatch(openChallenge());
        playRemainingQuestions('challenge');

        expect(servedIds.length).toBeGreaterThan(5);
        expect(listOutOfCourseIds(servedIds)).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
});

it('never draws a Higher or chemistry-only "Try a question" for Combined Foundation, on any note', () => {
  const drawnIds = content.listNotes().flatMap(note => {
    const summaries = listNoteQuestions(
      content.listQuestionSummaries(),
      note.id,
      COMBINED_FOUNDATION,
    );
    return summaries.map((_, round) => drawNoteQuestion(summaries, 'seed', round));
  });

  expect(drawnIds.length).toBeGreaterThan(500);
  expect(listOutOfCourseIds(drawnIds)).toEqual([]);
});

it('keeps the answers, length and topics of a paused challenge when the course changes', async () => {
  const { dispatch, getState } = await createDevice().launchStore();
  const questionIds = content
    .listQuestionSummaries()
    .filter(
      ({ tier, topicId, isTemplate }) => tier === 'higher' && topicId === 'rates' && !isTemplate,
    )
    .slice(0, 5)
    .map(summary => summary.id);
  dispatch(startQuestions({ kind: 'challenge', date: '2027-01-11' }, questionIds));
  dispatch(answerQuestions('challenge', [true, false]));

  dispatch(changeCourseLevel(COMBINED_FOUNDATION));

  const { challenge } = getState().activeAttempts;
  expect(listOutOfCourseIds(challenge.questionIds)).toEqual(questionIds.slice(0, 2));
  expect(challenge.answers).toHaveLength(2);
  expect([...new Set(challenge.questionIds)].map(id => content.getQuestion(id).topicId)).toEqual(
    Array(5).fill('rates'),
  );
});

it('draws the challenge from the taught topics only', async () => {
  const taughtTopicIds = ['bonding', 'energy', 'rates'];
  const { dispatch, getState } = await createDevice().launchStore();
  dispatch(changeSettings({ taughtTopicIds }));

  dispatch(openChallenge());

  const topicIds = getState().activeAttempts.challenge.questionIds.map(
    id => content.getQuestion(id).topicId,
  );
  expect(new Set(topicIds)).toEqual(new Set(taughtTopicIds));
});

describe('with a history', () => {
  let rows;
  beforeAll(async () => {
    rows = await createSampleRows('regular', content, new Date(DEFAULT_TIME));
  });

  it('changes nothing but the settings when the course changes', async () => {
    const { dispatch, getState } = await createDevice({ rows }).launchStore();
    const previousState = getState();

    dispatch(changeCourseLevel(COMBINED_FOUNDATION));

    expect({ ...getState(), settings: previousState.settings }).toEqual(previousState);
  });

  it('gives two devices with different histories and settings an identical quiz from one code', async () => {
    const firstStore = await createDevice({ rows, seed: 'first' }).launchStore();
    const secondStore = await createDevice({
      time: '2028-06-01T20:00',
      seed: 'second',
    }).launchStore();
    secondStore.dispatch(changeSettings({ taughtTopicIds: ['bonding', 'energy', 'rates'] }));
    const joinQuiz = ({ dispatch, getState }, text, level) => {
      dispatch(startClassQuiz(readClassCode(text, content).value));
      dispatch(changeCourseLevel(level));
      const { quiz } = getState().activeAttempts;
      return {
        questions: quiz.questionIds.map(id => content.getQuestion(id)),
        shuffleSeed: getShuffleSeed(quiz),
      };
    };

    fc.assert(
      fc.property(classQuizSetupArbitrary, fc.string(), (setup, seed) => {
        const code = createClassCode(setup, content, seed);

        expect(
          joinQuiz(secondStore, code.toLowerCase().replace('-', ' '), COMBINED_FOUNDATION),
        ).toEqual(joinQuiz(firstStore, code, SEPARATE_HIGHER));
      }),
      { numRuns: 40 },
    );
  });
});
