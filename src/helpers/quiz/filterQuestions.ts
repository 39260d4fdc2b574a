import type { CourseLevel, PracticalId, TopicId } from '../../types/course';
import type { QuestionSummary } from '../../types/questions';
import { isInCourse } from '../course/isInCourse';

/** A question must match every field that is set. */
export type QuestionFilter = { topicId?: TopicId; specRefs?: string[]; practicalId?: PracticalId };

export function filterQuestions(
  summaries: QuestionSummary[],
  level: CourseLevel,
  { topicId, specRefs, practicalId }: QuestionFilter,
): QuestionSummary[] {
  return summaries.filter(
    summary =>
      (topicId === undefined || summary.topicId === topicId) &&
      (specRefs === undefined || specRefs.includes(summary.specRef)) &&
      (practicalId === undefined || summary.practicalId === practicalId) &&
      isInCourse(summary, level),
  );
}
