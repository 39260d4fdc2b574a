import type { LearnerData } from '../types/learnerData';
import { settleActiveAttempts } from './finishThunks';
import { addStoredPages } from './historySlice';
import type { SliceRead } from './persistence/createSliceStorage';
import { selectOlderPageIndex } from './selectors';
import type { AppThunk } from './storeTypes';

/** Reads the unreadable slices again and retries any failed write. */
export function retryFailedStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { retryStorage }) => {
    await retryStorage();
    dispatch(settleActiveAttempts());
  };
}

/** Reads one more page of the history, if there is one. */
export function loadOlderHistory(): AppThunk<Promise<SliceRead['outcome']>> {
  return async (dispatch, getState, { readHistoryPage }) => {
    const { outcome, state } = await readHistoryPage(selectOlderPageIndex(getState()));
    if (state) {
      dispatch(addStoredPages(state as LearnerData['history']));
    }
    return outcome;
  };
}
