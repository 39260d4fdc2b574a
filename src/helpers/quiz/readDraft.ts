import type { GivenAnswer, NumericAnswer } from '../../types/answers';
import type { AnswerDraft, NumericDraft } from '../../types/attempts';
import type { Question } from '../../types/questions';
import type { Result } from '../../types/result';
import type { Unit } from '../../types/units';
import { parseQuantity } from '../numbers/parseQuantity';

export function getNumericDraft(draft: AnswerDraft | null): NumericDraft {
  return typeof draft === 'object' && draft !== null && 'text' in draft ? draft : { text: '' };
}

/** An ordering question never starts solved, so it has a draft only once an item has moved. */
export function hasDraftContent(draft: AnswerDraft | null): draft is AnswerDraft {
  return (
    typeof draft === 'string' || Array.isArray(draft) || getNumericDraft(draft).text.trim() !== ''
  );
}

export function readNumericDraft(
  expected: { unit?: Unit },
  draft: NumericDraft,
): Result<NumericAnswer, string> {
  const number = parseQuantity(draft.text, {
    unit: draft.unit,
    hasUnitPicker: expected.unit !== undefined,
  });
  if (!number.ok) {
    return number;
  }
  if (expected.unit !== undefined && draft.unit === undefined) {
    return { ok: false, error: 'Choose a unit for your answer.' };
  }
  return { ok: true, value: { value: number.value, unit: draft.unit } };
}

/** Validates a draft before marking. The error is a message for the learner, and costs no mark. */
export function readDraft(question: Question, draft: AnswerDraft): Result<GivenAnswer, string> {
  if (typeof draft === 'string' || Array.isArray(draft)) {
    return { ok: true, value: draft };
  }
  return readNumericDraft(question.type === 'numeric' ? question : {}, draft);
}
