import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getSpokenText } from '../helpers/text/getSpokenText';

/** Has the screen reader say `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(getSpokenText(message) ?? message);
    }
  }, [message]);
}
