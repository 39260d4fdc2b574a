import { useLayout } from '../../components/useLayout';
import type { Question } from '../../types/questions';

/** Side by side, the feedback card goes in the shorter pane, so that the marked answer stays in view. */
export function useIsFeedbackInFirstPane(question: Question | undefined): boolean {
  return useLayout().isWide && question?.type !== 'numeric' && !question?.figure;
}
