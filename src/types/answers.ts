import * as v from 'valibot';
import { unitSchema } from './units';

const numericAnswerSchema = v.object({ value: v.number(), unit: v.optional(unitSchema) });

/** An option's text, the items in the learner's order, or a value with its unit. */
export const givenAnswerSchema = v.union([v.string(), v.array(v.string()), numericAnswerSchema]);

export type NumericAnswer = v.InferOutput<typeof numericAnswerSchema>;
export type GivenAnswer = v.InferOutput<typeof givenAnswerSchema>;
