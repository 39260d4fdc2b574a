import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import { useTheme } from '../../../theme/theme';

/** Runs from 0 to 1 every `cycleMs`. It stops on an unfocused screen and under reduced motion. */
export function useLoopClock(cycleMs: number): Animated.Value {
  const clock = useAnimatedValue(0);
  const { isMotionReduced } = useTheme();
  const isRunning = useIsFocused() && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    // A native loop repeats from the value at which it started.
    clock.setValue(0);
    // A loop stays native only around a single timing: it restarts a sequence from JavaScript.
    const loop = Animated.loop(
      Animated.timing(clock, {
        toValue: 1,
        duration: cycleMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [clock, cycleMs, isRunning]);

  return clock;
}
