import type { TopicMastery } from '../../types/learnerData';

export const MIN_ANSWER_COUNT = 5;

export function calculateScorePct(correctCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.round((correctCount * 100) / totalCount);
}

/** Undefined until the topic has enough answers for the figure to mean something. */
export function getMasteryPct(mastery: TopicMastery | undefined): number | undefined {
  return mastery && mastery.answered >= MIN_ANSWER_COUNT
    ? calculateScorePct(mastery.correct, mastery.answered)
    : undefined;
}

export function describeMastery(mastery: TopicMastery | undefined): string {
  if (!mastery || mastery.answered === 0) {
    return 'Not started';
  }
  const missingCount = MIN_ANSWER_COUNT - mastery.answered;
  return missingCount > 0
    ? `Answer ${missingCount} more to see mastery`
    : `${getMasteryPct(mastery)}%\u00A0mastery`;
}
