import Big from 'big.js';

/** Digits beyond this many significant figures are floating-point residue. */
const RELIABLE_FIGURE_COUNT = 12;

/** Converts `value` to an exact decimal without its floating-point residue. */
export function createDecimal(value: number): Big {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be finite, got ${value}`);
  }
  return new Big(value).prec(RELIABLE_FIGURE_COUNT, Big.roundHalfUp);
}

export function removeResidue(value: number): number {
  return createDecimal(value).toNumber();
}

/** Rounds decimally, with halves away from zero. */
export function roundToDecimalPlaces(value: number, decimalPlaces: number): number {
  return createDecimal(value).round(decimalPlaces, Big.roundHalfUp).toNumber();
}

/** Rounds decimally, with halves away from zero. */
export function roundToSignificantFigures(value: number, figureCount: number): number {
  return createDecimal(value).prec(figureCount, Big.roundHalfUp).toNumber();
}

/** Counts the digits from the first non-zero digit to the last. */
export function countSignificantFigures(value: number): number {
  return createDecimal(value).c.length;
}

/** Returns the power of ten of `value` in standard form. */
export function getExponent(value: number): number {
  return createDecimal(value).e;
}
