import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves the field's label in view above it. */
const FIELD_TOP_MARGIN = 56;

/** Scrolls to the focused field once the keyboard has shrunk the scroll view, which iOS does not do. */
export function useRevealFocusedField(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_TOP_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
