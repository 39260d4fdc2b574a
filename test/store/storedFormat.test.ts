import { selectHistory } from '../../src/store/selectors';
import { LEARNER_DATA_SCHEMAS } from '../../src/types/learnerData';
import { content } from '../support/content';
import { createDevice, waitForStorage } from '../support/createDevice';
import rows from './fixtures/version1.json';

describe('data stored in format version 1', () => {
  let device;
  let store;

  beforeEach(async () => {
    device = createDevice({ rows, time: '2027-01-11T10:00' });
    store = await device.launchStore();
  });

  it.each(Object.keys(LEARNER_DATA_SCHEMAS))('opens every field of its %s slice', name => {
    const fieldNames = Object.keys(JSON.parse(rows[name]).rowCounts);
    const storedFields = fieldNames.map(field => [field, JSON.parse(rows[`${name}/${field}/0`])]);

    expect(store.getState()[name]).toMatchObject(Object.fromEntries(storedFields));
  });

  it('keeps the learner’s XP, streak and history', () => {
    expect(store.getState().progress).toMatchObject({ totalXp: 250, currentStreak: 2 });
    expect(selectHistory(store.getState())).toHaveLength(7);
  });

  it('is not changed by being opened', async () => {
    await waitForStorage(store);

    expect(device.memory.getRows()).toEqual(rows);
  });

  it('refers only to questions that the content still has', () => {
    const questionIds = selectHistory(store.getState()).flatMap(attempt => attempt.questionIds);

    expect(questionIds.filter(id => !content.getQuestion(id))).toEqual([]);
  });
});
