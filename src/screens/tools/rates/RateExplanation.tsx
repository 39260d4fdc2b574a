import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  describeRateChange,
  type RateChange,
} from '../../../helpers/coaches/rates/describeRateChange';
import { BASELINE_CONDITIONS, formatConditions } from '../../../helpers/coaches/rates/rateFactors';
import { SPACING } from '../../../theme/metrics';

const INTRODUCTION = {
  title: 'Change one thing at a time',
  message:
    'Particles react only when they collide with at least the activation energy. Most don’t have enough, so they bounce apart.',
  rule: `The baseline (×\u00A01) is ${formatConditions(BASELINE_CONDITIONS)}.`,
};

export function RateExplanation({ change }: { change?: RateChange }): ReactElement {
  const { title, message, rule } = change ? describeRateChange(change) : INTRODUCTION;
  useAnnouncement(change && message);
  return (
    <Card colour="selected" style={styles.card}>
      <Text preset="secondaryLabel" colour="primary">
        {title}
      </Text>
      <Text preset="secondary">{message}</Text>
      <Text preset="caption" colour="textMuted" style={styles.rule}>
        {rule}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  rule: { marginTop: SPACING.xs },
});
