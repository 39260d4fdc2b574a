import type { ReactElement } from 'react';
import { COURSE_NAMES, TIER_NAMES } from '../helpers/course/describeCourseLevel';
import { courseLevelSchema, type CourseLevel } from '../types/course';
import { ChoiceChips } from './ChoiceChips';
import { Section } from './Section';

const COURSE_CHOICES = courseLevelSchema.entries.course.options.map(value => ({
  value,
  label: COURSE_NAMES[value],
}));

const TIER_CHOICES = courseLevelSchema.entries.tier.options.map(value => ({
  value,
  label: TIER_NAMES[value],
}));

type Props = { level: CourseLevel; onChange(level: CourseLevel): void };

export function CourseLevelPicker({ level, onChange }: Props): ReactElement {
  return (
    <>
      <Section title="Course" isMinor>
        <ChoiceChips
          label="Course"
          layout="fill"
          choices={COURSE_CHOICES}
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
