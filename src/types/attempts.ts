import * as v from 'valibot';
import { givenAnswerSchema } from './answers';
import { topicIdSchema } from './course';
import { localDateSchema, timestampSchema } from './dates';
import { unitSchema } from './units';

const attemptSourceSchema = v.variant('kind', [
  v.object({ kind: v.literal('topic'), topicId: topicIdSchema }),
  /** Part of a topic: chosen subtopics, one section or a required practical. */
  v.object({ kind: v.literal('selection'), topicId: topicIdSchema, title: v.string() }),
  v.object({ kind: v.literal('classCode'), topicId: topicIdSchema, code: v.string() }),
  v.object({ kind: v.literal('challenge'), date: localDateSchema }),
  v.object({ kind: v.literal('review') }),
  /** `originalAttemptId` is the first attempt of the chain, also for a retry of a retry. */
  v.object({ kind: v.literal('retry'), originalAttemptId: v.string() }),
]);

export const markedAnswerSchema = v.object({
  questionId: v.string(),
  given: givenAnswerSchema,
  correct: v.boolean(),
});

const attemptEntries = {
  id: v.string(),
  source: attemptSourceSchema,
  startedAt: timestampSchema,
  questionIds: v.array(v.string()),
  answers: v.array(markedAnswerSchema),
};

export const activeAttemptSchema = v.object({
  ...attemptEntries,
  /** The question on screen. Its feedback is showing when `answers` already has its answer. */
  questionIndex: v.number(),
});

export const finishedAttemptSchema = v.object({
  ...attemptEntries,
  status: v.picklist(['completed', 'abandoned']),
  finishedAt: timestampSchema,
  score: v.number(),
  xpEarned: v.number(),
  isNewBest: v.boolean(),
});

/** An answer that is not yet checked: an option's text, items in order, or typed text with a unit. */
export const answerDraftSchema = v.union([
  v.string(),
  v.array(v.string()),
  v.object({ text: v.string(), unit: v.optional(unitSchema) }),
]);

/** One quiz and one challenge can be in progress at the same time. */
export type AttemptSlot = 'quiz' | 'challenge';
export type AttemptSource = v.InferOutput<typeof attemptSourceSchema>;
export type MarkedAnswer = v.InferOutput<typeof markedAnswerSchema>;
export type ActiveAttempt = v.InferOutput<typeof activeAttemptSchema>;
export type FinishedAttempt = v.InferOutput<typeof finishedAttemptSchema>;
export type AnswerDraft = v.InferOutput<typeof answerDraftSchema>;
export type NumericDraft = Exclude<AnswerDraft, string | string[]>;
export type ChallengeStatus = 'notStarted' | 'inProgress' | 'done';
