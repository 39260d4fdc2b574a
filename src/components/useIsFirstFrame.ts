import { useDeferredValue } from 'react';

/**
 * True for a component's first render only. A screen that leaves out what is below the fold while
 * this is true appears sooner, and React adds the rest in an interruptible render straight after.
 */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
