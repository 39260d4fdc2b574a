import type { ActiveAttempt, MarkedAnswer } from '../../types/attempts';
import type { Progress } from '../../types/learnerData';

const QUIZ_XP_PER_ANSWER = 10;
const RETRY_XP_PER_ANSWER = 5;
const CHALLENGE_XP_PER_ANSWER = 15;
const CHALLENGE_BONUS_XP = 20;
const XP_PER_LEVEL = 250;

type LevelProgress = { level: number; xpToNextLevel: number; fraction: number };

export function getLevelProgress(totalXp: number): LevelProgress {
  const xpInLevel = totalXp % XP_PER_LEVEL;
  return {
    level: Math.floor(totalXp / XP_PER_LEVEL) + 1,
    xpToNextLevel: XP_PER_LEVEL - xpInLevel,
    fraction: xpInLevel / XP_PER_LEVEL,
  };
}

export function calculateChallengeXp(correctCount: number): number {
  return correctCount * CHALLENGE_XP_PER_ANSWER + CHALLENGE_BONUS_XP;
}

export function listCorrectQuestionIds(answers: MarkedAnswer[]): string[] {
  return answers.filter(answer => answer.correct).map(answer => answer.questionId);
}

/** The XP that completing `attempt` awards, excluding what `progress` records as already awarded. */
export function calculateAttemptXp({ source, answers }: ActiveAttempt, progress: Progress): number {
  const correctIds = listCorrectQuestionIds(answers);
  if (source.kind === 'challenge') {
    return progress.completedChallengeDates.includes(source.date)
      ? 0
      : calculateChallengeXp(correctIds.length);
  }
  if (source.kind === 'retry') {
    const rewardedIds = progress.rewardedRetries[source.originalAttemptId] ?? [];
    return correctIds.filter(id => !rewardedIds.includes(id)).length * RETRY_XP_PER_ANSWER;
  }
  return correctIds.length * QUIZ_XP_PER_ANSWER;
}
