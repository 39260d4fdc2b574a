import type { ReviewCards } from '../../types/learnerData';
import type { QuestionSummary } from '../../types/questions';
import type { QuizLength } from '../../types/quizSetup';
import { createSeededRandom } from '../random/seededRandom';
import { createIdsByDifficulty } from './questionIds';

export const QUIZ_LENGTHS: readonly QuizLength[] = [5, 10, 20];

type QuizRequest = {
  candidates: QuestionSummary[];
  cards: ReviewCards;
  length: number;
  seed: string;
};

/** Draws unseen questions first, then those answered longest ago. Returns their ids. */
export function drawQuiz({ candidates, cards, length, seed }: QuizRequest): string[] {
  const random = createSeededRandom(seed);
  const getLastAnsweredAt = ({ id }: QuestionSummary): number => cards[id]?.lastAnsweredAt ?? 0;
  const drawnQuestions = random
    .shuffleItems(candidates)
    .sort((left, right) => getLastAnsweredAt(left) - getLastAnsweredAt(right))
    .slice(0, length);
  return createIdsByDifficulty(drawnQuestions, random);
}
