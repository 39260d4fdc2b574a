import { selectChallengeAnswerCount, selectChallengeStatus } from '../store/selectors';
import { openChallenge } from '../store/startThunks';
import type { ChallengeStatus } from '../types/attempts';
import { useCurrentDate } from './CurrentDateProvider';
import { useAppDispatch, useAppSelector, useDeferredSelector } from './StoreProvider';
import { useAppNavigation } from './useAppNavigation';

type TodaysChallenge = {
  status: ChallengeStatus;
  answerCount: number;
  /** Opens the player, or the Challenge tab once the challenge is done. */
  goToChallenge(): void;
};

export function useTodaysChallenge(): TodaysChallenge {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  return {
    status: useAppSelector(state => selectChallengeStatus(state, today)),
    answerCount: useDeferredSelector(state => selectChallengeAnswerCount(state, today)),
    goToChallenge() {
      if (dispatch(openChallenge())) {
        navigation.navigate('Player', { slot: 'challenge' });
      } else {
        navigation.navigate('Tabs', { screen: 'Challenge' });
      }
    },
  };
}
