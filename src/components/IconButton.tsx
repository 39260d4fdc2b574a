import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  colour?: ColourName;
  size?: number;
  isDisabled?: boolean;
  /** Makes the button a toggle with this state. */
  isChecked?: boolean;
  onPress(): void;
};

export function IconButton({
  icon,
  label,
  colour,
  size,
  isDisabled,
  isChecked,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colours.surfaceMuted },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} colour={colour} size={size} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
