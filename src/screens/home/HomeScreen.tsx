import type { ReactElement } from 'react';
import { ChallengeCard } from '../../components/ChallengeCard';
import { PendingQuizCard } from '../../components/PendingQuizCard';
import { Screen } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { usePendingQuiz } from '../../providers/usePendingQuiz';
import { useTodaysChallenge } from '../../providers/useTodaysChallenge';
import { useTheme } from '../../theme/theme';
import { CoachTiles } from './CoachTiles';
import { Greeting } from './Greeting';
import { QuickLinks } from './QuickLinks';
import { RewardChips } from './RewardChips';
import { TopicShortcuts } from './TopicShortcuts';

// Each part subscribes to the store itself, so an answer in the player above re-renders only that part.

function TodaysChallenge(): ReactElement {
  const { status, answerCount, goToChallenge } = useTodaysChallenge();
  return <ChallengeCard status={status} answerCount={answerCount} onPress={goToChallenge} />;
}

function PendingQuiz(): ReactElement {
  return <PendingQuizCard {...usePendingQuiz()} />;
}

export function HomeScreen(): ReactElement {
  const { isPresenting } = useTheme();
  return (
    <Screen isTab hasTwoPanes>
      <Greeting />
      {!isPresenting && <RewardChips />}
      <TwoPanes
        first={
          <>
            <TodaysChallenge />
            <PendingQuiz />
            <QuickLinks />
            <CoachTiles />
          </>
        }
        second={<TopicShortcuts />}
      />
    </Screen>
  );
}
