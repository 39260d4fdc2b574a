import type { AnswerDraft, MarkedAnswer } from '../../types/attempts';
import type { Question } from '../../types/questions';
import type { Result } from '../../types/result';
import { markAnswer } from '../marking/markAnswer';
import { readDraft } from './readDraft';

/** The error is a message for the learner, and costs no mark. */
export function markDraft(question: Question, draft: AnswerDraft): Result<MarkedAnswer, string> {
  const given = readDraft(question, draft);
  if (!given.ok) {
    return given;
  }
  const { isCorrect } = markAnswer(question, given.value);
  return { ok: true, value: { questionId: question.id, given: given.value, correct: isCorrect } };
}
