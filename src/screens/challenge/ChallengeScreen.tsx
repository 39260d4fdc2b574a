import type { ReactElement } from 'react';
import { PendingQuizCard } from '../../components/PendingQuizCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { usePendingQuiz } from '../../providers/usePendingQuiz';
import { selectChallengeStatus } from '../../store/selectors';
import { CompletedChallenge } from './CompletedChallenge';
import { PendingChallenge } from './PendingChallenge';
import { ReminderLink } from './ReminderLink';

/** A pressed reminder leaves a quiz unfinished and opens this tab, so this tab offers to resume it. */
function UnfinishedQuiz(): ReactElement | null {
  const pendingQuiz = usePendingQuiz();
  return pendingQuiz.hasUnfinishedQuiz ? <PendingQuizCard {...pendingQuiz} /> : null;
}

function DueReview(): ReactElement | null {
  const pendingQuiz = usePendingQuiz();
  return pendingQuiz.hasUnfinishedQuiz ? null : <PendingQuizCard {...pendingQuiz} />;
}

export function ChallengeScreen(): ReactElement {
  const today = useCurrentDate();
  const isDone = useAppSelector(state => selectChallengeStatus(state, today) === 'done');
  return (
    <Screen isTab>
      <Text role="heading" preset="title">
        Challenge
      </Text>
      <UnfinishedQuiz />
      {isDone ? <CompletedChallenge /> : <PendingChallenge />}
      {isDone && <DueReview />}
      <ReminderLink />
    </Screen>
  );
}
