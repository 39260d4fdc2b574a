import { answerQuestions } from '../../dev/samples/playAttempt';
import { createSampleRows } from '../../dev/samples/createSampleRows';
import { resetLearnerData } from '../../src/store/events';
import { saveCoachSession, toggleBookmark } from '../../src/store/savedItemThunks';
import { retryFailedStorage } from '../../src/store/storageThunks';
import { content } from '../support/content';
import { createDevice, DEFAULT_TIME, waitForStorage } from '../support/createDevice';
import {
  getLearnerData,
  listStoredAttempts,
  playTopicQuiz,
  startTopicQuiz,
} from '../support/storeActions';

let device;

async function changeStoredData(changeData) {
  const store = await device.launchStore();
  changeData(store);
  await waitForStorage(store);
  return store;
}

async function launchAndGetState() {
  return (await device.launchStore()).getState();
}

beforeEach(async () => {
  device = createDevice();
  await changeStoredData(store => {
    playTopicQuiz(store, Array(50).fill(true));
    store.dispatch(toggleBookmark('first-note'));
  });
});

afterEach(() => jest.useRealTimers());

it('loads 500 XP from a read that takes 6 s', async () => {
  jest.useFakeTimers();
  device.faults.readDelayMs = 6000;

  const launch = device.launchStore();
  await jest.runAllTimersAsync();

  expect((await launch).getState().progress.totalXp).toBe(500);
});

it('loads a slice whose first read fails', async () => {
  device.faults.shouldFailRead = jest.fn().mockReturnValueOnce(true);

  const state = await launchAndGetState();

  expect(state.progress.totalXp).toBe(500);
  expect(state.storageStatus.unreadableSlices).toEqual([]);
});

it('writes nothing at launch when nothing changed', async () => {
  const setMany = jest.spyOn(device.memory, 'setMany');

  await waitForStorage(await device.launchStore());

  expect(setMany).not.toHaveBeenCalled();
});

describe('an unreadable slice', () => {
  beforeEach(() => {
    device.faults.shouldFailRead = key => key.startsWith('progress');
  });

  it('is reported', async () => {
    expect((await launchAndGetState()).storageStatus.unreadableSlices).toEqual(['progress']);
  });

  it('is not overwritten by later changes', async () => {
    await changeStoredData(store => playTopicQuiz(store, [true]));
    device.faults.shouldFailRead = undefined;

    expect((await launchAndGetState()).progress.totalXp).toBe(500);
  });

  it('loads and saves again once a retry succeeds', async () => {
    const store = await device.launchStore();
    device.faults.shouldFailRead = undefined;

    await store.dispatch(retryFailedStorage());
    playTopicQuiz(store, [true]);
    await waitForStorage(store);

    expect(store.getState().storageStatus.unreadableSlices).toEqual([]);
    expect((await launchAndGetState()).progress.totalXp).toBe(510);
  });

  it('is replaced after a reset', async () => {
    await changeStoredData(store => {
      store.dispatch(resetLearnerData());
      playTopicQuiz(store, [true]);
    });
    device.faults.shouldFailRead = undefined;

    expect((await launchAndGetState()).progress.totalXp).toBe(10);
  });
});

describe.each([
  ['bad JSON in its header', 'bookmarks', '{'],
  ['bad JSON in a field', 'bookmarks/items/0', '[{'],
  ['the wrong shape', 'bookmarks/items/0', '[{"noteId":7}]'],
  ['a missing row', 'bookmarks', '{"version":1,"rowCounts":{"items":1,"lost":1}}'],
  ['a newer version', 'bookmarks', '{"version":2,"rowCounts":{"items":1}}'],
])('a slice with %s', (_fault, key, text) => {
  beforeEach(() => device.memory.setItem(key, text));

  it('starts empty with a notice, and alone', async () => {
    const state = await launchAndGetState();

    expect(state.bookmarks.items).toEqual([]);
    expect(state.storageStatus.corruptSlices).toEqual(['bookmarks']);
    expect(state.progress.totalXp).toBe(500);
  });

  it('is kept as a copy', async () => {
    await changeStoredData(store => store.dispatch(toggleBookmark('second-note')));

    expect(Object.entries(device.memory.getRows())).toContainEqual([
      expect.stringMatching(`^backup/\\d+/${key}$`),
      text,
    ]);
  });
});

describe('a failed write', () => {
  let store;

  beforeEach(async () => {
    device.faults.shouldFailWrite = () => true;
    store = await changeStoredData(launchedStore => playTopicQuiz(launchedStore, [true]));
  });

  it('is reported', () => {
    expect(store.getState().storageStatus.hasFailedWrite).toBe(true);
  });

  it('is stored with the next change to another slice', async () => {
    device.faults.shouldFailWrite = undefined;

    store.dispatch(toggleBookmark('second-note'));
    await new Promise(resolve => setTimeout(resolve));

    const state = await launchAndGetState();
    expect(state.progress.totalXp).toBe(510);
    expect(state.bookmarks.items).toHaveLength(2);
  });
});

describe('a reset', () => {
  it('returns every slice to its first-install state', async () => {
    await changeStoredData(store => store.dispatch(resetLearnerData()));

    expect(getLearnerData(await device.launchStore())).toEqual(
      getLearnerData(await createDevice().launchStore()),
    );
  });

  it('leaves no trace of the learner in storage, copies included', async () => {
    await device.memory.setItem('bookmarks', '{');

    await changeStoredData(store => store.dispatch(resetLearnerData()));

    expect(JSON.stringify(device.memory.getRows())).not.toMatch(/first-note|backup|energy"\}/);
  });
});

it('splits a large value across rows under 1 MB, keeping its characters whole', async () => {
  const label = '🧪水'.repeat(250_000);

  await changeStoredData(store =>
    store.dispatch(saveCoachSession({ coach: 'rates', unknown: 'rate', inputs: [], label })),
  );

  const storedBytes = Object.values(device.memory.getRows()).map(text => Buffer.from(text));
  expect(Math.max(...storedBytes.map(bytes => bytes.length))).toBeLessThan(1_000_000);
  expect(storedBytes.some(bytes => bytes.includes('\uFFFD'))).toBe(false);
  expect((await launchAndGetState()).coachSessions.items[0].label === label).toBe(true);
});

describe('with 3,000 attempts in the history', () => {
  let store;

  beforeEach(async () => {
    device = createDevice({
      rows: await createSampleRows('attempts3000', content, new Date(DEFAULT_TIME)),
    });
    store = await changeStoredData(launchedStore => startTopicQuiz(launchedStore, 20));
  });

  async function listWrittenKeys(changeData) {
    const setMany = jest.spyOn(device.memory, 'setMany');
    changeData();
    await waitForStorage(store);
    return setMany.mock.calls.flatMap(([rows]) => Object.keys(rows));
  }

  it('writes only the attempt in progress for an answer', async () => {
    const keys = await listWrittenKeys(() => store.dispatch(answerQuestions('quiz', [true])));

    expect(keys).toEqual(['activeAttempts/quiz/0']);
  });

  it('writes one page of the history for a finished quiz', async () => {
    const keys = await listWrittenKeys(() => playTopicQuiz(store, [true]));

    expect(keys.filter(key => key.startsWith('history/'))).toEqual(['history/30/0']);
    expect(await listStoredAttempts(device)).toHaveLength(3001);
  });
});
