import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMultiplier, getBarFraction } from '../../../helpers/coaches/rates/rateMultipliers';
import type { ColourName } from '../../../theme/colours';
import { SPACING } from '../../../theme/metrics';
import type { RateMultipliers } from '../../../types/rates';

const BARS: { name: keyof RateMultipliers; label: string; colour: ColourName }[] = [
  { name: 'collisionFrequency', label: 'Collision frequency', colour: 'blue' },
  { name: 'energeticShare', label: 'Share with enough energy', colour: 'orange' },
  { name: 'rate', label: 'Rate of reaction', colour: 'primary' },
];

export function RateBars({ multipliers }: { multipliers: RateMultipliers }): ReactElement {
  return (
    <Card style={styles.card}>
      {BARS.map(({ name, label, colour }) => (
        <Stack
          key={name}
          accessible
          role="img"
          aria-label={`${label} ${formatMultiplier(multipliers[name])}`}
        >
          <Stack aria-hidden gap="xs">
            <Row>
              <Stack fills>
                <Text preset={name === 'rate' ? 'secondaryLabel' : 'secondary'}>{label}</Text>
              </Stack>
              <Text preset="secondaryLabel">{formatMultiplier(multipliers[name])}</Text>
            </Row>
            <ProgressBar
              label={label}
              colour={colour}
              fraction={getBarFraction(multipliers[name])}
            />
          </Stack>
        </Stack>
      ))}
      <Text preset="caption" colour="textMuted">
        An illustration, not measured data. The baseline is × 1.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
