import { createSlice } from '@reduxjs/toolkit';
import { getLocalDate } from '../helpers/dates/localDates';
import { isExpired } from '../helpers/quiz/attemptState';
import { scheduleCard } from '../helpers/review/scheduleCard';
import type { LearnerData } from '../types/learnerData';
import { isAttemptFinished } from './events';

const initialState: LearnerData['review'] = { cards: {}, lastReviewDate: null };

export const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(isAttemptFinished, (review, { payload: { attempt, results } }) => {
      if (attempt.source.kind === 'retry') {
        return;
      }
      // An expired attempt ends at the next launch, which can be days after its answers were given.
      const hasExpired =
        attempt.status === 'abandoned' && isExpired(attempt, new Date(attempt.finishedAt));
      const answeredAt = hasExpired ? attempt.startedAt : attempt.finishedAt;
      for (const { summary, isCorrect } of results) {
        review.cards[summary.id] = scheduleCard(review.cards[summary.id], isCorrect, answeredAt);
      }
      if (attempt.source.kind === 'review' && attempt.status === 'completed') {
        review.lastReviewDate = getLocalDate(attempt.startedAt);
      }
    }),
});
