import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LearnerData, WrittenAnswer } from '../types/learnerData';

export const EMPTY_WRITTEN_ANSWER: WrittenAnswer = { text: '', isRevealed: false, mark: null };

const initialState: LearnerData['writtenAnswers'] = {};

export const writtenAnswersSlice = createSlice({
  name: 'writtenAnswers',
  initialState,
  reducers: {
    changeWrittenAnswer(
      answers,
      {
        payload: { questionId, ...changes },
      }: PayloadAction<Partial<WrittenAnswer> & { questionId: string }>,
    ) {
      answers[questionId] = { ...EMPTY_WRITTEN_ANSWER, ...answers[questionId], ...changes };
    },
  },
});

export const { changeWrittenAnswer } = writtenAnswersSlice.actions;
