import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { getPresentationScale } from '../theme/getPresentationScale';
import { createTheme, ThemeContext } from '../theme/theme';
import { useAppSelector } from './StoreProvider';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Follows the system's appearance and the learner's presentation mode. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isPresenting = useAppSelector(state => state.settings.presentationMode);
  const isMotionReduced = useIsMotionReduced();
  const windowSize = useWindowDimensions();
  const textScale = isPresenting ? getPresentationScale(windowSize) : 1;
  const theme = useMemo(
    () => createTheme({ isDark, isPresenting, isMotionReduced, textScale }),
    [isDark, isPresenting, isMotionReduced, textScale],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
