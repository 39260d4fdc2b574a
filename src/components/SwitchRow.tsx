import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_TRAVEL = 20;

type Props = RowLabelProps & {
  /** Sits before the switch, and is hidden from screen readers. */
  badge?: ReactNode;
  isOn: boolean;
  /** Pads the row for a `ListCard`. */
  isInCard?: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch's touch target. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  badge,
  isOn,
  isInCard,
  onChange,
}: Props): ReactElement {
  const { colours } = useTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, { durationMs: 150 });
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, isInCard && styles.inCard, pressed && styles.pressed]}
    >
      <RowLabel title={title} subtitle={subtitle} leading={leading} />
      {badge && <View aria-hidden>{badge}</View>}
      <View
        style={[styles.track, { backgroundColor: isOn ? colours.primary : colours.inputBorder }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: isOn ? colours.onPrimary : colours.onHero,
              transform: [{ translateX }],
            },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inCard: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pressed: { opacity: 0.7 },
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
