import type { QuestionSummary } from '../../types/questions';
import type { SeededRandom } from '../random/seededRandom';

const MAX_TEMPLATE_SEED = 999_999;

/** Splits `<templateId>:<seed>`. A bank question's id is its own `sourceId` and has no seed. */
export function parseQuestionId(questionId: string): { sourceId: string; seed?: number } {
  const [sourceId = questionId, seed] = questionId.split(':');
  return seed === undefined ? { sourceId } : { sourceId, seed: Number(seed) };
}

/** The id to store in an attempt: a bank question's own id, or a template's with a new seed. */
export function createQuestionId(
  { id, isTemplate }: QuestionSummary,
  random: SeededRandom,
): string {
  return isTemplate ? `${id}:${random.pickInteger(0, MAX_TEMPLATE_SEED)}` : id;
}

export function createIdsByDifficulty(
  summaries: QuestionSummary[],
  random: SeededRandom,
): string[] {
  return [...summaries]
    .sort((left, right) => left.difficulty - right.difficulty)
    .map(summary => createQuestionId(summary, random));
}
