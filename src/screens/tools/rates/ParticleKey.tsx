import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { SUCCESS_RING_STYLE } from './Particle';

export function ParticleKey(): ReactElement {
  const { colours } = useTheme();
  const entries = [
    { label: 'Acid', style: { backgroundColor: colours.accent } },
    { label: 'Solid', style: { backgroundColor: colours.onHeroMuted } },
    { label: 'Successful collision', style: SUCCESS_RING_STYLE },
  ];
  return (
    <Row aria-hidden wraps justify="center" style={styles.key}>
      {entries.map(({ label, style }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, style]} />
          <Text preset="caption" colour="onHeroMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { columnGap: SPACING.md, rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
