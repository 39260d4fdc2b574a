import { selectReviewQuestions } from '../store/selectors';
import { startReview } from '../store/startThunks';
import { useContent } from './ContentProvider';
import { useCurrentDate } from './CurrentDateProvider';
import { useAppDispatch, useDeferredSelector } from './StoreProvider';
import { useAppNavigation } from './useAppNavigation';

type PendingQuiz = {
  hasUnfinishedQuiz: boolean;
  reviewCount: number;
  onResume(): void;
  onReview(): void;
};

/** The props of `PendingQuizCard`, which both Home and Practice show. */
export function usePendingQuiz(): PendingQuiz {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const content = useContent();
  const today = useCurrentDate();
  const openPlayer = (): void => navigation.navigate('Player', { slot: 'quiz' });
  return {
    hasUnfinishedQuiz: useDeferredSelector(state => state.activeAttempts.quiz !== null),
    reviewCount: useDeferredSelector(state => selectReviewQuestions(state, content, today).length),
    onResume: openPlayer,
    onReview() {
      dispatch(startReview());
      openPlayer();
    },
  };
}
