import * as v from 'valibot';
import { coachSetupSchema } from './coachSetup';
import { courseTagEntries, practicalIdSchema, textSchema, topicIdSchema } from './course';
import { figureSchema } from './figures';
import { unitSchema } from './units';

const promptEntries = {
  id: textSchema,
  topicId: topicIdSchema,
  ...courseTagEntries,
  noteId: textSchema,
  practicalId: v.optional(practicalIdSchema),
  /** Plain text in which `**` pairs mark emphasis and a line feed starts a paragraph. */
  stem: textSchema,
  figure: v.optional(figureSchema),
  /** Symbol equations in the text that are unbalanced on purpose. */
  unbalancedEquations: v.optional(v.array(textSchema)),
};

const markedEntries = {
  ...promptEntries,
  difficulty: v.picklist([1, 2, 3]),
  /** 1 is recall, 2 is application and 3 is analysis. */
  assessmentObjective: v.picklist([1, 2, 3]),
  /** Lines that start with `1. `, `2. ` and so on are shown as steps. */
  explanation: textSchema,
  coachSetup: v.optional(coachSetupSchema),
};

const multipleChoiceQuestionSchema = v.strictObject({
  ...markedEntries,
  type: v.literal('mcq'),
  options: v.pipe(v.array(textSchema), v.length(4)),
  correct: textSchema,
  distractorFeedback: v.record(v.string(), textSchema),
});

const numericQuestionSchema = v.strictObject({
  ...markedEntries,
  type: v.literal('numeric'),
  /** The unrounded answer, in `unit`. */
  correct: v.number(),
  unit: v.optional(unitSchema),
  /** Defaults to 1. */
  tolerancePct: v.optional(v.number()),
  significantFigures: v.optional(v.number()),
  decimalPlaces: v.optional(v.number()),
  /** Each `value` is in `unit`. */
  anticipatedErrors: v.pipe(
    v.array(v.strictObject({ value: v.number(), feedback: textSchema })),
    v.nonEmpty(),
  ),
});

const orderingQuestionSchema = v.strictObject({
  ...markedEntries,
  type: v.literal('ordering'),
  /** The items in the right order, from `firstLabel` to `lastLabel`. */
  correct: v.pipe(v.array(textSchema), v.minLength(3), v.maxLength(6)),
  firstLabel: textSchema,
  lastLabel: textSchema,
});

export const questionSchema = v.variant('type', [
  multipleChoiceQuestionSchema,
  numericQuestionSchema,
  orderingQuestionSchema,
]);

/** A 6-mark question that the learner marks by level. */
export const writtenQuestionSchema = v.strictObject({
  ...promptEntries,
  title: textSchema,
  style: v.picklist(['plan', 'explain', 'compare', 'evaluate']),
  indicativePoints: v.pipe(v.array(textSchema), v.minLength(5)),
  /** The yes-or-no question that an answer must pass to reach the top level. */
  topLevelTest: textSchema,
  modelAnswer: textSchema,
});

export type Question = v.InferOutput<typeof questionSchema>;
export type MultipleChoiceQuestion = v.InferOutput<typeof multipleChoiceQuestionSchema>;
export type NumericQuestion = v.InferOutput<typeof numericQuestionSchema>;
export type OrderingQuestion = v.InferOutput<typeof orderingQuestionSchema>;
export type WrittenQuestion = v.InferOutput<typeof writtenQuestionSchema>;

/** The fields that selection needs, available without evaluating a question file. */
export type QuestionSummary = Pick<
  Question,
  'id' | 'topicId' | 'specRef' | 'tier' | 'course' | 'noteId' | 'practicalId' | 'difficulty'
> & { isTemplate?: boolean };

/** Turns a seed into a numeric question. Its id must change whenever its output does. */
export type QuestionTemplate = QuestionSummary & {
  createQuestion(seed: number): NumericQuestion;
};
