import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../../types/dates';
import type { ReviewCard, ReviewCards } from '../../types/learnerData';
import type { QuestionSummary } from '../../types/questions';
import { addCalendarDays } from '../dates/localDates';

const MAX_REVIEW_QUESTION_COUNT = 10;

function compareUrgency(left: ReviewCard, right: ReviewCard): number {
  if (left.isLastAnswerCorrect !== right.isLastAnswerCorrect) {
    return left.isLastAnswerCorrect ? 1 : -1;
  }
  return Number(left.dueDate > right.dueDate) - Number(left.dueDate < right.dueDate);
}

/** The questions of today's review: mistakes first, then the longest overdue. */
export function listDueQuestions(
  candidates: QuestionSummary[],
  cards: ReviewCards,
  today: LocalDate,
): QuestionSummary[] {
  // No time zone is two dates ahead, so a later answer was given under a wrong clock.
  const wrongClockTime = parseISO(addCalendarDays(today, 2)).getTime();
  const isDue = (card: ReviewCard): boolean =>
    card.dueDate <= today || card.lastAnsweredAt >= wrongClockTime;
  return candidates
    .flatMap(summary => {
      const card = cards[summary.id];
      return card && isDue(card) ? [{ summary, card }] : [];
    })
    .sort((left, right) => compareUrgency(left.card, right.card))
    .slice(0, MAX_REVIEW_QUESTION_COUNT)
    .map(({ summary }) => summary);
}
