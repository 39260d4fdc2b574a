import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../components/useLayout';
import { BOND_SIDES } from '../../../helpers/coaches/energy/energyForm';
import { formatBondTotal } from '../../../helpers/coaches/energy/formatEnergy';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { BondSolution } from '../../../types/energy';
import { SIDE_APPEARANCE } from './sideAppearance';

const MIN_CARD_WIDTH = 132;

/** `hasTotals` is false while presentation mode is still revealing the working. */
type Props = { solution: BondSolution; hasTotals: boolean };

export function BondTotals({ solution, hasTotals }: Props): ReactElement {
  const { colours } = useTheme();
  const { isNarrow } = useLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wraps align="stretch">
      {BOND_SIDES.map(side => {
        const { title, totalLabel, colour } = SIDE_APPEARANCE[side];
        return (
          <Card
            key={side}
            style={[
              styles.card,
              isNarrow && styles.narrowCard,
              { flexBasis: MIN_CARD_WIDTH * fontScale },
            ]}
          >
            <Stack gap="xs" style={styles.rows}>
              <Text preset="secondaryLabel" colour={colour}>
                {title}
              </Text>
              {solution[side].map(row => (
                <Row key={row.bond} accessible justify="space-between">
                  <Text preset="secondary">{`${row.count} × ${row.bond}`}</Text>
                  <Text preset="secondary">{formatBondTotal([row], solution)}</Text>
                </Row>
              ))}
            </Stack>
            <Row
              accessible
              wraps
              justify="space-between"
              style={[
                styles.total,
                solution.unknownBond !== undefined && styles.algebraicTotal,
                { borderColor: colours.border },
              ]}
            >
              <Text preset="secondaryLabel">{totalLabel}</Text>
              <Text preset="secondaryLabel">
                {hasTotals ? formatBondTotal(solution[side], solution) : '?'}
              </Text>
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: SPACING.md },
  narrowCard: { paddingHorizontal: SPACING.sm },
  rows: { flexGrow: 1 },
  total: { rowGap: 0, paddingTop: SPACING.sm, borderTopWidth: 1 },
  algebraicTotal: { flexDirection: 'column', alignItems: 'flex-start' },
});
