import type { ActiveAttempt, AttemptSlot, AttemptSource } from '../../types/attempts';
import { getLocalDate } from '../dates/localDates';

const QUIZ_RESUME_WINDOW_MS = 24 * 60 * 60 * 1000;

export function getAttemptSlot(source: AttemptSource): AttemptSlot {
  return source.kind === 'challenge' ? 'challenge' : 'quiz';
}

export function isFullyAnswered({ questionIds, answers }: ActiveAttempt): boolean {
  return answers.length > 0 && answers.length >= questionIds.length;
}

export function isExpired({ source, startedAt }: ActiveAttempt, now: Date): boolean {
  return source.kind === 'challenge'
    ? source.date < getLocalDate(now)
    : now.getTime() - startedAt >= QUIZ_RESUME_WINDOW_MS;
}
