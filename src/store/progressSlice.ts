import { createSlice } from '@reduxjs/toolkit';
import { findStreakRun } from '../helpers/challenge/streak';
import { listCorrectQuestionIds } from '../helpers/progress/xp';
import type { Progress } from '../types/learnerData';
import { completeAttempt } from './events';

const initialState: Progress = {
  totalXp: 0,
  currentStreak: 0,
  longestStreak: 0,
  lastChallengeDate: null,
  completedChallengeDates: [],
  rewardedRetries: {},
};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(completeAttempt, (progress, { payload: { attempt } }) => {
      const { source } = attempt;
      progress.totalXp += attempt.xpEarned;
      if (source.kind === 'challenge' && !progress.completedChallengeDates.includes(source.date)) {
        progress.completedChallengeDates.push(source.date);
        const run = findStreakRun(progress.completedChallengeDates, source.date);
        progress.currentStreak = run.dayCount;
        progress.lastChallengeDate = run.lastDate;
        progress.longestStreak = Math.max(progress.longestStreak, run.dayCount);
      }
      if (source.kind === 'retry' && attempt.xpEarned > 0) {
        const rewardedIds = progress.rewardedRetries[source.originalAttemptId] ?? [];
        progress.rewardedRetries[source.originalAttemptId] = [
          ...new Set([...rewardedIds, ...listCorrectQuestionIds(attempt.answers)]),
        ];
      }
    }),
});
