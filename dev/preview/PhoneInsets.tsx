import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  if (Math.min(width, height) >= 600) {
    return TABLET_INSETS;
  }
  if (Math.max(width, height) < 700) {
    return SMALL_PHONE_INSETS;
  }
  return width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
}

/** Supplies the safe-area insets of a device of the window's size, since a browser has none. */
export function PhoneInsets({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={getInsets(width, height)}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
