import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { addCalendarDays } from '../../src/helpers/dates/localDates';
import { parseQuestionId } from '../../src/helpers/quiz/questionIds';
import { createSeededRandom } from '../../src/helpers/random/seededRandom';
import { deleteAttempt } from '../../src/store/historySlice';
import { selectHistory, selectReviewQuestions } from '../../src/store/selectors';
import { startQuestions, startQuiz, startRetry, startReview } from '../../src/store/startThunks';
import { content } from '../support/content';
import { createDevice, waitForStorage } from '../support/createDevice';

const START_DATE = '2027-03-01';
const SOURCE = { kind: 'topic', topicId: 'rates' };

async function createLearner() {
  const device = createDevice({ time: `${START_DATE}T09:00` });
  const store = await device.launchStore();
  const { dispatch, getState } = store;
  return {
    device,
    store,
    dispatch,
    getState,
    playQuiz(results, topicId = 'rates') {
      dispatch(startQuiz({ kind: 'topic', topicId }, { topicId }, results.length));
      return dispatch(playAttempt('quiz', results));
    },
    /** Sets the clock to `dayIndex` days after the start, and returns the ids in that day's review. */
    listReviewIds(dayIndex) {
      const date = addCalendarDays(START_DATE, dayIndex);
      device.clock.setTime(new Date(`${date}T09:00`));
      return selectReviewQuestions(getState(), content, date).map(summary => summary.id);
    },
  };
}

function listMistakeIds({ answers }) {
  return answers
    .filter(answer => !answer.correct)
    .map(answer => parseQuestionId(answer.questionId).sourceId);
}

it('offers nothing on the day of a quiz, and only its mistakes on the next', async () => {
  const { playQuiz, listReviewIds } = await createLearner();

  const attempt = playQuiz([true, false, true, false, true]);

  expect(listReviewIds(0)).toEqual([]);
  expect(listReviewIds(1).sort()).toEqual(listMistakeIds(attempt).sort());
});

it('puts a recent mistake before correct answers that are long overdue', async () => {
  const { playQuiz, listReviewIds } = await createLearner();
  playQuiz(Array(20).fill(true));
  listReviewIds(30);

  const attempt = playQuiz([false], 'energy');

  expect(listReviewIds(31)[0]).toBe(listMistakeIds(attempt)[0]);
});

it('offers one review of 10 a day, however large the backlog', async () => {
  const { dispatch, playQuiz, listReviewIds } = await createLearner();
  playQuiz(Array(20).fill(false));
  playQuiz(Array(20).fill(false));
  expect(listReviewIds(100)).toHaveLength(10);

  dispatch(startReview());
  dispatch(playAttempt('quiz', Array(10).fill(true)));

  expect(listReviewIds(100)).toEqual([]);
  expect(listReviewIds(101)).toHaveLength(10);
});

it('counts a review as a quiz for XP and mastery, but not for the best score', async () => {
  const { dispatch, getState, playQuiz, listReviewIds } = await createLearner();
  playQuiz(Array(5).fill(false));
  listReviewIds(1);

  dispatch(startReview());
  dispatch(playAttempt('quiz', [true, true, true, true, false]));

  expect(getState().progress.totalXp).toBe(40);
  expect(getState().mastery.topics.rates).toEqual({ answered: 10, correct: 4, bestScorePct: 0 });
});

it('leaves the schedule unchanged by a retry and by deleting history', async () => {
  const { dispatch, getState, playQuiz } = await createLearner();
  const attempt = playQuiz([false, false, true]);
  const { cards } = getState().review;

  dispatch(startRetry(attempt));
  dispatch(playAttempt('quiz', [true, true]));
  selectHistory(getState()).forEach(({ id }) => dispatch(deleteAttempt(id)));

  expect(selectHistory(getState())).toEqual([]);
  expect(getState().review.cards).toEqual(cards);
});

it('offers the unanswered part of an abandoned review again', async () => {
  const { dispatch, playQuiz, listReviewIds } = await createLearner();
  playQuiz(Array(5).fill(false));
  const reviewIds = listReviewIds(1);

  dispatch(startReview());
  dispatch(playAttempt('quiz', [false, true]));

  expect(listReviewIds(1)).toEqual(reviewIds.slice(2));
});

it('schedules the mistakes of an expired quiz from the day of that quiz', async () => {
  const { device, store, dispatch, listReviewIds } = await createLearner();
  dispatch(startQuiz(SOURCE, { topicId: 'rates' }, 5));
  dispatch(answerQuestions('quiz', [false, false]));
  await waitForStorage(store);
  listReviewIds(2);

  const relaunchedStore = await device.launchStore();

  expect(selectReviewQuestions(relaunchedStore.getState(), content, '2027-03-03')).toHaveLength(2);
});

it('starts no review when nothing is due', async () => {
  const { dispatch, getState } = await createLearner();

  dispatch(startReview());

  expect(getState().activeAttempts.quiz).toBeNull();
});

it('brings a template back with a new seed', async () => {
  const { dispatch, getState, listReviewIds } = await createLearner();
  const template = content.listQuestionSummaries().find(summary => summary.isTemplate);
  dispatch(startQuestions(SOURCE, [`${template.id}:1`]));
  dispatch(playAttempt('quiz', [false]));
  listReviewIds(1);

  dispatch(startReview());

  const { sourceId, seed } = parseQuestionId(getState().activeAttempts.quiz.questionIds[0]);
  expect(sourceId).toBe(template.id);
  expect(seed).not.toBe(1);
});

it('serves due questions only, mistakes first and at most 10, on each of 120 days', async () => {
  const { dispatch, getState, playQuiz, listReviewIds } = await createLearner();
  const random = createSeededRandom('replay');
  const createResults = count => Array.from({ length: count }, () => random.pickInteger(1, 4) > 1);

  for (let dayIndex = 0; dayIndex < 120; dayIndex += 1) {
    const date = addCalendarDays(START_DATE, dayIndex);
    const { cards } = getState().review;
    const expectedResults = Object.values(cards)
      .filter(card => card.dueDate <= date)
      .map(card => card.isLastAnswerCorrect)
      .sort()
      .slice(0, 10);
    const reviewCards = listReviewIds(dayIndex).map(id => cards[id]);

    expect(reviewCards.map(card => card.isLastAnswerCorrect)).toEqual(expectedResults);
    expect(reviewCards.every(card => card.dueDate <= date)).toBe(true);
    const isDaySkipped = random.pickInteger(1, 5) === 1;
    if (!isDaySkipped) {
      dispatch(startReview());
      dispatch(playAttempt('quiz', createResults(reviewCards.length)));
      playQuiz(createResults(5), random.pickItem(content.topics).id);
      expect(listReviewIds(dayIndex)).toEqual([]);
    }
  }
});
