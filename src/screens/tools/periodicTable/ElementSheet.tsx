import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { SceneFigureView } from '../../../components/figures/SceneFigureView';
import { ListCard } from '../../../components/ListCard';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { MIN_LAYOUT_WIDTH } from '../../../helpers/figures/getFigureViewport';
import {
  describeElementKind,
  describeGroup,
  listElectronShells,
} from '../../../helpers/periodicTable/elementFacts';
import { SPACING } from '../../../theme/metrics';
import type { ChemicalElement } from '../../../types/elements';

/** Above this font scale, the enlarged diagram needs the sheet's full width. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

type Props = { element: ChemicalElement; onClose(): void };

/** Has no neutron count, because Aᵣ is an average over isotopes and not a mass number. */
export function ElementSheet({ element, onClose }: Props): ReactElement {
  const { symbol, name, atomicNumber, relativeAtomicMass, massNumber, period } = element;
  const isSingleRow = useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  const shells = listElectronShells(atomicNumber);
  const facts = Object.entries({
    'Atomic number (protons)': atomicNumber,
    'Relative atomic mass, Aᵣ': relativeAtomicMass,
    'Mass number of one isotope': massNumber,
    Group: describeGroup(element),
    Period: period,
    'Electronic structure': shells?.join(','),
  }).filter(([, value]) => value !== undefined);

  return (
    <Sheet title={name.charAt(0).toUpperCase() + name.slice(1)} onClose={onClose}>
      <Row gap="md" align="stretch" style={!isSingleRow && styles.stacked}>
        <Card colour="hero" style={[styles.symbolCard, isSingleRow && styles.fill]}>
          <Text preset="result" colour="onHero">
            {symbol}
          </Text>
          <Text preset="secondaryLabel" colour="accent" align="center">
            {describeElementKind(element)}
          </Text>
        </Card>
        {shells && (
          <Card style={styles.diagramCard}>
            <SceneFigureView
              width={MIN_LAYOUT_WIDTH}
              figure={{
                kind: 'electronShells',
                description: `Electron shells of ${name}`,
                particles: [{ symbol: '', shells, mark: 'dot' }],
              }}
            />
          </Card>
        )}
      </Row>
      <ListCard>
        {facts.map(([label, value]) => (
          <Row key={label} accessible wraps justify="space-between" style={styles.fact}>
            <Text colour="textMuted" style={styles.factLabel}>
              {label}
            </Text>
            <Text preset="label">{value}</Text>
          </Row>
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  fill: { flex: 1 },
  symbolCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.sm,
  },
  diagramCard: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  factLabel: { flexShrink: 1 },
  fact: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
