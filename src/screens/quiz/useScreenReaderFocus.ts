import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/**
 * Moves the screen reader to the text that holds the returned ref, on mount and whenever `focusKey`
 * changes. Without it, VoiceOver picks an arbitrary element when the focused button unmounts.
 */
export function useScreenReaderFocus(focusKey: string): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (textRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }
  }, [focusKey]);
  return textRef;
}
