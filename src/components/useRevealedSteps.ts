import { useState } from 'react';
import { useTheme } from '../theme/theme';

export type RevealedSteps = {
  visibleCount: number;
  hiddenCount: number;
  isComplete: boolean;
  revealNextStep(): void;
  resetSteps(): void;
};

/** Presentation mode reveals working one step per tap. Otherwise every step is visible at once. */
export function useRevealedSteps(stepCount: number): RevealedSteps {
  const { isPresenting } = useTheme();
  const [revealedCount, setRevealedCount] = useState(0);
  const visibleCount = isPresenting ? Math.min(revealedCount, stepCount) : stepCount;
  return {
    visibleCount,
    hiddenCount: stepCount - visibleCount,
    isComplete: visibleCount === stepCount,
    revealNextStep: () => setRevealedCount(visibleCount + 1),
    resetSteps: () => setRevealedCount(0),
  };
}
