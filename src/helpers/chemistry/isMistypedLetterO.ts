import type { ElementSymbol } from '../../types/elements';

const MAX_PLAUSIBLE_CARBON_COUNT = 100;

/**
 * Whether a zero in `digits`, the typed count of `symbol`, is more likely to be the letter O.
 * `carbonCount` is the number of carbon atoms written earlier in the formula.
 */
export function isMistypedLetterO(
  digits: string,
  symbol: ElementSymbol | undefined,
  carbonCount: number,
): boolean {
  const zeroIndex = digits.indexOf('0');
  if (zeroIndex <= 0) {
    return zeroIndex === 0;
  }
  // Nobody writes a count of 1 before an O, or oxygen twice in a row.
  if (digits.startsWith('10') || symbol === 'O' || symbol === undefined) {
    return false;
  }
  const count = Number(digits);
  if (symbol === 'C') {
    return count > MAX_PLAUSIBLE_CARBON_COUNT;
  }
  // An alkane has 2n + 2 hydrogen atoms, and a diamine has 2 more.
  return symbol !== 'H' || count > 2 * carbonCount + 4;
}
