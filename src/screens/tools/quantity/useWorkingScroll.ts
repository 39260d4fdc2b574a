import { useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useLayout } from '../../../components/useLayout';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** How much of the window's height presented working fills before it starts to scroll. */
const PRESENTED_HEIGHT_RATIO = 0.65;

type WorkingScroll = {
  /** Sets whether the next layout of the working scrolls to it. */
  setScrollPending(isPending: boolean): void;
  measureSetup(event: LayoutChangeEvent): void;
  scrollToWorking(event: LayoutChangeEvent): void;
};

/** Brings the working into view once it is laid out. When presenting, it follows each new step. */
export function useWorkingScroll(scrollRef: RefObject<ScrollView | null>): WorkingScroll {
  const { isWide } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const { isMotionReduced, isPresenting } = useTheme();
  const setupHeightRef = useRef(0);
  const isPendingRef = useRef(false);

  function scrollToWorking({ nativeEvent }: LayoutChangeEvent): void {
    if (!isPendingRef.current) {
      return;
    }
    isPendingRef.current = isPresenting;
    const top = isWide ? 0 : setupHeightRef.current + SPACING.md;
    const overflow = nativeEvent.layout.height - windowHeight * PRESENTED_HEIGHT_RATIO;
    const y = top + (isPresenting ? Math.max(0, overflow) : 0);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    setScrollPending: isPending => {
      isPendingRef.current = isPending;
    },
    measureSetup: ({ nativeEvent }) => {
      setupHeightRef.current = nativeEvent.layout.height;
    },
    scrollToWorking,
  };
}
