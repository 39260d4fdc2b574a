import { describeMastery } from '../../../src/helpers/progress/mastery';
import { getLevelProgress } from '../../../src/helpers/progress/xp';

it.each([
  [0, 1, 250],
  [249, 1, 1],
  [250, 2, 250],
  [1340, 6, 160],
])('puts %i XP at level %i with %i to go', (totalXp, level, xpToNextLevel) => {
  expect(getLevelProgress(totalXp)).toMatchObject({ level, xpToNextLevel });
});

it.each([
  [undefined, 'Not started'],
  [{ answered: 1, correct: 1 }, 'Answer 4 more to see mastery'],
  [{ answered: 5, correct: 4 }, '80%\u00A0mastery'],
  [{ answered: 6, correct: 4 }, '67%\u00A0mastery'],
])('describes the mastery %j as "%s"', (mastery, expectedText) => {
  expect(describeMastery(mastery)).toBe(expectedText);
});
