import { createSlice } from '@reduxjs/toolkit';
import { findStreakRun } from '../helpers/challenge/streak';
import { listCorrectQuestionIds } from '../helpers/progress/xp';
import type { LocalDate } from '../types/dates';
import type { Progress } from '../types/learnerData';
import { completeAttempt, creditChallenge } from './events';

const initialState: Progress = {
  totalXp: 0,
  currentStreak: 0,
  longestStreak: 0,
  lastChallengeDate: null,
  completedChallengeDates: [],
  rewardedRetries: {},
};

function recordChallengeDate(progress: Progress, date: LocalDate): void {
  progress.completedChallengeDates.push(date);
  const run = findStreakRun(progress.completedChallengeDates, date);
  progress.currentStreak = run.dayCount;
  progress.lastChallengeDate = run.lastDate;
  progress.longestStreak = Math.max(progress.longestStreak, run.dayCount);
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(creditChallenge, (progress, { payload: { date, xpEarned } }) => {
        progress.totalXp += xpEarned;
        recordChallengeDate(progress, date);
      })
      .addCase(completeAttempt, (progress, { payload: { attempt } }) => {
        const { source } = attempt;
        progress.totalXp += attempt.xpEarned;
        if (
          source.kind === 'challenge' &&
          !progress.completedChallengeDates.includes(source.date)
        ) {
          recordChallengeDate(progress, source.date);
        }
        if (source.kind === 'retry' && attempt.xpEarned > 0) {
          const rewardedIds = progress.rewardedRetries[source.originalAttemptId] ?? [];
          progress.rewardedRetries[source.originalAttemptId] = [
            ...new Set([...rewardedIds, ...listCorrectQuestionIds(attempt.answers)]),
          ];
        }
      }),
});
