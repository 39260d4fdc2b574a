import type { ReactElement } from 'react';
import { COURSE_NAMES, TIER_NAMES } from '../helpers/course/describeCourseLevel';
import { courseLevelSchema, type CourseLevel } from '../types/course';
import { ChoiceChips } from './ChoiceChips';
import { Section } from './Section';
import { useLayout } from './useLayout';

const SHORT_COURSE_NAMES: typeof COURSE_NAMES = { combined: 'Combined', separate: 'Separate' };

const TIER_CHOICES = courseLevelSchema.entries.tier.options.map(value => ({
  value,
  label: TIER_NAMES[value],
}));

type Props = { level: CourseLevel; onChange(level: CourseLevel): void };

export function CourseLevelPicker({ level, onChange }: Props): ReactElement {
  const courseNames = useLayout().isNarrow ? SHORT_COURSE_NAMES : COURSE_NAMES;
  return (
    <>
      <Section title="Course" isMinor>
        <ChoiceChips
          label="Course"
          layout="fill"
          choices={courseLevelSchema.entries.course.options.map(value => ({
            value,
            label: courseNames[value],
          }))}
          value={level.course}
          onChange={course => onChange({ ...level, course })}
        />
      </Section>
      <Section title="Tier" isMinor>
        <ChoiceChips
          label="Tier"
          layout="fill"
          choices={TIER_CHOICES}
          value={level.tier}
          onChange={tier => onChange({ ...level, tier })}
        />
      </Section>
    </>
  );
}
