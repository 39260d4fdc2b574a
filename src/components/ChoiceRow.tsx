import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';

const ICONS: Record<'radio' | 'checkbox', Record<'on' | 'off', IconName>> = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

type Props = RowLabelProps & {
  role: 'radio' | 'checkbox';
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
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colours.surfaceMuted }]}
    >
      <RowLabel title={title} subtitle={subtitle} leading={leading} />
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
