import { findWeakestTopic } from '../../../src/helpers/progress/findWeakestTopic';
import { content } from '../../support/content';

it('finds the lowest mastery among topics with enough answers', () => {
  const weakest = findWeakestTopic(content.topics, {
    bonding: { answered: 10, correct: 8 },
    energy: { answered: 4, correct: 0 },
    rates: { answered: 20, correct: 7 },
  });

  expect(weakest).toEqual({ topic: content.getTopic('rates'), masteryPct: 35 });
});

it('finds no weakest topic when every measured topic is at 100%', () => {
  expect(
    findWeakestTopic(content.topics, { bonding: { answered: 5, correct: 5 } }),
  ).toBeUndefined();
});
