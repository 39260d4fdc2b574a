import type { FinishedAttempt } from '../../types/attempts';
import type { LocalDate } from '../../types/dates';
import { describeDate } from '../dates/describeDate';
import { getLocalDate } from '../dates/localDates';

/** Dates the attempt by its start, because an expired one is finished on a later launch. */
export function describeAttempt(
  { status, startedAt, score, answers, xpEarned }: FinishedAttempt,
  { today, showsXp }: { today: LocalDate; showsXp: boolean },
): string {
  const date = describeDate(getLocalDate(startedAt), today);
  if (status === 'abandoned') {
    return `${date} · left early`;
  }
  const outcome = `${date} · ${score} of ${answers.length}`;
  return showsXp && xpEarned > 0 ? `${outcome} · +${xpEarned}\u00A0XP` : outcome;
}
