import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { tallyEquation } from '../../../helpers/chemistry/tallyEquation';
import { SPACING } from '../../../theme/metrics';
import type { Equation } from '../../../types/chemistry';
import { AtomRow, QUANTITY_COLUMN_WIDTH } from './AtomRow';

type Props = { equation: Equation; coefficients: number[] };

export function AtomTable({ equation, coefficients }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Row aria-hidden gap="xxxl" style={styles.headings}>
        <Text preset="captionLabel" colour="textMuted" align="right" style={styles.heading}>
          Reactants
        </Text>
        <Text preset="captionLabel" colour="textMuted" style={styles.heading}>
          Products
        </Text>
      </Row>
      {tallyEquation(equation, coefficients).map(row => (
        <AtomRow key={row.quantity} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 6 },
  headings: { paddingTop: 6, paddingLeft: QUANTITY_COLUMN_WIDTH },
  heading: { flex: 1 },
});
