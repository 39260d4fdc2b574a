import type { FinishedAttempt } from '../../types/attempts';
import type { LocalDate } from '../../types/dates';
import { describeDate } from '../dates/describeDate';
import { getLocalDate } from '../dates/localDates';

type Options = {
  today: LocalDate;
  showsXp: boolean;
  /** Follows the date. */
  separator?: string;
};

/** Dates the attempt by its start, because an expired one is finished on a later launch. */
export function describeAttempt(
  { status, startedAt, score, answers, xpEarned }: FinishedAttempt,
  { today, showsXp, separator = ' · ' }: Options,
): string {
  const date = describeDate(getLocalDate(startedAt), today);
  if (status === 'abandoned') {
    return `${date}${separator}left early`;
  }
  const outcome = `${date}${separator}${score} of ${answers.length}`;
  return showsXp && xpEarned > 0 ? `${outcome} · +${xpEarned}\u00A0XP` : outcome;
}
