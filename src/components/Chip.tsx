import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import type { ColourName } from '../theme/colours';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 18;

type Props = {
  label: string;
  icon?: IconName;
  iconColour?: ColourName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shares the spare width of its row. */
  grows?: boolean;
  onLayout?: ViewProps['onLayout'];
  onPress(): void;
};

/** The pill is 40 high inside a touch target of 48, so rows of chips need no gap between them. */
export function Chip({
  label,
  icon,
  iconColour = 'primary',
  role = 'button',
  isSelected = false,
  grows,
  onLayout,
  onPress,
}: Props): ReactElement {
  const { colours, textScale } = useTheme();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={[styles.target, grows && styles.grow]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            grows && styles.tight,
            isSelected
              ? {
                  backgroundColor: pressed ? colours.primaryEdge : colours.primary,
                  borderColor: colours.primary,
                }
              : {
                  backgroundColor: pressed ? colours.surfaceMuted : colours.surface,
                  borderColor: colours.border,
                },
          ]}
        >
          {icon && (
            <Icon
              name={icon}
              size={Math.round(ICON_SIZE * textScale)}
              colour={isSelected ? 'onPrimary' : iconColour}
            />
          )}
          <Text
            preset="secondaryLabel"
            colour={isSelected ? 'onPrimary' : 'text'}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.xs, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  pill: {
    minHeight: 40,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  tight: { paddingHorizontal: 6, gap: SPACING.xs },
  label: { flexShrink: 1 },
});
