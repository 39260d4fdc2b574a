import type { ReactElement } from 'react';
import type { CourseTags } from '../types/course';
import { Badge } from './Badge';

/** Goes inside a wrapping `Row`. Shows nothing for content that every learner takes. */
export function CourseBadges({ tags }: { tags: CourseTags }): ReactElement {
  return (
    <>
      {tags.tier === 'higher' && <Badge label="Higher" />}
      {tags.course === 'separate' && <Badge label="Separate only" />}
    </>
  );
}
