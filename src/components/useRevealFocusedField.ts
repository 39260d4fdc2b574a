import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { getRevealOffset } from '../helpers/layout/getRevealOffset';
import { useTheme } from '../theme/theme';
import type { RegisterFocus } from './FieldFocusContext';
import type { RevealView } from './ScrollIntoView';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type FieldReveal = {
  /** The keyboard is open for a field in the scroll view. */
  isTyping: boolean;
  registerFocus: RegisterFocus;
  revealView: RevealView;
  scrollProps: ScrollViewProps;
};

/** Keeps the focused field in view as the keyboard shrinks the scroll view, which iOS does not do. */
export function useRevealFocusedField(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): FieldReveal {
  const { isMotionReduced } = useTheme();
  // A count, because one field's focus event can precede another's blur event.
  const [focusCount, setFocusCount] = useState(0);
  const isTyping = useIsKeyboardVisible() && focusCount > 0;
  const viewport = useRef({ offset: 0, height: 0 });

  const registerFocus = useCallback(() => {
    setFocusCount(count => count + 1);
    return () => setFocusCount(count => count - 1);
  }, []);

  const revealView = useCallback<RevealView>(
    (view, maxHeight = Infinity) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top, _width, height) =>
          scrollRef.current?.scrollTo({
            y: getRevealOffset(viewport.current, { top, height: Math.min(height, maxHeight) }),
            animated: !isMotionReduced,
          }),
        );
      }
    },
    [scrollRef, contentRef, isMotionReduced],
  );

  const revealField = useCallback(() => {
    const input = isTyping && TextInput.State.currentlyFocusedInput();
    if (input) {
      revealView(input);
    }
  }, [isTyping, revealView]);
  useEffect(revealField, [revealField]);

  return {
    isTyping,
    registerFocus,
    revealView,
    scrollProps: {
      onScroll: ({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealField();
      },
    },
  };
}
