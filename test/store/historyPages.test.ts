import fc from 'fast-check';
import { createSampleRows } from '../../dev/samples/createSampleRows';
import { resetLearnerData } from '../../src/store/events';
import { deleteAttempt } from '../../src/store/historySlice';
import { selectHistory } from '../../src/store/selectors';
import { loadOlderHistory, retryFailedStorage } from '../../src/store/storageThunks';
import { content } from '../support/content';
import { createDevice, DEFAULT_TIME, waitForStorage } from '../support/createDevice';
import { listStoredAttempts, playTopicQuiz } from '../support/storeActions';

let rows;
let device;

beforeAll(async () => {
  rows = await createSampleRows('attempts3000', content, new Date(DEFAULT_TIME));
});

beforeEach(() => {
  device = createDevice({ rows });
});

it('reads only the newest page at launch', async () => {
  const getItem = jest.spyOn(device.memory, 'getItem');

  await device.launchStore();

  const pageKeys = getItem.mock.calls.flat().filter(key => key.startsWith('history/'));
  expect(pageKeys).toEqual(['history/29/0']);
});

it('writes nothing when it loads an older page', async () => {
  const store = await device.launchStore();

  await store.dispatch(loadOlderHistory());
  await waitForStorage(store);

  expect(selectHistory(store.getState())).toHaveLength(200);
  expect(device.memory.getRows()).toEqual(rows);
});

it('adds a page once when two loads overlap', async () => {
  const store = await device.launchStore();

  await Promise.all([store.dispatch(loadOlderHistory()), store.dispatch(loadOlderHistory())]);

  expect(selectHistory(store.getState())).toHaveLength(200);
});

it('drops a page that a reset overtakes', async () => {
  const store = await device.launchStore();

  const load = store.dispatch(loadOlderHistory());
  store.dispatch(resetLearnerData());
  await load;
  await waitForStorage(store);

  expect(selectHistory(store.getState())).toEqual([]);
  expect(await listStoredAttempts(device)).toEqual([]);
});

it('leaves an unreadable older page stored, to be read later', async () => {
  const store = await device.launchStore();
  device.faults.shouldFailRead = key => key === 'history/28/0';

  const outcome = await store.dispatch(loadOlderHistory());
  playTopicQuiz(store, [true]);
  await waitForStorage(store);
  device.faults.shouldFailRead = undefined;

  expect(outcome).toBe('unreadable');
  expect(await listStoredAttempts(device)).toHaveLength(3001);
});

it('keeps the first page when a quiz is finished before a retry reads the history', async () => {
  device.faults.shouldFailRead = key => key.startsWith('history');
  const store = await device.launchStore();
  playTopicQuiz(store, [true]);
  device.faults.shouldFailRead = undefined;

  await store.dispatch(retryFailedStorage());
  playTopicQuiz(store, [true]);
  await waitForStorage(store);

  expect(await listStoredAttempts(device)).toHaveLength(3001);
});

describe.each([
  ['the newest page', 'history/29/0'],
  ['an older page', 'history/7/0'],
])('damage to %s', (_page, key) => {
  beforeEach(() => device.memory.setItem(key, '[{"id":7}]'));

  it('loses no other page', async () => {
    expect(await listStoredAttempts(device)).toHaveLength(2900);
  });

  it('leaves a copy of the page', async () => {
    await listStoredAttempts(device);

    expect(Object.entries(device.memory.getRows())).toContainEqual([
      expect.stringMatching(`^backup/\\d+/${key}$`),
      '[{"id":7}]',
    ]);
  });
});

it('stores exactly the attempts that were not deleted, whichever pages were loaded', async () => {
  const initialIds = (await listStoredAttempts(device)).map(attempt => attempt.id);
  const eventArbitrary = fc.tuple(fc.constantFrom('finish', 'delete', 'load', 'restart'), fc.nat());

  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 10, maxLength: 30 }), async events => {
      device = createDevice({ rows });
      let store = await device.launchStore();
      let expectedIds = initialIds;
      for (const [kind, index] of events) {
        if (kind === 'finish') {
          expectedIds = [playTopicQuiz(store, [true]).id, ...expectedIds];
        } else if (kind === 'delete') {
          const attempts = selectHistory(store.getState());
          const deletedId = attempts[index % attempts.length]?.id;
          store.dispatch(deleteAttempt(deletedId));
          expectedIds = expectedIds.filter(id => id !== deletedId);
        } else if (kind === 'load') {
          await store.dispatch(loadOlderHistory());
        } else {
          await waitForStorage(store);
          store = await device.launchStore();
        }
      }
      await waitForStorage(store);

      expect((await listStoredAttempts(device)).map(attempt => attempt.id)).toEqual(expectedIds);
    }),
    { numRuns: 12 },
  );
});
