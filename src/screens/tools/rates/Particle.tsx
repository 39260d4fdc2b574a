import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { createKeyframes } from '../../../helpers/coaches/rates/createKeyframes';
import { PARTICLE_RADIUS } from '../../../helpers/coaches/rates/particleBox';
import { DARK_COLOURS } from '../../../theme/colours';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { ParticlePath } from '../../../types/rates';

const RING_RADIUS = 12;
const BASELINE_TRAIL_LENGTH = 10;
/** The box is dark in both themes. */
const SUCCESS_COLOUR = DARK_COLOURS.orange;

export const SUCCESS_RING_STYLE = { borderWidth: 2, borderColor: SUCCESS_COLOUR };

type Props = {
  path: ParticlePath;
  clock: Animated.Value;
  /** Points per scene unit. */
  scale: number;
  relativeSpeed: number;
};

/** A circle of `radius`, centred in the square that holds the ring. */
function createCircleStyle(radius: number, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: (RING_RADIUS - radius) * scale,
    top: (RING_RADIUS - radius) * scale,
    width: 2 * radius * scale,
    height: 2 * radius * scale,
    borderRadius: RADII.pill,
  };
}

export const Particle = memo(function Particle({
  path,
  clock,
  scale,
  relativeSpeed,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { x, y, heading, flash } = createKeyframes(path.bounces, scale);
  const time = Animated.modulo(Animated.add(clock, path.phase), 1);
  const circleStyle = createCircleStyle(PARTICLE_RADIUS, scale);
  // The trail grows with kinetic energy, which shows the temperature in a still picture too.
  const trailLength = BASELINE_TRAIL_LENGTH * relativeSpeed ** 2;
  return (
    <Animated.View
      testID="particle"
      style={[
        createCircleStyle(RING_RADIUS, scale),
        {
          left: -RING_RADIUS * scale,
          top: -RING_RADIUS * scale,
          transform: [
            { translateX: time.interpolate(x) },
            { translateY: time.interpolate(y) },
            { rotate: time.interpolate(heading) },
          ],
        },
      ]}
    >
      <View
        style={[
          circleStyle,
          styles.trail,
          {
            left: (RING_RADIUS - PARTICLE_RADIUS - trailLength) * scale,
            width: (2 * PARTICLE_RADIUS + trailLength) * scale,
            backgroundColor: colours.accent,
          },
        ]}
      />
      <View style={[circleStyle, { backgroundColor: colours.accent }]} />
      {path.bounces.some(({ outcome }) => outcome === 'successful') && (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: time.interpolate(flash) }]}>
          <View style={[createCircleStyle(RING_RADIUS, scale), SUCCESS_RING_STYLE]} />
          <View style={[circleStyle, styles.product]} />
        </Animated.View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  trail: { opacity: 0.22, transform: [{ scaleY: 0.7 }] },
  product: { backgroundColor: SUCCESS_COLOUR },
});
