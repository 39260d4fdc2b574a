import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColourName } from '../theme/colours';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

type Props = { label: string; colour?: ColourName };

export function Badge({ label, colour }: Props): ReactElement {
  const { colours } = useTheme();
  // A stronger tint would take the text of the lighter topic colours below 4.5:1.
  const backgroundColor = colour ? applyOpacity(colours[colour], 0.05) : colours.surfaceMuted;
  const borderColor = colour ? applyOpacity(colours[colour], 0.3) : colours.surfaceMuted;
  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      <Text preset="captionLabel" colour={colour ?? 'textMuted'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: SPACING.sm,
  },
});
