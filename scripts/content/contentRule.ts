import type { TopicFiles } from './readContentFiles';

/** Returns one message for each violation in `files`. `allFiles` resolves cross-topic references. */
export type ContentRule = (files: TopicFiles, allFiles: TopicFiles[]) => string[];

/** Lists every string value nested in `value`. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/** Lists every entity of a topic with its id, figures included. */
export function listEntities(files: TopicFiles): { id: string; unbalancedEquations?: string[] }[] {
  const figures = Object.entries(files.figures).map(([id, figure]) => ({ id, ...figure }));
  return [
    files.topic,
    ...files.notes,
    ...files.terms,
    ...files.questions,
    ...files.writtenQuestions,
    ...figures,
  ];
}
