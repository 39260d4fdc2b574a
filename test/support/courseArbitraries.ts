import fc from 'fast-check';
import { listCourseSubtopics } from '../../src/helpers/course/courseSections';
import { QUIZ_LENGTHS } from '../../src/helpers/quiz/drawQuiz';
import { content } from './content';

export const COMBINED_FOUNDATION = { course: 'combined', tier: 'foundation' };
export const SEPARATE_HIGHER = { course: 'separate', tier: 'higher' };

export const topicArbitrary = fc.constantFrom(...content.topics);
export const lengthArbitrary = fc.constantFrom(...QUIZ_LENGTHS);

const levelArbitrary = fc
  .tuple(fc.constantFrom('combined', 'separate'), fc.constantFrom('foundation', 'higher'))
  .map(([course, tier]) => ({ course, tier }));

export const classQuizSetupArbitrary = fc
  .tuple(topicArbitrary, levelArbitrary, lengthArbitrary)
  .chain(([topic, level, length]) =>
    fc
      .subarray(
        listCourseSubtopics(topic, level).map(subtopic => subtopic.id),
        { minLength: 1 },
      )
      .map(subtopicIds => ({ topicId: topic.id, subtopicIds, level, length })),
  );
