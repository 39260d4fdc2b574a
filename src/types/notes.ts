import * as v from 'valibot';
import { coachIdSchema } from './coachSetup';
import { courseTagEntries, practicalIdSchema, textSchema, topicIdSchema } from './course';

const slugSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));

const commonEntries = {
  id: slugSchema,
  topicId: topicIdSchema,
  ...courseTagEntries,
  title: textSchema,
  /** Markdown with the fenced blocks and key terms that docs/content.md describes. */
  body: textSchema,
  /** The coach that handles the note's calculation. */
  coachId: v.optional(coachIdSchema),
  /** Symbol equations in the text that are unbalanced on purpose. */
  unbalancedEquations: v.optional(v.array(textSchema)),
};

export const noteSchema = v.variant('kind', [
  v.strictObject({ ...commonEntries, kind: v.literal('note') }),
  v.strictObject({
    ...commonEntries,
    kind: v.literal('practical'),
    practicalId: practicalIdSchema,
  }),
  v.strictObject({ ...commonEntries, kind: v.literal('equation'), equation: textSchema }),
  v.strictObject({
    ...commonEntries,
    kind: v.literal('symbolUnit'),
    symbol: v.pipe(textSchema, v.maxLength(8)),
  }),
]);

/** A definition, listed both in its topic and in the glossary. */
export const glossaryTermSchema = v.strictObject({
  id: slugSchema,
  topicId: topicIdSchema,
  ...courseTagEntries,
  term: textSchema,
  definition: textSchema,
});

export const examSkillSchema = v.strictObject({
  id: slugSchema,
  section: v.picklist(['examiners', 'sixMark', 'tips']),
  title: textSchema,
  summary: textSchema,
  body: textSchema,
});

export type Note = v.InferOutput<typeof noteSchema>;
export type NoteOfKind<Kind extends Note['kind']> = Extract<Note, { kind: Kind }>;
export type GlossaryTerm = v.InferOutput<typeof glossaryTermSchema>;
export type ExamSkill = v.InferOutput<typeof examSkillSchema>;
