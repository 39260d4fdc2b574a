import { answerQuestions, playAttempt } from '../../dev/samples/playAttempt';
import { isInCourse } from '../../src/helpers/course/isInCourse';
import { settleActiveAttempts } from '../../src/store/finishThunks';
import { deleteAttempt } from '../../src/store/historySlice';
import { selectChallengeStatus, selectHistory, selectStreak } from '../../src/store/selectors';
import { changeSettings } from '../../src/store/settingsSlice';
import { openChallenge } from '../../src/store/startThunks';
import { completeChallenge, completeStreak } from '../support/completeChallenges';
import { content } from '../support/content';
import { createDevice, waitForStorage } from '../support/createDevice';

async function launchAt(time) {
  const device = createDevice({ time });
  const store = await device.launchStore();
  async function relaunchAt(newTime, launchContent) {
    await waitForStorage(store);
    device.clock.setTime(newTime);
    return device.launchStore(launchContent);
  }
  return { store, clock: device.clock, relaunchAt };
}

describe('local dates', () => {
  it('is still done at 23:30 on a 25-hour day that was completed at 00:30', async () => {
    const { store, relaunchAt } = await launchAt('2027-10-31T00:30');
    completeChallenge(store);

    const relaunched = await relaunchAt('2027-10-31T23:30');

    expect(relaunched.dispatch(openChallenge())).toBe(false);
  });

  it('extends a streak at 00:30 after a 23-hour day', async () => {
    const { store, clock } = await launchAt('2027-03-29T00:30');
    completeStreak(store, clock, '2027-03-28', 2);

    completeChallenge(store);

    expect(selectStreak(store.getState(), '2027-03-29')).toBe(3);
  });

  it('issues the local date at 00:30 in summer', async () => {
    const { store } = await launchAt('2027-06-15T00:30');

    expect(completeChallenge(store).source.date).toBe('2027-06-15');
  });

  it('abandons a challenge that was paused on Monday when the app opens on Tuesday', async () => {
    const { store, relaunchAt } = await launchAt('2027-01-11T20:00');
    store.dispatch(openChallenge());
    store.dispatch(answerQuestions('challenge', [true, true]));

    const state = (await relaunchAt('2027-01-12T08:00')).getState();

    expect(selectHistory(state)).toMatchObject([{ status: 'abandoned', xpEarned: 0 }]);
    expect(selectChallengeStatus(state, '2027-01-12')).toBe('notStarted');
  });
});

describe('travel and a wrong clock', () => {
  it('pays nothing and keeps the streak after travel west to the previous date', async () => {
    const { store, clock } = await launchAt('2027-01-11T00:30');
    completeStreak(store, clock, '2027-01-10', 3);
    completeChallenge(store);

    clock.setTime('2027-01-10T19:40');
    completeChallenge(store);

    expect(selectChallengeStatus(store.getState(), '2027-01-10')).toBe('done');
    expect(store.getState().progress.totalXp).toBe(4 * 95);
    expect(selectStreak(store.getState(), '2027-01-10')).toBe(4);
  });

  it.each(['2028', '2026'])('keeps the streak after one launch in the year %s', async year => {
    const { store, clock, relaunchAt } = await launchAt('2027-01-11T09:00');
    completeStreak(store, clock, '2027-01-10', 5);

    await waitForStorage(await relaunchAt(`${year}-01-11T09:00`));
    const relaunched = await relaunchAt('2027-01-11T09:05');

    expect(selectStreak(relaunched.getState(), '2027-01-11')).toBe(5);
  });

  describe('after a challenge completed with the clock 3 days ahead', () => {
    async function completeAheadThenToday() {
      const { store, clock } = await launchAt('2027-01-11T09:00');
      completeStreak(store, clock, '2027-01-10', 5);
      completeStreak(store, clock, '2027-01-14', 1);
      completeChallenge(store);
      return { store, clock };
    }

    it('continues the real streak', async () => {
      const { store } = await completeAheadThenToday();

      expect(selectStreak(store.getState(), '2027-01-11')).toBe(6);
    });

    it('does not pay the later date a second time', async () => {
      const { store, clock } = await completeAheadThenToday();

      clock.setTime('2027-01-14T09:00');
      completeChallenge(store);

      expect(store.getState().progress.totalXp).toBe(7 * 95);
    });

    it('counts the later date once the streak reaches it', async () => {
      const { store, clock } = await completeAheadThenToday();

      completeStreak(store, clock, '2027-01-13', 2);

      expect(selectStreak(store.getState(), '2027-01-14')).toBe(9);
    });

    it.each([
      ['2027-01-13', 0],
      ['2027-01-14', 1],
      ['2027-01-15', 1],
      ['2027-01-16', 0],
    ])('with no more play, shows on %s a streak of %i', async (today, expectedStreak) => {
      const { store } = await completeAheadThenToday();

      expect(selectStreak(store.getState(), today)).toBe(expectedStreak);
    });
  });

  it('restores the answers of an abandoned date that comes round again', async () => {
    const { store, clock } = await launchAt('2027-01-11T09:00');
    store.dispatch(openChallenge());
    store.dispatch(answerQuestions('challenge', [false, false]));
    clock.setTime('2027-01-12T09:00');
    store.dispatch(settleActiveAttempts());

    clock.setTime('2027-01-11T09:05');

    expect(completeChallenge(store, [true, true, true]).xpEarned).toBe(3 * 15 + 20);
  });
});

