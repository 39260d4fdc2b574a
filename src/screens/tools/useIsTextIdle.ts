import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 900;

/** Whether `text` has not changed for `DEBOUNCE_DELAY_MS`, so that an error is not premature. */
export function useIsTextIdle(text: string): boolean {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText === text;
}
