import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChallengeDoneCard } from '../../components/ChallengeDoneCard';
import { calculateChallengeXp, listCorrectQuestionIds } from '../../helpers/progress/xp';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { selectStreak } from '../../store/selectors';
import { NextChallengeCard } from './NextChallengeCard';
import { WeekCalendar } from './WeekCalendar';

export function CompletedChallenge(): ReactElement {
  const navigation = useAppNavigation();
  const today = useCurrentDate();
  const streak = useAppSelector(state => selectStreak(state, today));
  const answers = useAppSelector(state => state.challenges.byDate[today]?.answers);
  const score = listCorrectQuestionIds(answers ?? []).length;
  const result = answers && {
    score,
    questionCount: answers.length,
    xpEarned: calculateChallengeXp(score),
  };
  return (
    <>
      <ChallengeDoneCard streak={streak} result={result} isCelebrating={false} />
      <Card>
        <WeekCalendar />
      </Card>
      <NextChallengeCard />
      {result && (
        <Button
          label="Review today’s answers"
          variant="secondary"
          onPress={() => navigation.navigate('AnswerReview', { challengeDate: today })}
        />
      )}
    </>
  );
}
