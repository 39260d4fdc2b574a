import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './useLayout';

const ICONS: Record<'radio' | 'checkbox', Record<'on' | 'off', IconName>> = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

type Props = {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  /** A decoration, which is omitted when the text is oversized. */
  leading?: ReactNode;
  isChecked: boolean;
  onPress(): void;
};

/** A radio button or checkbox that is a whole row of a `ListCard`. */
export function ChoiceRow({
  role,
  title,
  subtitle,
  leading,
  isChecked,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { isTextOversized } = useLayout();
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colours.surfaceMuted }]}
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
      <Icon
        name={ICONS[role][isChecked ? 'on' : 'off']}
        colour={isChecked ? 'primary' : 'inputBorder'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
