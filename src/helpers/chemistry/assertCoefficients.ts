import type { Equation } from '../../types/chemistry';

export function assertCoefficients(equation: Equation, coefficients: number[]): void {
  const speciesCount = equation.reactants.length + equation.products.length;
  const isValid =
    coefficients.length === speciesCount &&
    coefficients.every(coefficient => Number.isSafeInteger(coefficient) && coefficient > 0);
  if (!isValid) {
    throw new RangeError(
      `coefficients must be ${speciesCount} positive integers, got [${coefficients.join(', ')}]`,
    );
  }
}
