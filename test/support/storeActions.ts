import { playAttempt } from '../../dev/samples/playAttempt';
import { selectHistory, selectOlderPageIndex } from '../../src/store/selectors';
import { startQuiz } from '../../src/store/startThunks';
import { loadOlderHistory } from '../../src/store/storageThunks';
import { waitForStorage } from './createDevice';

export function startTopicQuiz(store, length, topicId = 'energy') {
  store.dispatch(startQuiz({ kind: 'topic', topicId }, { topicId }, length));
}

/** Plays a whole-topic quiz with one question for each of `results`, and returns the attempt. */
export function playTopicQuiz(store, results, topicId = 'energy') {
  startTopicQuiz(store, results.length, topicId);
  return store.dispatch(playAttempt('quiz', results));
}

/** The stored slices, without redux-persist's markers. */
export function getLearnerData(store) {
  const { storageStatus, ...slices } = store.getState();
  return Object.fromEntries(
    Object.entries(slices).map(([name, { _persist, ...slice }]) => [name, slice]),
  );
}

/** Launches on `device` and reads every page of its history. */
export async function listStoredAttempts(device) {
  const store = await device.launchStore();
  for (let index = selectOlderPageIndex(store.getState()); index >= 0; index -= 1) {
    await store.dispatch(loadOlderHistory());
  }
  await waitForStorage(store);
  return selectHistory(store.getState());
}
