import type { ReactNode } from 'react';
import { useIsFirstFrame } from './useIsFirstFrame';
import { useLayout } from './useLayout';

/** Mounts its children just after the screen's first frame, or with it where two panes show them at once. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return useIsFirstFrame() && !isWide ? null : children;
}
