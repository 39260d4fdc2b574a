import type { BalancingError, ConservedQuantity } from './chemistry';

/** Sets the coefficient of the species at `speciesIndex` to `value`. */
type CoefficientChange = { quantity: ConservedQuantity; speciesIndex: number; value: number };

export type CoefficientHint = CoefficientChange &
  (
    | { kind: 'matchRow' }
    /** The species at `fractionalIndex` would need a fraction, which `factor` clears. */
    | { kind: 'clearFraction'; fractionalIndex: number; factor: number }
    /** The anchor's coefficient does not lead to the lowest terms. */
    | { kind: 'resetAnchor' }
    /** No single row determines the value. */
    | { kind: 'trial' }
  );

export type BalancingHint =
  | CoefficientHint
  | { kind: 'divide'; factor: number; lowestTerms: number[] }
  | { kind: 'severalSolutions'; examples: number[][] };

export type EquationAnalysis =
  | { kind: 'solvable'; solution: number[] }
  /** The solution has a coefficient above the steppers' maximum. */
  | { kind: 'overLimit'; solution: number[] }
  | { kind: 'severalSolutions'; examples: number[][] }
  | { kind: 'unsolvable'; error: BalancingError };
