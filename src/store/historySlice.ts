import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LearnerData } from '../types/learnerData';
import { isAttemptFinished } from './events';

export const HISTORY_PAGE_SIZE = 100;

const initialState: LearnerData['history'] = {};

/** Holds the newest page from launch, and older ones once `loadOlderHistory` has read them. */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    addStoredPages(history, { payload: pages }: PayloadAction<LearnerData['history']>) {
      Object.assign(history, pages);
    },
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
      const lastIndex = Math.max(-1, ...Object.keys(history).map(Number));
      const lastPage = history[lastIndex];
      if (lastPage && lastPage.length < HISTORY_PAGE_SIZE) {
        lastPage.push(attempt);
      } else {
        history[lastIndex + 1] = [attempt];
      }
    }),
});

export const { addStoredPages, deleteAttempt } = historySlice.actions;
