import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { MAX_TITLE_FONT_SCALE, Text } from './Text';

const ICON_SIZE = 26;

type Props = {
  label: string;
  /** Read by screen readers in place of `label`. */
  fullLabel?: string;
  icon: IconName;
  colour: ColourName;
  /** Sets how many tiles share a line of their wrapping, stretched `Row`. */
  minWidth: `${number}%`;
  onPress(): void;
};

export function ShortcutTile({
  label,
  fullLabel,
  icon,
  colour,
  minWidth,
  onPress,
}: Props): ReactElement {
  const { colours, textScale } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={fullLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        {
          minWidth,
          borderColor: colours.border,
          backgroundColor: pressed ? colours.surfaceMuted : colours.surface,
        },
      ]}
    >
      <Icon name={icon} colour={colour} size={Math.round(ICON_SIZE * textScale)} />
      <Text preset="secondaryLabel" align="center" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
