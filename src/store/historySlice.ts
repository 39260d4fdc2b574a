import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LearnerData } from '../types/learnerData';
import { isAttemptFinished } from './events';

export const HISTORY_PAGE_SIZE = 100;

const initialState: LearnerData['history'] = {};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    deleteAttempt(history, { payload: attemptId }: PayloadAction<string>) {
      // Searches the plain state, because reading a draft would proxy every attempt.
      for (const [pageIndex, page] of Object.entries(original(history) ?? {})) {
        if (page.some(attempt => attempt.id === attemptId)) {
          history[pageIndex] = page.filter(attempt => attempt.id !== attemptId);
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAttemptFinished, (history, { payload: { attempt } }) => {
      const pageCount = Object.keys(history).length;
      const lastPage = history[pageCount - 1];
      if (lastPage && lastPage.length < HISTORY_PAGE_SIZE) {
        lastPage.push(attempt);
      } else {
        history[pageCount] = [attempt];
      }
    }),
});

export const { deleteAttempt } = historySlice.actions;
