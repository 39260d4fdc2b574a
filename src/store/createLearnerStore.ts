import { combineReducers, configureStore, isAction, type Middleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import { LEARNER_DATA_SCHEMAS, type SliceName } from '../types/learnerData';
import { activeAttemptsSlice } from './activeAttemptsSlice';
import { bookmarksSlice } from './bookmarksSlice';
import { challengesSlice } from './challengesSlice';
import { coachSessionsSlice } from './coachSessionsSlice';
import { resetLearnerData } from './events';
import { historySlice } from './historySlice';
import { masterySlice } from './masterySlice';
import { createSliceStorage } from './persistence/createSliceStorage';
import { persistSlice, type PersistenceOptions } from './persistence/persistSlice';
import type { SliceState } from './persistence/sliceRows';
import { progressSlice } from './progressSlice';
import { reviewSlice } from './reviewSlice';
import { settingsSlice } from './settingsSlice';
import { reportRead, reportWrite, storageStatusSlice } from './storageStatusSlice';
import type { AppStore, RootReducer, StoreDependencies } from './storeTypes';
import { writtenAnswersSlice } from './writtenAnswersSlice';

const SLICE_NAMES = Object.keys(LEARNER_DATA_SCHEMAS) as SliceName[];

function createRootReducer(options: PersistenceOptions): RootReducer {
  return combineReducers({
    progress: persistSlice(progressSlice, options),
    mastery: persistSlice(masterySlice, options),
    activeAttempts: persistSlice(activeAttemptsSlice, options),
    history: persistSlice(historySlice, options),
    challenges: persistSlice(challengesSlice, options),
    review: persistSlice(reviewSlice, options),
    bookmarks: persistSlice(bookmarksSlice, options),
    coachSessions: persistSlice(coachSessionsSlice, options),
    writtenAnswers: persistSlice(writtenAnswersSlice, options),
    settings: persistSlice(settingsSlice, options),
    storageStatus: storageStatusSlice.reducer,
  });
}

/** Resolves once every slice is loaded or known to be unreadable. */
export async function createLearnerStore({
  services,
  content,
}: StoreDependencies): Promise<AppStore> {
  const sliceStorage = createSliceStorage(services);
  const { readHistoryPage } = sliceStorage;

  async function loadSlice(name: SliceName): Promise<SliceState | undefined> {
    const { outcome, state } = await sliceStorage.readSlice(name);
    store.dispatch(reportRead({ name, outcome }));
    return state;
  }

  async function saveChanges(): Promise<void> {
    const hasFailed = !(await sliceStorage.commitRows());
    if (hasFailed !== store.getState().storageStatus.hasFailedWrite) {
      store.dispatch(reportWrite({ hasFailed }));
    }
  }

  async function retryStorage(): Promise<void> {
    for (const name of store.getState().storageStatus.unreadableSlices) {
      store.dispatch({ type: REHYDRATE, key: name, payload: await loadSlice(name) });
    }
    await saveChanges();
  }

  const saveAfterAction: Middleware = () => next => action => {
    const result = next(action);
    if (resetLearnerData.match(action)) {
      sliceStorage.stageReset(SLICE_NAMES);
    }
    if (isAction(action) && action.type !== PERSIST && action.type !== FLUSH) {
      // Flushing stages every changed slice synchronously, so one commit holds the whole action.
      void persistor.flush();
      void saveChanges();
    }
    return result;
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer({ sliceStorage, loadSlice }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, content, retryStorage, readHistoryPage } },
        // Both checks walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(saveAfterAction),
    devTools: false,
  });
  const persistor = persistStore(store);

  return new Promise(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve(store));
  });
}
