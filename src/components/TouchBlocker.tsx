import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_WINDOW_MS } from './DoubleTapGuard';

const BlockTouchesContext = createContext<(() => void) | undefined>(undefined);

/** Covers `children` for `DOUBLE_TAP_WINDOW_MS` after a `useTouchBlockOnUnmount` caller unmounts. */
export function TouchBlocker({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);
  useEffect(() => {
    if (!isBlocking) {
      return undefined;
    }
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);
  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTouchesContext>
  );
}

/** Keeps the second tap of a double tap from reaching whatever the caller covered. */
export function useTouchBlockOnUnmount(): void {
  const blockTouches = useContext(BlockTouchesContext);
  useLayoutEffect(() => blockTouches, [blockTouches]);
}
