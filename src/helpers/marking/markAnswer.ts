import type { GivenAnswer } from '../../types/answers';
import type { Marking } from '../../types/marking';
import type { MultipleChoiceQuestion, OrderingQuestion, Question } from '../../types/questions';
import { markNumericAnswer } from './markNumericAnswer';

function markOption(question: MultipleChoiceQuestion, option: string): Marking {
  if (option === question.correct) {
    return { isCorrect: true };
  }
  const feedback = question.options.includes(option)
    ? question.distractorFeedback[option]
    : undefined;
  return feedback === undefined
    ? { isCorrect: false }
    : { isCorrect: false, mistake: { kind: 'distractor', feedback } };
}

function markOrder({ correct, firstLabel }: OrderingQuestion, items: string[]): Marking {
  const itemCount = correct.length;
  if (items.length !== itemCount || !correct.every(item => items.includes(item))) {
    return { isCorrect: false };
  }
  const correctItemCount = items.filter((item, index) => item === correct[index]).length;
  if (correctItemCount === itemCount) {
    return { isCorrect: true };
  }
  const isReversed = items.every((item, index) => item === correct[itemCount - 1 - index]);
  return {
    isCorrect: false,
    mistake: isReversed
      ? { kind: 'reversedOrder', firstLabel }
      : { kind: 'wrongOrder', correctItemCount, itemCount },
  };
}

/** A stored answer can outlive an edit to its question. One that no longer fits is incorrect. */
export function markAnswer(question: Question, given: GivenAnswer): Marking {
  if (typeof given === 'string') {
    return question.type === 'mcq' ? markOption(question, given) : { isCorrect: false };
  }
  if (Array.isArray(given)) {
    return question.type === 'ordering' ? markOrder(question, given) : { isCorrect: false };
  }
  return question.type === 'numeric' ? markNumericAnswer(question, given) : { isCorrect: false };
}
