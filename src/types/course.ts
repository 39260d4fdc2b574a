import * as v from 'valibot';

export const textSchema = v.pipe(v.string(), v.nonEmpty());

export const topicIdSchema = v.picklist([
  'atomic-structure',
  'bonding',
  'quantitative',
  'chemical-changes',
  'energy',
  'rates',
  'organic',
  'analysis',
  'atmosphere',
  'resources',
]);

export const practicalIdSchema = v.picklist([
  'rp1',
  'rp2',
  'rp3',
  'rp4',
  'rp5',
  'rp6',
  'rp7',
  'rp8',
]);

/** The position of a piece of content in the course, and the learners who are examined on it. */
export const courseTagEntries = {
  specRef: v.pipe(v.string(), v.regex(/^4(\.\d+){2,3}$/)),
  tier: v.picklist(['both', 'higher']),
  course: v.picklist(['both', 'separate']),
};

const sectionSchema = v.strictObject({ ...courseTagEntries, title: textSchema });

const subtopicSchema = v.strictObject({
  id: textSchema,
  title: textSchema,
  sections: v.array(sectionSchema),
});

export const topicSchema = v.strictObject({
  id: topicIdSchema,
  order: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10)),
  title: textSchema,
  summary: textSchema,
  /** Practicals of other topics, shown when the topic has none of its own. */
  relatedPracticalIds: v.array(practicalIdSchema),
  subtopics: v.array(subtopicSchema),
});

/** The papers that a learner sits. Higher separate Chemistry includes all content. */
export const courseLevelSchema = v.object({
  tier: v.picklist(['foundation', 'higher']),
  course: v.picklist(['combined', 'separate']),
});

export type TopicId = v.InferOutput<typeof topicIdSchema>;
export type PracticalId = v.InferOutput<typeof practicalIdSchema>;
export type Topic = v.InferOutput<typeof topicSchema>;
export type Subtopic = v.InferOutput<typeof subtopicSchema>;
export type Section = v.InferOutput<typeof sectionSchema>;
export type CourseTags = Pick<Section, 'tier' | 'course'>;
export type CourseLevel = v.InferOutput<typeof courseLevelSchema>;
