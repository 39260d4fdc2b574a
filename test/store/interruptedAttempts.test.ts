import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { changeDraft } from '../../src/store/activeAttemptsSlice';
import { changeCourseLevel } from '../../src/store/courseThunks';
import { selectHistory } from '../../src/store/selectors';
import { openChallenge, startQuestions, startRetry } from '../../src/store/startThunks';
import { content } from '../support/content';
import { COMBINED_FOUNDATION, SEPARATE_HIGHER } from '../support/courseArbitraries';
import { createDevice, waitForStorage } from '../support/createDevice';
import { startTopicQuiz } from '../support/storeActions';

function findQuestionId(tier) {
  return content
    .listQuestionSummaries()
    .find(summary => summary.tier === tier && summary.course === 'both' && !summary.isTemplate).id;
}

describe('a paused retry whose Higher question leaves the course', () => {
  async function startRetryOfTiers(tiers) {
    const store = await createDevice().launchStore();
    store.dispatch(startQuestions({ kind: 'topic', topicId: 'rates' }, tiers.map(findQuestionId)));
    const originalAttempt = store.dispatch(playAttempt('quiz', [false, false]));
    store.dispatch(startRetry(originalAttempt));
    return { ...store, originalAttempt };
  }

  it('pays once for each wrong answer, however often the course changes', async () => {
    const { dispatch, getState, originalAttempt } = await startRetryOfTiers(['both', 'higher']);

    dispatch(changeCourseLevel(COMBINED_FOUNDATION));
    dispatch(playAttempt('quiz', [true, true]));
    dispatch(changeCourseLevel(SEPARATE_HIGHER));
    dispatch(startRetry(originalAttempt));
    dispatch(playAttempt('quiz', [true, true]));

    expect(getState().progress.totalXp).toBe(10);
  });

  it('resumes on the last answer when no unanswered question is left', async () => {
    const { dispatch, getState } = await startRetryOfTiers(['both', 'higher']);
    dispatch(answerQuestions('quiz', [true]));

    dispatch(changeCourseLevel(COMBINED_FOUNDATION));

    expect(getState().activeAttempts.quiz).toMatchObject({
      questionIds: [findQuestionId('both')],
      questionIndex: 0,
    });
  });

  it('ends when that was its only question', async () => {
    const { dispatch, getState } = await startRetryOfTiers(['higher']);

    dispatch(changeCourseLevel(COMBINED_FOUNDATION));

    expect(getState().activeAttempts.quiz).toBeNull();
  });
});

it('keeps the typed answer when an update removes a different question', async () => {
  const device = createDevice();
  const store = await device.launchStore();
  startTopicQuiz(store, 5);
  store.dispatch(answerQuestions('quiz', [true]));
  store.dispatch(changeDraft({ slot: 'quiz', draft: { text: '12.5' } }));
  await waitForStorage(store);
  const [removedId, currentId] = store.getState().activeAttempts.quiz.questionIds;

  const updatedStore = await device.launchStore({
    ...content,
    getQuestionSummary: id => (id === removedId ? undefined : content.getQuestionSummary(id)),
  });

  const { quiz, quizDraft } = updatedStore.getState().activeAttempts;
  expect(quiz.questionIds[quiz.questionIndex]).toBe(currentId);
  expect(quizDraft).toEqual({ text: '12.5' });
});

it('keeps the result of a challenge that was completed while its paused copy was unreadable', async () => {
  const device = createDevice();
  const firstStore = await device.launchStore();
  firstStore.dispatch(openChallenge());
  firstStore.dispatch(answerQuestions('challenge', [false]));
  await waitForStorage(firstStore);
  device.faults.shouldFailRead = key => key.startsWith('activeAttempts');
  const secondStore = await device.launchStore();
  secondStore.dispatch(openChallenge());
  secondStore.dispatch(playAttempt('challenge', Array(5).fill(true)));
  await waitForStorage(secondStore);
  device.faults.shouldFailRead = undefined;
  device.clock.setTime('2027-01-12T09:00');

  const state = (await device.launchStore()).getState();

  expect(state.challenges.byDate['2027-01-11'].answers).toHaveLength(5);
  expect(selectHistory(state).map(attempt => attempt.status)).toEqual(['completed']);
  expect(state.activeAttempts.challenge).toBeNull();
});

describe('a challenge that was completed while the progress slice was unreadable', () => {
  async function reopenChallenge() {
    const device = createDevice();
    device.faults.shouldFailRead = key => key.startsWith('progress');
    const firstStore = await device.launchStore();
    firstStore.dispatch(openChallenge());
    firstStore.dispatch(playAttempt('challenge', Array(5).fill(true)));
    await waitForStorage(firstStore);
    device.faults.shouldFailRead = undefined;
    const store = await device.launchStore();
    const isPlayable = store.dispatch(openChallenge());
    return { isPlayable, state: store.getState() };
  }

  it('cannot be played again', async () => {
    const { isPlayable, state } = await reopenChallenge();

    expect(isPlayable).toBe(false);
    expect(selectHistory(state)).toHaveLength(1);
  });

  it('earns its XP and its streak day when it is reopened', async () => {
    const { state } = await reopenChallenge();

    expect(state.progress).toMatchObject({ totalXp: 95, currentStreak: 1 });
  });
});
