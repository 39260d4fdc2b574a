import { useIsFirstFrame } from './useIsFirstFrame';

/** Returns the first `visibleCount` items for the first frame, and all of them afterwards. */
export function useFirstScreenful<Item>(items: Item[], visibleCount: number): Item[] {
  return useIsFirstFrame() ? items.slice(0, visibleCount) : items;
}
