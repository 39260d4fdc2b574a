import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { ColourName } from '../theme/colours';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useAnimatedNumber } from './useAnimatedNumber';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  colour?: ColourName;
};

export function ProgressBar({ fraction, label, colour = 'primary' }: Props): ReactElement {
  const { colours } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  // The native driver cannot animate a percentage, so the offset is in points.
  const translateX = useAnimatedNumber(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: [-trackWidth, 0],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colours.surfaceMuted }]}
    >
      {trackWidth > 0 && (
        <Animated.View
          style={[styles.fill, { backgroundColor: colours[colour], transform: [{ translateX }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.pill },
});
