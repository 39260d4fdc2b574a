import { useEffect, useState } from 'react';

const SETTLING_DELAY_MS = 900;

/** Whether `text` has stayed the same for `SETTLING_DELAY_MS`, so that an error is not premature. */
export function useIsSettled(text: string): boolean {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), SETTLING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settledText === text;
}
