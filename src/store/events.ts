import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { ActiveAttempt, FinishedAttempt } from '../types/attempts';
import type { LocalDate } from '../types/dates';
import type { QuestionSummary } from '../types/questions';

// One action for each learner event. Every slice handles it in the same dispatch, so the event is
// committed to storage whole or not at all.

type AttemptOutcome = {
  attempt: FinishedAttempt;
  /** The answers whose question the content still has. */
  results: { summary: QuestionSummary; isCorrect: boolean }[];
};

export const startAttempt = createAction<ActiveAttempt>('learner/startAttempt');
export const completeAttempt = createAction<AttemptOutcome>('learner/completeAttempt');
export const abandonAttempt = createAction<AttemptOutcome>('learner/abandonAttempt');
/** Pays for a challenge whose completion was stored while the progress slice was unreadable. */
export const creditChallenge = createAction<{ date: LocalDate; xpEarned: number }>(
  'learner/creditChallenge',
);
export const resetLearnerData = createAction('learner/resetLearnerData');

export const isAttemptFinished = isAnyOf(completeAttempt, abandonAttempt);
