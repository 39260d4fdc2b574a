import type { ReactElement } from 'react';
import { BelowFold } from '../../components/BelowFold';
import { ChallengeCard } from '../../components/ChallengeCard';
import { Screen } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { useTodaysChallenge } from '../../providers/useTodaysChallenge';
import { useTheme } from '../../theme/theme';
import { CoachTiles } from './CoachTiles';
import { CoursePrompt } from './CoursePrompt';
import { Greeting } from './Greeting';
import { NextSteps } from './NextSteps';
import { QuickLinks } from './QuickLinks';
import { ReminderNotice } from './ReminderNotice';
import { RewardChips } from './RewardChips';
import { TopicShortcuts } from './TopicShortcuts';

// Each part subscribes to the store itself, so an answer in the player above re-renders only that part.

function TodaysChallenge(): ReactElement {
  const { status, answerCount, goToChallenge } = useTodaysChallenge();
  return <ChallengeCard status={status} answerCount={answerCount} onPress={goToChallenge} />;
}

export function HomeScreen(): ReactElement {
  const { isPresenting } = useTheme();
  return (
    <Screen isTab hasTwoPanes>
      <Greeting />
      {!isPresenting && <RewardChips />}
      <ReminderNotice />
      <TwoPanes
        first={
          <>
            <TodaysChallenge />
            <NextSteps />
            <QuickLinks />
            <CoursePrompt />
            <CoachTiles />
          </>
        }
        second={
          <BelowFold>
            <TopicShortcuts />
          </BelowFold>
        }
      />
    </Screen>
  );
}
