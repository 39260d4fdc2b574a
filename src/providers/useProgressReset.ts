import { resetLearnerData } from '../store/events';
import { useReminder } from './ReminderProvider';
import { useAppDispatch } from './StoreProvider';
import { useAppNavigation } from './useAppNavigation';

/** Returns the function that clears every slice and opens Home as on a first install. */
export function useProgressReset(): () => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { dismissProblem } = useReminder();
  return () => {
    dispatch(resetLearnerData());
    dismissProblem();
    // A new route also discards what the tabs hold in memory, such as a search.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
