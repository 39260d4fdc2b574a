import type { ChecklistItem, SectionStatus, StatusCounts } from '../../types/checklist';
import type { CourseLevel, Topic } from '../../types/course';
import type { LearnerData } from '../../types/learnerData';
import { listCourseSections } from '../course/courseSections';

/** A section is secure after this many consecutive correct answers, which guessing rarely gives. */
export const SECURE_RUN_LENGTH = 3;

/** The number of further correct answers that would make a section with `results` secure. */
export function countAnswersToSecure(results: boolean[]): number {
  const correctRunLength = results.length - 1 - results.lastIndexOf(false);
  return Math.max(SECURE_RUN_LENGTH - correctRunLength, 0);
}

function getSectionStatus(results: boolean[]): SectionStatus {
  if (results.length === 0) {
    return 'notStarted';
  }
  return countAnswersToSecure(results) === 0 ? 'secure' : 'needsWork';
}

/** One item for each section of `topic` at `level`, in course order. */
export function listChecklistItems(
  topic: Topic,
  level: CourseLevel,
  recentResults: LearnerData['mastery']['recentResults'],
): ChecklistItem[] {
  return listCourseSections(topic, level).map(section => {
    const results = recentResults[section.specRef] ?? [];
    return { topicId: topic.id, section, status: getSectionStatus(results), results };
  });
}

export function countStatuses(items: ChecklistItem[]): StatusCounts {
  const counts = { secure: 0, needsWork: 0, notStarted: 0 };
  for (const { status } of items) {
    counts[status] += 1;
  }
  return counts;
}
