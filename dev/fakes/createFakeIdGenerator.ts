import type { IdGenerator } from '../../src/types/services';

/** Ids seed the draw of a quiz, so the same `prefix` replays the same quizzes. */
export function createFakeIdGenerator(prefix: string): IdGenerator {
  let idCount = 0;
  return { createId: () => `${prefix}-${(idCount += 1)}` };
}
