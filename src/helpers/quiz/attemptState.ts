import type { ActiveAttempt, AttemptSlot, AttemptSource } from '../../types/attempts';
import { getLocalDate } from '../dates/localDates';

export const ATTEMPT_SLOTS: readonly AttemptSlot[] = ['quiz', 'challenge'];

const QUIZ_RESUME_WINDOW_MS = 24 * 60 * 60 * 1000;

export function getAttemptSlot(source: AttemptSource): AttemptSlot {
  return source.kind === 'challenge' ? 'challenge' : 'quiz';
}

export function isFullyAnswered({
  questionIds,
  answers,
}: Pick<ActiveAttempt, 'questionIds' | 'answers'>): boolean {
  return answers.length > 0 && answers.length >= questionIds.length;
}

export function isExpired(
  { source, startedAt }: Pick<ActiveAttempt, 'source' | 'startedAt'>,
  now: Date,
): boolean {
  return source.kind === 'challenge'
    ? source.date < getLocalDate(now)
    : now.getTime() - startedAt >= QUIZ_RESUME_WINDOW_MS;
}

/** Options are shuffled once per attempt. A class shares one order, so letters match on the board. */
export function getShuffleSeed({ id, source }: Pick<ActiveAttempt, 'id' | 'source'>): string {
  if (source.kind === 'classCode') {
    return source.code;
  }
  return source.kind === 'challenge' ? source.date : id;
}
