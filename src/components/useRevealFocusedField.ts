import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { getRevealOffset } from '../helpers/layout/getRevealOffset';
import type { RegisterFocus } from './FieldFocusContext';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type FieldReveal = {
  /** The keyboard is open for a field in the scroll view. */
  isTyping: boolean;
  registerFocus: RegisterFocus;
  scrollProps: ScrollViewProps;
};

/** Keeps the focused field in view as the keyboard shrinks the scroll view, which iOS does not do. */
export function useRevealFocusedField(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): FieldReveal {
  // A count, because one field's focus event can precede another's blur event.
  const [focusCount, setFocusCount] = useState(0);
  const isTyping = useIsKeyboardVisible() && focusCount > 0;
  const viewport = useRef({ offset: 0, height: 0 });

  const registerFocus = useCallback(() => {
    setFocusCount(count => count + 1);
    return () => setFocusCount(count => count - 1);
  }, []);

  const revealField = useCallback(() => {
    if (isTyping && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollRef.current?.scrollTo({ y: getRevealOffset(viewport.current, { top, height }) }),
      );
    }
  }, [isTyping, scrollRef, contentRef]);
  useEffect(revealField, [revealField]);

  return {
    isTyping,
    registerFocus,
    scrollProps: {
      scrollEventThrottle: 16,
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