describe('the questions of a date', () => {
  it('stay fixed when the course changes', async () => {
    const { store } = await launchAt('2027-01-11T09:00');
    store.dispatch(openChallenge());
    const { questionIds } = store.getState().activeAttempts.challenge;

    store.dispatch(changeSettings({ taughtTopicIds: ['energy', 'rates', 'bonding'] }));

    expect(completeChallenge(store).questionIds).toEqual(questionIds);
  });

  it('come only from the learner’s course and taught topics', async () => {
    const { store, clock } = await launchAt('2027-01-11T09:00');
    const courseLevel = { tier: 'foundation', course: 'combined' };
    const taughtTopicIds = ['energy', 'rates', 'organic'];
    store.dispatch(changeSettings({ courseLevel, taughtTopicIds }));

    completeStreak(store, clock, '2027-01-11', 20);

    const summaries = selectHistory(store.getState())
      .flatMap(attempt => attempt.questionIds)
      .map(content.getQuestionSummary);
    expect(summaries).toHaveLength(100);
    expect(summaries.filter(summary => !isInCourse(summary, courseLevel))).toEqual([]);
    expect(new Set(summaries.map(summary => summary.topicId))).toEqual(new Set(taughtTopicIds));
  });

  it('are drawn again when an update removes all of them', async () => {
    const { store, relaunchAt } = await launchAt('2027-01-11T09:00');
    store.dispatch(openChallenge());
    const removed = store
      .getState()
      .activeAttempts.challenge.questionIds.map(content.getQuestionSummary);
    const remaining = content.listQuestionSummaries().filter(summary => !removed.includes(summary));

    const relaunched = await relaunchAt('2027-01-11T10:00', {
      ...content,
      listQuestionSummaries: () => remaining,
      getQuestionSummary: id =>
        remaining.find(summary => summary === content.getQuestionSummary(id)),
    });

    expect(completeChallenge(relaunched)).toMatchObject({ status: 'completed', score: 5 });
  });
});

it('pays only the bonus for five wrong answers, and still counts the streak', async () => {
  const { store } = await launchAt('2027-01-11T09:00');
  store.dispatch(openChallenge());

  store.dispatch(playAttempt('challenge', [false, false, false, false, false]));

  expect(store.getState().progress).toMatchObject({ totalXp: 20, currentStreak: 1 });
});

it('changes nothing but the history when a challenge’s entry is deleted', async () => {
  const { store } = await launchAt('2027-01-11T09:00');
  const attempt = completeChallenge(store);
  const { history, ...otherSlices } = store.getState();

  store.dispatch(deleteAttempt(attempt.id));

  expect(selectHistory(store.getState())).toEqual([]);
  expect(store.getState()).toMatchObject(otherSlices);
});
