import type { Section, TopicId } from './course';

export type SectionStatus = 'notStarted' | 'needsWork' | 'secure';

export type StatusCounts = Record<SectionStatus, number>;

export type ChecklistItem = {
  topicId: TopicId;
  section: Section;
  status: SectionStatus;
  /** Whether each of the section's latest answers was correct, oldest first. */
  results: boolean[];
};
