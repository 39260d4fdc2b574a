import { useState } from 'react';
import { useTheme } from '../theme/theme';

type RevealedSteps = { visibleCount: number; isComplete: boolean; revealNextStep(): void };

/** Presentation mode reveals working one step per tap. Otherwise every step is visible at once. */
export function useRevealedSteps(stepCount: number): RevealedSteps {
  const { isPresenting } = useTheme();
  const [revealedCount, setRevealedCount] = useState(0);
  const visibleCount = isPresenting ? Math.min(revealedCount, stepCount) : stepCount;
  return {
    visibleCount,
    isComplete: visibleCount === stepCount,
    revealNextStep: () => setRevealedCount(visibleCount + 1),
  };
}
