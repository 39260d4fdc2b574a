import type { AttemptSource } from '../../types/attempts';
import type { CourseLevel, Topic } from '../../types/course';
import type { QuizScope } from '../../types/quizSetup';
import type { QuestionFilter } from '../quiz/filterQuestions';
import { listCourseSubtopics, listSpecRefs } from './courseSections';
import { getPracticalNumber } from './getPracticalNumber';

type ResolvedScope = { source: AttemptSource; filter: QuestionFilter };

export function getSectionTitle(topic: Topic, specRef: string): string {
  const sections = topic.subtopics.flatMap(subtopic => subtopic.sections);
  return sections.find(section => section.specRef === specRef)?.title ?? topic.title;
}

/** Only a scope that covers the whole topic has source kind `topic`, which sets the best score. */
export function resolveQuizScope(
  scope: QuizScope,
  topic: Topic,
  level: CourseLevel,
): ResolvedScope {
  const topicId = topic.id;
  const wholeTopic: ResolvedScope = { source: { kind: 'topic', topicId }, filter: { topicId } };
  const createSelection = (title: string, filter: QuestionFilter): ResolvedScope => ({
    source: { kind: 'selection', topicId, title },
    filter,
  });
  switch (scope.kind) {
    case 'topic':
      return wholeTopic;
    case 'section':
      return createSelection(getSectionTitle(topic, scope.specRef), { specRefs: [scope.specRef] });
    case 'practical':
      return createSelection(`Required practical ${getPracticalNumber(scope.practicalId)}`, {
        practicalId: scope.practicalId,
      });
    case 'subtopics': {
      const subtopics = listCourseSubtopics(topic, level);
      const chosenSubtopics = subtopics.filter(({ id }) => scope.subtopicIds.includes(id));
      const title = chosenSubtopics.map(subtopic => subtopic.title).join(' · ');
      return chosenSubtopics.length === subtopics.length
        ? wholeTopic
        : createSelection(title, { specRefs: listSpecRefs(chosenSubtopics) });
    }
  }
}
