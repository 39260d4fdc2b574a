import { useState } from 'react';
import { useAnnouncement } from './useAnnouncement';

/** Like `useAnnouncement`, but silent until `message` first changes. */
export function useChangeAnnouncement(message: string): void {
  const [initialMessage, setInitialMessage] = useState<string | undefined>(message);
  if (initialMessage !== undefined && message !== initialMessage) {
    setInitialMessage(undefined);
  }
  useAnnouncement(initialMessage === undefined ? message : undefined);
}
