import type { Topic } from '../../types/course';
import type { LearnerData } from '../../types/learnerData';
import { getMasteryPct } from './mastery';

/** The earliest topic with the lowest mastery. Undefined unless some topic has a mastery below 100%. */
export function findWeakestTopic(
  topics: Topic[],
  masteryByTopic: LearnerData['mastery']['topics'],
): { topic: Topic; masteryPct: number } | undefined {
  return topics
    .map(topic => ({ topic, masteryPct: getMasteryPct(masteryByTopic[topic.id]) ?? 100 }))
    .filter(({ masteryPct }) => masteryPct < 100)
    .sort((first, second) => first.masteryPct - second.masteryPct)[0];
}
