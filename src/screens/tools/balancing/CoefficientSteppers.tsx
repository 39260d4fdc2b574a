import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { formatFormula } from '../../../helpers/chemistry/formatFormula';
import { SPACING } from '../../../theme/metrics';
import type { Equation, Formula } from '../../../types/chemistry';
import { CoefficientStepper } from './CoefficientStepper';

type Props = {
  equation: Equation;
  coefficients: number[];
  highlightedIndex: number | undefined;
  onStep(speciesIndex: number, increment: number): void;
  onLayout(event: LayoutChangeEvent): void;
};

/** Wraps at the arrow first, and between species only where a side is still too wide. */
export function CoefficientSteppers({
  equation: { reactants, products, isReversible },
  coefficients,
  highlightedIndex,
  onStep,
  onLayout,
}: Props): ReactElement {
  const renderSide = (species: Formula[], startIndex: number, prefix?: string): ReactElement => (
    <View style={[styles.row, styles.side]}>
      {species.map((formula, offset) => (
        <CoefficientStepper
          key={offset}
          speciesIndex={startIndex + offset}
          operator={offset === 0 ? prefix : '+'}
          formula={formatFormula(formula)}
          value={coefficients[startIndex + offset] ?? 1}
          isHighlighted={highlightedIndex === startIndex + offset}
          onStep={onStep}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.row} onLayout={onLayout}>
      {renderSide(reactants, 0)}
      {renderSide(products, reactants.length, isReversible ? '⇌' : '→')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  side: { maxWidth: '100%' },
});
