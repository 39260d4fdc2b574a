import type { PracticalId } from './course';

export type QuizLength = 5 | 10 | 20;

/** The part of a topic that a quiz draws from. */
export type QuizScope =
  | { kind: 'topic' }
  | { kind: 'subtopics'; subtopicIds: string[] }
  | { kind: 'section'; specRef: string }
  | { kind: 'practical'; practicalId: PracticalId };
