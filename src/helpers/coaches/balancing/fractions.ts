import { findCommonFactor } from '../../chemistry/findCommonFactor';

export function findIntegerFactor(values: number[]): number {
  return Number(findCommonFactor(values.map(BigInt)));
}

/** Shows a positive fraction in lowest terms: `4`, `3½` or `8/3`. */
export function formatFraction(numerator: number, denominator: number): string {
  const factor = findIntegerFactor([numerator, denominator]);
  if (denominator === factor) {
    return String(numerator / factor);
  }
  return denominator === 2 * factor
    ? `${Math.floor(numerator / denominator) || ''}½`
    : `${numerator / factor}/${denominator / factor}`;
}
