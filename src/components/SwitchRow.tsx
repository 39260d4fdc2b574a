import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useLayout } from './useLayout';

const THUMB_TRAVEL = 20;

type Props = {
  title: string;
  subtitle?: string;
  /** A decoration, which is omitted when the text is oversized. */
  leading?: ReactNode;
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
  const { isTextOversized } = useLayout();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, { durationMs: 150 });
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, isInCard && styles.inCard, pressed && styles.pressed]}
    >
      {!isTextOversized && leading}
      <Stack fills>
        <Text preset="label">{title}</Text>
        {subtitle && (
          <Text preset="secondary" colour="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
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
