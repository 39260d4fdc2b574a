import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { RADII, SPACING } from '../theme/metrics';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { value: string; label: string; icon?: IconName; iconColour?: ColourName };

/** Goes inside a wrapping, stretched `Row`, whose width it shares. */
export function StatCard({ value, label, icon, iconColour }: Props): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.card}>
      <Row gap="xs">
        {icon && <Icon name={icon} colour={iconColour} size={20} />}
        <Text preset="heading">{value}</Text>
      </Row>
      <Text preset="caption" colour="textMuted" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
});
