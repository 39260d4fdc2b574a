import type { ReactNode } from 'react';
import { useIsFirstFrame } from './useIsFirstFrame';

/** Mounts its children just after the screen's first frame. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
