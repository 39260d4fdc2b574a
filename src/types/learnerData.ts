import * as v from 'valibot';
import {
  activeAttemptSchema,
  answerDraftSchema,
  finishedAttemptSchema,
  markedAnswerSchema,
} from './attempts';
import { coachSetupSchema } from './coachSetup';
import { courseLevelSchema, topicIdSchema } from './course';
import { localDateSchema, timestampSchema } from './dates';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Holds everything that decides whether XP is due, so no fault in another slice can pay it twice. */
const progressSchema = v.object({
  totalXp: countSchema,
  currentStreak: countSchema,
  longestStreak: countSchema,
  lastChallengeDate: v.nullable(localDateSchema),
  completedChallengeDates: v.array(localDateSchema),
  /** The question ids that a retry has paid for, keyed by the original attempt's id. */
  rewardedRetries: v.record(v.string(), v.array(v.string())),
});

const topicMasterySchema = v.object({
  answered: countSchema,
  correct: countSchema,
  bestScorePct: v.nullable(countSchema),
});

const masterySchema = v.object({
  topics: v.record(topicIdSchema, topicMasterySchema),
  /** Whether each of a section's latest answers was correct, oldest first, keyed by specRef. */
  recentResults: v.record(v.string(), v.array(v.boolean())),
});

const activeAttemptsSchema = v.object({
  quiz: v.nullable(activeAttemptSchema),
  quizDraft: v.nullable(answerDraftSchema),
  challenge: v.nullable(activeAttemptSchema),
  challengeDraft: v.nullable(answerDraftSchema),
});

/** Pages of attempts keyed by page index, oldest first, so a change rewrites only one page. */
const historySchema = v.record(v.pipe(v.string(), v.digits()), v.array(finishedAttemptSchema));

const dailyChallengeSchema = v.object({
  questionIds: v.array(v.string()),
  answers: v.array(markedAnswerSchema),
});

/** The FSRS memory state of one bank question or template. */
const reviewCardSchema = v.object({
  stability: v.pipe(v.number(), v.gtValue(0)),
  difficulty: v.pipe(v.number(), v.minValue(1)),
  dueDate: localDateSchema,
  lastAnsweredAt: timestampSchema,
  lastCorrectDate: v.nullable(localDateSchema),
  isLastAnswerCorrect: v.boolean(),
});

const bookmarkSchema = v.object({ id: v.string(), noteId: v.string(), createdAt: timestampSchema });

const coachSessionSchema = v.object({
  ...coachSetupSchema.entries,
  id: v.string(),
  label: v.string(),
  result: v.optional(v.object({ value: v.number(), unit: v.string() })),
  savedAt: timestampSchema,
});

const writtenAnswerSchema = v.object({
  text: v.string(),
  isRevealed: v.boolean(),
  /** The learner's own mark out of 6. */
  mark: v.nullable(v.pipe(countSchema, v.maxValue(6))),
});

const settingsSchema = v.object({
  presentationMode: v.boolean(),
  displayDp: v.picklist([2, 3, 4]),
  reminderOn: v.boolean(),
  /** Local time as HH:mm. */
  reminderTime: v.pipe(v.string(), v.isoTime()),
  courseLevel: courseLevelSchema,
  taughtTopicIds: v.pipe(v.array(topicIdSchema), v.minLength(3)),
  isCoursePromptDismissed: v.boolean(),
  /** The class code most recently created on this device. */
  lastClassCode: v.nullable(v.string()),
});

/** One schema for each stored slice. */
export const LEARNER_DATA_SCHEMAS = {
  progress: progressSchema,
  mastery: masterySchema,
  activeAttempts: activeAttemptsSchema,
  history: historySchema,
  challenges: v.object({ byDate: v.record(localDateSchema, dailyChallengeSchema) }),
  review: v.object({
    cards: v.record(v.string(), reviewCardSchema),
    lastReviewDate: v.nullable(localDateSchema),
  }),
  bookmarks: v.object({ items: v.array(bookmarkSchema) }),
  coachSessions: v.object({ items: v.array(coachSessionSchema) }),
  writtenAnswers: v.record(v.string(), writtenAnswerSchema),
  settings: settingsSchema,
};

export type SliceName = keyof typeof LEARNER_DATA_SCHEMAS;
export type LearnerData = {
  [Name in SliceName]: v.InferOutput<(typeof LEARNER_DATA_SCHEMAS)[Name]>;
};
export type Progress = LearnerData['progress'];
export type Settings = LearnerData['settings'];
export type TopicMastery = v.InferOutput<typeof topicMasterySchema>;
export type ReviewCard = v.InferOutput<typeof reviewCardSchema>;
/** Keyed by bank question id or template id. */
export type ReviewCards = Record<string, ReviewCard>;
export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
export type CoachSession = v.InferOutput<typeof coachSessionSchema>;
export type WrittenAnswer = v.InferOutput<typeof writtenAnswerSchema>;
