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
    /** Keeps the answers, the position and the draft of the questions that are in `questionIds`. */
    replaceQuestions(
      state,
      { payload: { slot, questionIds } }: SlotAction<{ questionIds: string[] }>,
    ) {
      const attempt = state[slot];
      if (!attempt) {
        return;
      }
      const currentId = attempt.questionIds[attempt.questionIndex];
      attempt.questionIds = questionIds;
      attempt.answers = attempt.answers.filter(answer => questionIds.includes(answer.questionId));
      attempt.questionIndex = questionIds.findIndex(id => id === currentId);
      if (attempt.questionIndex === -1) {
        attempt.questionIndex = Math.min(attempt.answers.length, questionIds.length - 1);
        state[`${slot}Draft`] = null;
      }
    },
    /** Empties `slot` without recording its attempt. */
    discardAttempt(state, { payload: slot }: PayloadAction<AttemptSlot>) {
      state[slot] = null;
      state[`${slot}Draft`] = null;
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

export const { changeDraft, submitAnswer, advanceQuestion, replaceQuestions, discardAttempt } =
  activeAttemptsSlice.actions;
