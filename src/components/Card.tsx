import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColourName } from '../theme/colours';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

type Props = ViewProps & { colour?: ColourName };

export function Card({ colour = 'surface', style, ...viewProps }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {
          backgroundColor: colours[colour],
          borderColor: colours[colour === 'surface' ? 'border' : colour],
        },
        colour === 'hero' && styles.hero,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
  hero: { padding: SPACING.xl, borderRadius: RADII.hero },
});
