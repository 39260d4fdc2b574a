import fc from 'fast-check';
import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { hashText } from '../../src/helpers/random/seededRandom';
import { changeDraft } from '../../src/store/activeAttemptsSlice';
import { changeCourseLevel } from '../../src/store/courseThunks';
import { createLearnerStore } from '../../src/store/createLearnerStore';
import { resetLearnerData } from '../../src/store/events';
import { finishAttempt, settleActiveAttempts } from '../../src/store/finishThunks';
import { deleteAttempt } from '../../src/store/historySlice';
import { saveCoachSession, toggleBookmark } from '../../src/store/savedItemThunks';
import { selectHistory } from '../../src/store/selectors';
import { openChallenge, startQuiz, startRetry, startReview } from '../../src/store/startThunks';
import { changeWrittenAnswer } from '../../src/store/writtenAnswersSlice';
import { content } from '../support/content';
import {
  COMBINED_FOUNDATION,
  lengthArbitrary,
  SEPARATE_HIGHER,
  topicArbitrary,
} from '../support/courseArbitraries';
import { createDevice, waitForStorage } from '../support/createDevice';
import { getLearnerData } from '../support/storeActions';

const DAY_MS = 24 * 60 * 60 * 1000;

const slotArbitrary = fc.constantFrom('quiz', 'challenge');
const resultsArbitrary = fc.array(fc.boolean(), { maxLength: 20, size: 'max' });
const textArbitrary = fc.string({ unit: 'binary' });

function applyToLatestAttempt(createAction) {
  return (dispatch, getState) => {
    const [attempt] = selectHistory(getState());
    return attempt && dispatch(createAction(attempt));
  };
}

function moveClock(getTime) {
  return (dispatch, _getState, { services: { clock } }) => {
    clock.setTime(getTime(clock.getCurrentTime().getTime()));
    dispatch(settleActiveAttempts());
  };
}

const actionArbitrary = fc.oneof(
  fc
    .tuple(topicArbitrary, lengthArbitrary)
    .map(([{ id: topicId }, length]) => startQuiz({ kind: 'topic', topicId }, { topicId }, length)),
  fc.constant(openChallenge()),
  fc.constant(startReview()),
  fc.constant(applyToLatestAttempt(startRetry)),
  fc.tuple(slotArbitrary, resultsArbitrary).map(args => answerQuestions(...args)),
  fc.tuple(slotArbitrary, resultsArbitrary).map(args => playAttempt(...args)),
  slotArbitrary.map(finishAttempt),
  fc.constantFrom(COMBINED_FOUNDATION, SEPARATE_HIGHER).map(changeCourseLevel),
  fc.integer({ min: -2, max: 3 }).map(dayCount => moveClock(time => time + dayCount * DAY_MS)),
  fc.oneof(
    fc.integer({ min: 0, max: Date.UTC(2200, 0) }).map(time => moveClock(() => time)),
    fc.constant(applyToLatestAttempt(({ id }) => deleteAttempt(id))),
    fc
      .tuple(slotArbitrary, textArbitrary)
      .map(([slot, text]) => changeDraft({ slot, draft: { text, unit: undefined } })),
    textArbitrary.map(text => changeWrittenAnswer({ questionId: 'written', text })),
    textArbitrary.map(label =>
      saveCoachSession({ coach: 'moles', unknown: 'moles', inputs: [], label, result: undefined }),
    ),
    fc.constant(toggleBookmark('note')),
    fc.constant(resetLearnerData()),
  ),
);

/** Each launch has its own actions, and content that lacks `removedPct` percent of the questions. */
const launchArbitrary = fc.record({
  removedPct: fc.constantFrom(0, 0, 30, 90),
  actions: fc.array(actionArbitrary, { minLength: 10, maxLength: 30 }),
});

function createReducedContent(removedPct) {
  const isRetained = summary => summary && hashText(summary.id) % 100 >= removedPct;
  const summaries = content.listQuestionSummaries().filter(isRetained);
  return {
    ...content,
    listQuestionSummaries: () => summaries,
    getQuestionSummary: id => [content.getQuestionSummary(id)].find(isRetained),
  };
}

async function replayLaunches(launches, checkLaunch) {
  const device = createDevice();
  for (const { removedPct, actions } of launches) {
    const store = await device.launchStore(createReducedContent(removedPct));
    actions.forEach(action => store.dispatch(action));
    await waitForStorage(store);
    await checkLaunch(store, device);
  }
}

const launchesArbitrary = fc.array(launchArbitrary, { minLength: 2, maxLength: 4 });

it('reads back every reachable state whole, through clock changes and content updates', async () => {
  await fc.assert(
    fc.asyncProperty(launchesArbitrary, launches =>
      replayLaunches(launches, async (store, { services }) => {
        const reloadedStore = await createLearnerStore({ services, content });

        expect(reloadedStore.getState().storageStatus.corruptSlices).toEqual([]);
        expect(getLearnerData(reloadedStore)).toEqual(getLearnerData(store));
      }),
    ),
    { numRuns: 20 },
  );
});

it('leaves every attempt in progress on a question that it has', async () => {
  await fc.assert(
    fc.asyncProperty(launchesArbitrary, launches =>
      replayLaunches(launches, store => {
        const { quiz, challenge } = store.getState().activeAttempts;

        for (const { questionIds, questionIndex, answers } of [quiz, challenge].filter(Boolean)) {
          expect(questionIds[questionIndex]).toBeDefined();
          expect([questionIndex, questionIndex + 1]).toContain(answers.length);
        }
      }),
    ),
    { numRuns: 20 },
  );
});
