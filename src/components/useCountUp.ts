import { useEffect, useState } from 'react';
import { useTheme } from '../theme/theme';

const STEP_COUNT = 20;
const STEP_INTERVAL_MS = 35;

/** Rises from 0 to `target` once, for text and SVG, which the native driver cannot animate. */
export function useCountUp(target: number): number {
  const { isMotionReduced } = useTheme();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);
  const isFinished = step >= STEP_COUNT;

  useEffect(() => {
    if (isFinished) {
      return undefined;
    }
    const timer = setInterval(() => setStep(lastStep => lastStep + 1), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFinished]);

  return isFinished ? target : Math.round(target * (1 - (1 - step / STEP_COUNT) ** 2));
}
