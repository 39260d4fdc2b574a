import type { LocalDate } from '../../types/dates';
import type { ReviewCards } from '../../types/learnerData';
import type { QuestionSummary } from '../../types/questions';
import { addCalendarDays } from '../dates/localDates';
import { createIdsByDifficulty } from '../quiz/questionIds';
import { createSeededRandom } from '../random/seededRandom';

export const CHALLENGE_QUESTION_COUNT = 5;
export const MIN_CHALLENGE_TOPIC_COUNT = 3;
const RECENT_DAY_COUNT = 7;

/** Draws the question ids of `date`. Recently correct questions are used only when others run out. */
export function drawChallenge(
  candidates: QuestionSummary[],
  cards: ReviewCards,
  date: LocalDate,
): string[] {
  const random = createSeededRandom(date);
  const oldestRecentDate = addCalendarDays(date, -RECENT_DAY_COUNT);
  const isRecentlyCorrect = ({ id }: QuestionSummary): boolean =>
    (cards[id]?.lastCorrectDate ?? '') >= oldestRecentDate;
  const shuffled = random.shuffleItems(candidates);
  const ranked = [
    ...shuffled.filter(question => !isRecentlyCorrect(question)),
    ...shuffled.filter(isRecentlyCorrect),
  ];

  const topicIds = [...new Set(ranked.map(question => question.topicId))].slice(
    0,
    MIN_CHALLENGE_TOPIC_COUNT,
  );
  const firstOfEachTopic = topicIds.flatMap(
    topicId => ranked.find(question => question.topicId === topicId) ?? [],
  );
  const drawnQuestions = [...new Set([...firstOfEachTopic, ...ranked])].slice(
    0,
    CHALLENGE_QUESTION_COUNT,
  );
  return createIdsByDifficulty(drawnQuestions, random);
}
