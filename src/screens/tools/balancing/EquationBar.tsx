import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatForSpeech } from '../../../helpers/text/getSpokenText';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

export function EquationBar({ text, onPress }: { text: string; onPress(): void }): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`Edit equation: ${formatForSpeech(text)}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.bar,
        {
          backgroundColor: pressed ? colours.surfaceMuted : colours.surface,
          borderColor: colours.border,
        },
      ]}
    >
      <Text preset="label" style={styles.text}>
        {text}
      </Text>
      <Icon name="pencil-outline" colour="textMuted" size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_HEIGHT + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
