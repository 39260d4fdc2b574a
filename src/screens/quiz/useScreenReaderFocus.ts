import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { announceMessage } from '../../components/useAnnouncement';

/** An effect can run before the native view of a prerendered text is mounted. */
const FOCUS_DELAY_MS = 150;

/**
 * Moves the screen reader to the text that holds the returned ref, on mount and whenever `focusKey`
 * changes, and then announces `followUp`. Without it, VoiceOver picks an arbitrary element when the
 * focused button unmounts.
 */
export function useScreenReaderFocus(focusKey: string, followUp?: string): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
      announceMessage(followUp);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusKey, followUp]);
  return textRef;
}
