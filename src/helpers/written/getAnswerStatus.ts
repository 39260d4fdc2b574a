import type { WrittenAnswer } from '../../types/learnerData';

type AnswerStatus = 'notStarted' | 'draft' | 'unmarked' | 'marked';

export function getAnswerStatus({ text, isRevealed, mark }: WrittenAnswer): AnswerStatus {
  if (mark !== null) {
    return 'marked';
  }
  if (isRevealed) {
    return 'unmarked';
  }
  return text.trim() === '' ? 'notStarted' : 'draft';
}
