import type { ActiveAttempt } from '../../types/attempts';
import type { Content } from '../../types/content';
import type { CourseLevel } from '../../types/course';
import type { ReviewCards } from '../../types/learnerData';
import { drawQuiz } from '../quiz/drawQuiz';
import { filterQuestions } from '../quiz/filterQuestions';
import { parseQuestionId } from '../quiz/questionIds';
import { isInCourse } from './isInCourse';

type Context = { content: Content; level: CourseLevel; cards: ReviewCards };

/**
 * Returns the question ids of `attempt`, with each unanswered question outside `level` replaced by
 * one from the same topic. The length and the topics of the attempt therefore stay the same.
 * A retry only loses such questions, because it awards XP only for questions that were answered wrongly.
 */
export function replaceOutOfCourseQuestions(
  attempt: ActiveAttempt,
  { content, level, cards }: Context,
): string[] {
  const usedIds = new Set(attempt.questionIds.map(id => parseQuestionId(id).sourceId));
  return attempt.questionIds.flatMap((questionId, index) => {
    const summary = content.getQuestionSummary(questionId);
    if (index < attempt.answers.length || !summary || isInCourse(summary, level)) {
      return [questionId];
    }
    if (attempt.source.kind === 'retry') {
      return [];
    }
    const candidates = filterQuestions(content.listQuestionSummaries(), level, {
      topicId: summary.topicId,
    }).filter(({ id }) => !usedIds.has(id));
    const drawnIds = drawQuiz({ candidates, cards, length: 1, seed: questionId });
    drawnIds.forEach(id => usedIds.add(parseQuestionId(id).sourceId));
    return drawnIds;
  });
}
