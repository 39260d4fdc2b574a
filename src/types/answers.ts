import * as v from 'valibot';
import { unitSchema } from './units';

const numericAnswerSchema = v.object({ value: v.number(), unit: v.optional(unitSchema) });

const optionSchema = v.string();
const orderSchema = v.array(v.string());

// Picking the schema by type validates a long history faster than a union, which tries each in turn.
/** An option's text, the items in the learner's order, or a value with its unit. */
export const givenAnswerSchema = v.lazy(input => {
  if (typeof input === 'string') {
    return optionSchema;
  }
  return Array.isArray(input) ? orderSchema : numericAnswerSchema;
});

export type NumericAnswer = v.InferOutput<typeof numericAnswerSchema>;
export type GivenAnswer = v.InferOutput<typeof givenAnswerSchema>;
