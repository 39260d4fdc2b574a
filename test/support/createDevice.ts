import { addStorageFaults } from '../../dev/fakes/addStorageFaults';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeIdGenerator } from '../../dev/fakes/createFakeIdGenerator';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createLearnerStore } from '../../src/store/createLearnerStore';
import { settleActiveAttempts } from '../../src/store/finishThunks';
import { content } from './content';

export const DEFAULT_TIME = '2027-01-11T09:41';

/** Waits for every staged row to be committed or to fail. */
export function waitForStorage(store) {
  return store.dispatch((_dispatch, _getState, { retryStorage }) => retryStorage());
}

/**
 * The state that outlives a launch: storage, a clock and ids. Assign to `faults` to break storage.
 * `launchStore` starts the app's store without its screens.
 */
export function createDevice({ time = DEFAULT_TIME, rows = {}, seed = 'test' } = {}) {
  const memory = createMemoryStorage(rows);
  const faults = {};
  const services = {
    storage: addStorageFaults(memory, faults),
    clock: createFakeClock(time),
    idGenerator: createFakeIdGenerator(seed),
  };
  async function launchStore(launchContent = content) {
    const store = await createLearnerStore({ services, content: launchContent });
    store.dispatch(settleActiveAttempts());
    return store;
  }
  return { memory, faults, services, clock: services.clock, launchStore };
}
