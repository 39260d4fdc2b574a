import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatForSpeech } from '../helpers/text/getSpokenText';

/** Queued, so that it neither interrupts nor is interrupted by a change of focus. */
export function announceMessage(message: string | undefined): void {
  if (message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(formatForSpeech(message), {
      queue: true,
    });
  }
}

/** Has the screen reader say `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => announceMessage(message), [message]);
}
