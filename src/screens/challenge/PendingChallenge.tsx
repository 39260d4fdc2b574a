import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChallengeCard } from '../../components/ChallengeCard';
import { Text } from '../../components/Text';
import { useTodaysChallenge } from '../../providers/useTodaysChallenge';
import { useTheme } from '../../theme/theme';
import { StreakSummary } from './StreakSummary';
import { WeekCalendar } from './WeekCalendar';

/** Today's challenge while it is not started or in progress. */
export function PendingChallenge(): ReactElement {
  const { isPresenting } = useTheme();
  const { status, answerCount, goToChallenge } = useTodaysChallenge();
  return (
    <>
      <ChallengeCard status={status} answerCount={answerCount} onPress={goToChallenge} />
      <Text preset="secondary" colour="textMuted">
        {status === 'inProgress'
          ? 'Your answers so far are kept. Finish before midnight for it to count.'
          : 'A new mix of topics every day. You get one go, and you can pause until midnight.'}
      </Text>
      <Card>
        {!isPresenting && <StreakSummary />}
        <WeekCalendar />
      </Card>
    </>
  );
}
