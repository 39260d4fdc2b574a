import type { NumericAnswerKey } from '../../types/marking';
import { formatQuantity } from '../units/formatQuantity';
import { formatAsAsked } from './formatAsAsked';

export function formatCorrectAnswer(question: NumericAnswerKey): string {
  return formatQuantity(formatAsAsked(question, question.correct), question.unit);
}
