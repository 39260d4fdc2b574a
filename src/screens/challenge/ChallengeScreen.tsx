import type { ReactElement } from 'react';
import { ChallengeCard } from '../../components/ChallengeCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTodaysChallenge } from '../../providers/useTodaysChallenge';

export function ChallengeScreen(): ReactElement {
  const { status, answerCount, goToChallenge } = useTodaysChallenge();
  return (
    <Screen isTab>
      <Text role="heading" preset="title">
        Challenge
      </Text>
      <ChallengeCard status={status} answerCount={answerCount} onPress={goToChallenge} />
    </Screen>
  );
}
