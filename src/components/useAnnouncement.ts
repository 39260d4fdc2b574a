import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatForSpeech } from '../helpers/text/getSpokenText';

/** Has the screen reader say `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      // Queued, so that it neither interrupts nor is interrupted by a change of focus.
      AccessibilityInfo.announceForAccessibilityWithOptions(formatForSpeech(message), {
        queue: true,
      });
    }
  }, [message]);
}
