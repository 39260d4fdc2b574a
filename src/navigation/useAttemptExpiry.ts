import { useEffect } from 'react';
import { useCurrentDate } from '../providers/CurrentDateProvider';
import { useAppDispatch } from '../providers/StoreProvider';
import { useAppNavigation } from '../providers/useAppNavigation';
import { settleActiveAttempts } from '../store/finishThunks';

/**
 * Ends expired attempts whenever the tabs are on top. The player is then closed, so a challenge
 * that is being played across midnight is left alone.
 */
export function useAttemptExpiry(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();

  useEffect(() => {
    if (navigation.isFocused()) {
      dispatch(settleActiveAttempts());
    }
    return navigation.addListener('focus', () => dispatch(settleActiveAttempts()));
  }, [navigation, dispatch, today]);
}
