import { useEffect, useRef } from 'react';

/** Calls `onChange` after each render that has a new `key`, but not after the first render. */
export function useKeyChangeEffect(key: unknown, onChange: () => void): void {
  const lastKey = useRef(key);
  useEffect(() => {
    if (key !== lastKey.current) {
      lastKey.current = key;
      onChange();
    }
  }, [key, onChange]);
}
