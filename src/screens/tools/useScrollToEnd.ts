import { useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useTheme } from '../../theme/theme';

/** Scrolls to the end of the content each time that `trigger` changes to a truthy value. */
export function useScrollToEnd(
  scrollRef: RefObject<ScrollView | null>,
  trigger: number | boolean,
): void {
  const { isMotionReduced } = useTheme();
  useEffect(() => {
    if (!trigger) {
      return undefined;
    }
    // The new content is laid out by the next frame.
    const frameId = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [scrollRef, trigger, isMotionReduced]);
}
