import type { CourseLevel, Section, Subtopic, Topic } from '../../types/course';
import { isInCourse } from './isInCourse';

/** The subtopics that a learner at `level` is examined on, each with only those sections. */
export function listCourseSubtopics(topic: Topic, level: CourseLevel): Subtopic[] {
  return topic.subtopics
    .map(subtopic => ({
      ...subtopic,
      sections: subtopic.sections.filter(section => isInCourse(section, level)),
    }))
    .filter(subtopic => subtopic.sections.length > 0);
}

export function listCourseSections(topic: Topic, level: CourseLevel): Section[] {
  return listCourseSubtopics(topic, level).flatMap(subtopic => subtopic.sections);
}

export function listSpecRefs(subtopics: Subtopic[]): string[] {
  return subtopics.flatMap(subtopic => subtopic.sections.map(section => section.specRef));
}
