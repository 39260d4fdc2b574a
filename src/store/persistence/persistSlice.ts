import type { Reducer } from '@reduxjs/toolkit';
import { FLUSH, persistReducer, type PersistedState } from 'redux-persist';
import type { SliceName } from '../../types/learnerData';
import { resetLearnerData } from '../events';
import type { SliceStorage } from './createSliceStorage';
import { STORED_FORMAT_VERSION, type SliceState } from './sliceRows';

export type PersistenceOptions = {
  sliceStorage: SliceStorage;
  loadSlice(name: SliceName): Promise<SliceState | undefined>;
};

/**
 * Stores a slice through `sliceStorage` and empties it on reset. The reset is inside the persisted
 * reducer, because resetting outside it would drop the `_persist` marker and stop all saving.
 */
export function persistSlice<State>(
  { name, reducer }: { name: SliceName; reducer: Reducer<State> },
  { sliceStorage, loadSlice }: PersistenceOptions,
): Reducer<State> {
  const persistedReducer = persistReducer<State>(
    {
      key: name,
      version: STORED_FORMAT_VERSION,
      // The default gives up on a slow read and then overwrites the stored slice.
      timeout: 0,
      serialize: false,
      stateReconciler: storedState => storedState,
      getStoredState: () => loadSlice(name) as Promise<PersistedState>,
      storage: {
        getItem: () => loadSlice(name),
        setItem: async (_key, { _persist, ...state }: SliceState) =>
          sliceStorage.stageSlice(name, state),
        removeItem: () =>
          Promise.reject(new Error(`Slice ${name} is cleared by resetLearnerData, not by purge`)),
      },
    },
    (state, action) => reducer(resetLearnerData.match(action) ? undefined : state, action),
  );
  return (state, action) => {
    const nextState = persistedReducer(state as Parameters<typeof persistedReducer>[0], action);
    // redux-persist copies the slice on every flush, which would invalidate memoised selectors.
    return action.type === FLUSH && state ? state : nextState;
  };
}
