import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs';
import type { LocalDate } from '../../types/dates';
import type { ReviewCard } from '../../types/learnerData';
import { computeOnce } from '../collections/computeOnce';
import { addCalendarDays, getLocalDate } from '../dates/localDates';

const getScheduler = computeOnce(() => fsrs({ enable_short_term: false }));

/** ts-fsrs counts elapsed days in UTC, so each local date is passed as the same date in UTC. */
function getUtcTime(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function createFsrsCard(card: ReviewCard | undefined, today: LocalDate): Card {
  const emptyCard = createEmptyCard<Card>(getUtcTime(today));
  if (!card) {
    return emptyCard;
  }
  const lastAnsweredDate = getLocalDate(card.lastAnsweredAt);
  return {
    ...emptyCard,
    state: State.Review,
    stability: card.stability,
    difficulty: card.difficulty,
    // A clock that moved backwards would give a negative interval, which ts-fsrs rejects.
    last_review: getUtcTime(lastAnsweredDate < today ? lastAnsweredDate : today),
  };
}

/** Returns the card of a question after one more answer. `card` is undefined for a first answer. */
export function scheduleCard(
  card: ReviewCard | undefined,
  isCorrect: boolean,
  answeredAt: number,
): ReviewCard {
  const today = getLocalDate(answeredAt);
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const nextCard = getScheduler().next(createFsrsCard(card, today), getUtcTime(today), rating).card;
  return {
    stability: nextCard.stability,
    difficulty: nextCard.difficulty,
    dueDate: addCalendarDays(today, nextCard.scheduled_days),
    lastAnsweredAt: answeredAt,
    lastCorrectDate: isCorrect ? today : (card?.lastCorrectDate ?? null),
    isLastAnswerCorrect: isCorrect,
  };
}
