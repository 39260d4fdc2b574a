import { settleActiveAttempts } from './finishThunks';
import type { AppThunk } from './storeTypes';

/** Reads the unreadable slices again and retries any failed write. */
export function retryFailedStorage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { retryStorage }) => {
    await retryStorage();
    dispatch(settleActiveAttempts());
  };
}
