import type { CourseLevel, CourseTags } from '../../types/course';

export function isInCourse(tags: CourseTags, level: CourseLevel): boolean {
  return (
    (tags.tier === 'both' || level.tier === 'higher') &&
    (tags.course === 'both' || level.course === 'separate')
  );
}
