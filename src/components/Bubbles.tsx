import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { applyOpacity } from '../theme/colours';
import { useTheme } from '../theme/theme';
import { useAnimatedNumber } from './useAnimatedNumber';

const RISE_DURATION_MS = 1600;

/** Resting positions, clear of the centre, with the distance that each bubble rises to get there. */
const BUBBLES = [
  { left: '8%', top: '14%', size: 26, rise: 240 },
  { left: '23%', top: '27%', size: 9, rise: 160 },
  { left: '16%', top: '46%', size: 14, rise: 200 },
  { left: '4%', top: '70%', size: 12, rise: 120 },
  { left: '72%', top: '32%', size: 11, rise: 260 },
  { left: '81%', top: '12%', size: 18, rise: 190 },
  { left: '85%', top: '42%', size: 32, rise: 150 },
  { left: '92%', top: '76%', size: 10, rise: 110 },
] as const;

/** Fills its parent, which should clip. The bubbles rise once if `isRising`, and otherwise rest. */
export function Bubbles({ isRising }: { isRising: boolean }): ReactElement {
  const { colours } = useTheme();
  const progress = useAnimatedNumber(1, {
    initialValue: isRising ? 0 : 1,
    durationMs: RISE_DURATION_MS,
  });
  const bubbleColours = {
    borderColor: applyOpacity(colours.accent, 0.5),
    backgroundColor: applyOpacity(colours.accent, 0.1),
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {BUBBLES.map(({ left, top, size, rise }) => (
        <Animated.View
          key={left}
          style={[
            styles.bubble,
            bubbleColours,
            { left, top, width: size, height: size, borderRadius: size / 2 },
            {
              transform: [
                {
                  translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] }),
                },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  bubble: { position: 'absolute', borderWidth: 1.5 },
});
