import { createSlice } from '@reduxjs/toolkit';
import type { ActiveAttempt, FinishedAttempt } from '../types/attempts';
import type { LearnerData } from '../types/learnerData';
import { isAttemptFinished, startAttempt } from './events';

const initialState: LearnerData['challenges'] = { byDate: {} };

function recordChallenge(
  challenges: LearnerData['challenges'],
  { source, questionIds, answers }: ActiveAttempt | FinishedAttempt,
): void {
  if (source.kind === 'challenge') {
    challenges.byDate[source.date] = { questionIds, answers };
  }
}

/** Keeps each date's questions and answers apart from the history, whose entries can be deleted. */
export const challengesSlice = createSlice({
  name: 'challenges',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startAttempt, (challenges, { payload }) => recordChallenge(challenges, payload))
      .addMatcher(isAttemptFinished, (challenges, { payload }) =>
        recordChallenge(challenges, payload.attempt),
      ),
});
