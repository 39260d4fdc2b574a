import type { BalanceStatus, Equation } from '../../types/chemistry';
import { findCommonFactor } from './findCommonFactor';
import { tallyEquation } from './tallyEquation';

/** Counts atoms and charge, so it accepts any solution of an equation that has several. */
export function getBalanceStatus(
  equation: Equation,
  coefficients = equation.coefficients,
): BalanceStatus {
  if (tallyEquation(equation, coefficients).some(row => row.reactantTotal !== row.productTotal)) {
    return 'unbalanced';
  }
  return findCommonFactor(coefficients.map(BigInt)) === 1n ? 'balanced' : 'notLowestTerms';
}
