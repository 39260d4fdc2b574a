import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { advanceQuestion, submitAnswer } from '../../src/store/activeAttemptsSlice';
import { finishAttempt } from '../../src/store/finishThunks';
import { deleteAttempt } from '../../src/store/historySlice';
import { selectHistory } from '../../src/store/selectors';
import { startQuiz, startRetry } from '../../src/store/startThunks';
import { content } from '../support/content';
import { createDevice, waitForStorage } from '../support/createDevice';
import { getLearnerData, playTopicQuiz, startTopicQuiz } from '../support/storeActions';

let device;
let store;

beforeEach(async () => {
  device = createDevice({ time: '2027-01-11T09:00' });
  store = await device.launchStore();
});

function retryAttempt(attempt, results) {
  store.dispatch(startRetry(attempt));
  return store.dispatch(playAttempt('quiz', results));
}

async function restartAt(time, launchContent = content) {
  await waitForStorage(store);
  device.clock.setTime(time);
  store = await device.launchStore(launchContent);
}

describe('XP', () => {
  it('is 10 for each correct answer of a completed quiz', () => {
    playTopicQuiz(store, [true, false, true]);

    expect(store.getState().progress.totalXp).toBe(20);
  });

  it('is not paid for an abandoned quiz', () => {
    startTopicQuiz(store, 5);

    const attempt = store.dispatch(playAttempt('quiz', [true, true]));

    expect(attempt).toMatchObject({ status: 'abandoned', xpEarned: 0 });
    expect(store.getState().progress.totalXp).toBe(0);
  });

  it('is paid once when a quiz is finished twice', () => {
    playTopicQuiz(store, [true]);

    store.dispatch(finishAttempt('quiz'));

    expect(store.getState().progress.totalXp).toBe(10);
  });

  it('is 5 for each answer that a retry puts right', () => {
    const attempt = playTopicQuiz(store, [false, true, false]);

    expect(retryAttempt(attempt, [true, false]).xpEarned).toBe(5);
  });

  it('is paid once for each wrong question, however it is retried', () => {
    const attempt = playTopicQuiz(store, [false, false]);

    const firstRetry = retryAttempt(attempt, [true, false]);
    retryAttempt(firstRetry, [true]);
    retryAttempt(attempt, [true, true]);

    expect(store.getState().progress.totalXp).toBe(10);
  });
});

describe('mastery', () => {
  it('adds up the answers of completed quizzes and keeps the best score', () => {
    playTopicQuiz(store, [true, true, true, true, false]);
    playTopicQuiz(store, [true, false, false, false, false]);

    expect(store.getState().mastery.topics.energy).toEqual({
      answered: 10,
      correct: 5,
      bestScorePct: 80,
    });
  });

  it('ignores a retry', () => {
    const attempt = playTopicQuiz(store, [true, false]);
    const masteryBefore = getLearnerData(store).mastery;

    retryAttempt(attempt, [true]);

    expect(getLearnerData(store).mastery).toEqual(masteryBefore);
  });

  it('ignores an abandoned quiz', () => {
    startTopicQuiz(store, 5);

    store.dispatch(playAttempt('quiz', [true]));

    expect(store.getState().mastery.topics).toEqual({});
  });

  it('takes no best score from part of a topic', () => {
    store.dispatch(
      startQuiz(
        { kind: 'selection', topicId: 'energy', title: 'Cells' },
        { specRefs: ['4.5.2.1'] },
        2,
      ),
    );

    store.dispatch(playAttempt('quiz', [true, true]));

    expect(store.getState().mastery.topics.energy).toEqual({
      answered: 2,
      correct: 2,
      bestScorePct: null,
    });
  });
});

describe('selection', () => {
  it.each(content.topics.map(topic => topic.id))(
    'repeats nothing in three 20-question quizzes on %s',
    topicId => {
      const questionIds = [1, 2, 3].flatMap(
        () => playTopicQuiz(store, Array(20).fill(true), topicId).questionIds,
      );

      expect(new Set(questionIds.map(id => content.getQuestionSummary(id).id)).size).toBe(60);
    },
  );

  it('rises in difficulty', () => {
    const { questionIds } = playTopicQuiz(store, Array(20).fill(true));

    const difficulties = questionIds.map(id => content.getQuestion(id).difficulty);
    expect(difficulties).toEqual([...difficulties].sort());
  });
});

describe('a repeated action', () => {
  it('does not answer a question twice', () => {
    startTopicQuiz(store, 5);
    const [questionId] = store.getState().activeAttempts.quiz.questionIds;

    store.dispatch(
      submitAnswer({ slot: 'quiz', answer: { questionId, given: 'a', correct: false } }),
    );
    store.dispatch(
      submitAnswer({ slot: 'quiz', answer: { questionId, given: 'b', correct: true } }),
    );

    expect(store.getState().activeAttempts.quiz.answers).toEqual([
      { questionId, given: 'a', correct: false },
    ]);
  });

  it('does not skip a question', () => {
    startTopicQuiz(store, 5);
    store.dispatch(answerQuestions('quiz', [true]));

    store.dispatch(advanceQuestion({ slot: 'quiz', fromIndex: 0 }));

    expect(store.getState().activeAttempts.quiz.questionIndex).toBe(1);
  });

  it('does not put an empty attempt in the history', () => {
    startTopicQuiz(store, 5);
    startTopicQuiz(store, 5);

    expect(selectHistory(store.getState())).toEqual([]);
  });
});

describe('a quiz killed after 3 of 10', () => {
  beforeEach(() => {
    startTopicQuiz(store, 10);
    store.dispatch(answerQuestions('quiz', [true, true, true]));
  });

  it('resumes after 23 h 59 min', async () => {
    const attemptBefore = store.getState().activeAttempts.quiz;

    await restartAt('2027-01-12T08:59');

    expect(store.getState().activeAttempts.quiz).toEqual(attemptBefore);
  });

  it('is abandoned with no XP after 24 h', async () => {
    await restartAt(store.getState().activeAttempts.quiz.startedAt + 24 * 60 * 60 * 1000);

    expect(store.getState().activeAttempts.quiz).toBeNull();
    expect(selectHistory(store.getState())).toMatchObject([{ status: 'abandoned', xpEarned: 0 }]);
  });

  it('skips the questions that an update removed', async () => {
    const { questionIds } = store.getState().activeAttempts.quiz;
    const removedIds = [questionIds[0], questionIds[3]];
    const getQuestionSummary = id =>
      removedIds.includes(id) ? undefined : content.getQuestionSummary(id);

    await restartAt('2027-01-11T10:00', { ...content, getQuestionSummary });

    const attempt = store.getState().activeAttempts.quiz;
    expect(attempt.questionIds).toHaveLength(8);
    expect(attempt.questionIds[attempt.questionIndex]).toBe(questionIds[4]);
  });
});

it('pays for a quiz that was killed on its last feedback and reopened days later', async () => {
  startTopicQuiz(store, 2);
  store.dispatch(answerQuestions('quiz', [true, true]));

  await restartAt('2027-01-20T09:00');

  expect(store.getState().progress.totalXp).toBe(20);
});

it('changes nothing but the history when an entry is deleted', () => {
  const attempt = playTopicQuiz(store, [true, false]);
  const { history, ...otherSlicesBefore } = getLearnerData(store);

  store.dispatch(deleteAttempt(attempt.id));

  expect(selectHistory(store.getState())).toEqual([]);
  expect(getLearnerData(store)).toMatchObject(otherSlicesBefore);
});
