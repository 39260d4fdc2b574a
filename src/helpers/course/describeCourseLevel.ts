import type { CourseLevel } from '../../types/course';

export const COURSE_NAMES: Record<CourseLevel['course'], string> = {
  combined: 'Combined Science',
  separate: 'Separate Chemistry',
};

export const TIER_NAMES: Record<CourseLevel['tier'], string> = {
  foundation: 'Foundation',
  higher: 'Higher',
};

export function describeCourseLevel({ course, tier }: CourseLevel): string {
  return `${COURSE_NAMES[course]} · ${TIER_NAMES[tier]}`;
}
