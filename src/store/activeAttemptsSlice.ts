import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getAttemptSlot } from '../helpers/quiz/attemptState';
import type { AnswerDraft, AttemptSlot, MarkedAnswer } from '../types/attempts';
import type { LearnerData } from '../types/learnerData';
import { isAttemptFinished, startAttempt } from './events';

type SlotAction<Payload> = PayloadAction<Payload & { slot: AttemptSlot }>;

const initialState: LearnerData['activeAttempts'] = {
  quiz: null,
  quizDraft: null,
  challenge: null,
  challengeDraft: null,
};

// Actions name the question that they apply to, so the second action of a double tap does nothing.
export const activeAttemptsSlice = createSlice({
  name: 'activeAttempts',
  initialState,
  reducers: {
    changeDraft(state, { payload: { slot, draft } }: SlotAction<{ draft: AnswerDraft }>) {
      state[`${slot}Draft`] = draft;
    },
    submitAnswer(state, { payload: { slot, answer } }: SlotAction<{ answer: MarkedAnswer }>) {
      const attempt = state[slot];
      if (attempt && attempt.questionIds[attempt.answers.length] === answer.questionId) {
        attempt.answers.push(answer);
      }
    },
    advanceQuestion(state, { payload: { slot, fromIndex } }: SlotAction<{ fromIndex: number }>) {
      const attempt = state[slot];
      if (attempt?.questionIndex === fromIndex && attempt.answers.length > fromIndex) {
        attempt.questionIndex += 1;
        state[`${slot}Draft`] = null;
      }
    },
    /** `questionIds` must keep the answered questions. The draft goes only if its question does. */
    replaceQuestions(
      state,
      { payload: { slot, questionIds } }: SlotAction<{ questionIds: string[] }>,
    ) {
      const attempt = state[slot];
      if (attempt) {
        if (questionIds[attempt.questionIndex] !== attempt.questionIds[attempt.questionIndex]) {
          state[`${slot}Draft`] = null;
        }
        attempt.questionIds = questionIds;
      }
    },
    /** Drops questions that an update removed from the content, with their answers. */
    removeQuestions(
      state,
      { payload: { slot, questionIds } }: SlotAction<{ questionIds: string[] }>,
    ) {
      const attempt = state[slot];
      if (attempt) {
        attempt.questionIds = attempt.questionIds.filter(id => !questionIds.includes(id));
        attempt.answers = attempt.answers.filter(
          answer => !questionIds.includes(answer.questionId),
        );
        attempt.questionIndex = Math.min(attempt.answers.length, attempt.questionIds.length - 1);
        state[`${slot}Draft`] = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startAttempt, (state, { payload: attempt }) => {
        const slot = getAttemptSlot(attempt.source);
        state[slot] = attempt;
        state[`${slot}Draft`] = null;
      })
      .addMatcher(isAttemptFinished, (state, { payload: { attempt } }) => {
        const slot = getAttemptSlot(attempt.source);
        state[slot] = null;
        state[`${slot}Draft`] = null;
      }),
});

export const { changeDraft, submitAnswer, advanceQuestion, replaceQuestions, removeQuestions } =
  activeAttemptsSlice.actions;
