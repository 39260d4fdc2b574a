import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 250;

/** Ignores taps just after it mounts, so a double tap on the control that it replaces does not press it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={{ pointerEvents: isBlocking ? 'none' : 'auto' }}>{children}</View>;
}
