import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMultiplier, getBarFraction } from '../../../helpers/coaches/rates/rateMultipliers';
import type { ColourName } from '../../../theme/colours';
import { SPACING } from '../../../theme/metrics';
import type { FigureOfKind } from '../../../types/figures';
import type { RateMultipliers } from '../../../types/rates';
import { CurvePreview } from './CurvePreview';

const BARS: { name: keyof RateMultipliers; label: string; colour: ColourName }[] = [
  { name: 'collisionFrequency', label: 'Collision frequency', colour: 'blue' },
  { name: 'energeticShare', label: 'Share with enough energy', colour: 'orange' },
  { name: 'rate', label: 'Rate of reaction', colour: 'primary' },
];

type Props = {
  multipliers: RateMultipliers;
  /** Drawn as a thumbnail beside the bars, which then use smaller text. */
  previewGraph?: FigureOfKind<'lineGraph'>;
};

export function RateBars({ multipliers, previewGraph }: Props): ReactElement {
  const [regularPreset, boldPreset] = previewGraph
    ? (['caption', 'captionLabel'] as const)
    : (['secondary', 'secondaryLabel'] as const);
  return (
    <Card style={previewGraph ? styles.compactCard : styles.card}>
      <Row>
        <Stack fills gap={previewGraph ? 'xs' : 'sm'}>
          {BARS.map(({ name, label, colour }) => (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${label} ${formatMultiplier(multipliers[name])}`}
            >
              <View aria-hidden style={styles.bar}>
                <Row gap="xs">
                  <Text preset={name === 'rate' ? boldPreset : regularPreset} style={styles.label}>
                    {label}
                  </Text>
                  <Text preset={boldPreset}>{formatMultiplier(multipliers[name])}</Text>
                </Row>
                <ProgressBar
                  label={label}
                  colour={colour}
                  fraction={getBarFraction(multipliers[name])}
                />
              </View>
            </View>
          ))}
        </Stack>
        {previewGraph && <CurvePreview graph={previewGraph} />}
      </Row>
      <Text preset="caption" colour="textMuted">
        An illustration, not measured data.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  compactCard: { gap: SPACING.xs, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  bar: { gap: 2 },
  label: { flex: 1 },
});
