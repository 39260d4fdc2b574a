import type { MultipleChoiceQuestion, OrderingQuestion } from '../../types/questions';
import { createSeededRandom } from '../random/seededRandom';

/** The order in which a question's options or items first appear. One `seed` always gives one order. */
export function shuffleChoices(
  question: MultipleChoiceQuestion | OrderingQuestion,
  seed: string,
): string[] {
  const random = createSeededRandom(`${seed}/${question.id}`);
  if (question.type === 'mcq') {
    return random.shuffleItems(question.options);
  }
  const items = random.shuffleItems(question.correct);
  const isSolved = items.every((item, index) => item === question.correct[index]);
  return isSolved ? [...items.slice(1), ...items.slice(0, 1)] : items;
}
