import { useEffect, useRef } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import { useTheme } from '../theme/theme';

type Options = { initialValue?: number; durationMs?: number };

/** Follows `target` on the native driver, so it can drive only transforms and opacity. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, durationMs = 400 }: Options = {},
): Animated.Value {
  const { isMotionReduced } = useTheme();
  const startValue = isMotionReduced ? target : initialValue;
  const value = useAnimatedValue(startValue);
  const lastTarget = useRef(startValue);

  useEffect(() => {
    if (lastTarget.current === target) {
      return;
    }
    lastTarget.current = target;
    if (isMotionReduced) {
      value.setValue(target);
    } else {
      Animated.timing(value, {
        toValue: target,
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [value, target, durationMs, isMotionReduced]);

  return value;
}
