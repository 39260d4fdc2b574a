import type { Result } from '../../../types/result';
import { isElementSymbol } from '../../chemistry/elements';
import { normaliseTypedText } from '../../numbers/normaliseTypedText';
import { DEFAULT_BOND_ENERGIES } from './defaultBondEnergies';

const BOND_PATTERN = /^([a-z]{1,2}) *([-=≡#]) *([a-z]{1,2})$/i;
const BOND_LINES: Record<string, string> = { '-': '–', '#': '≡' };

/**
 * Reads a typed bond, or returns a message for the learner. A bond that has a default energy or is
 * in `knownBonds` keeps that order of symbols, so `H-O` is `O–H`.
 */
export function parseBond(text: string, knownBonds: readonly string[]): Result<string, string> {
  const [, first, typedLine, second] = BOND_PATTERN.exec(normaliseTypedText(text)) ?? [];
  if (!first || !typedLine || !second) {
    return {
      ok: false,
      error: 'Type two symbols with -, = or # (triple) between them, as in S=O.',
    };
  }
  const unknownSymbol = [first, second].find(symbol => !isElementSymbol(symbol));
  if (unknownSymbol) {
    return {
      ok: false,
      error: `“${unknownSymbol}” is not an element’s symbol. Check the capital letters.`,
    };
  }
  const line = BOND_LINES[typedLine] ?? typedLine;
  const reversedBond = second + line + first;
  const isReversed = reversedBond in DEFAULT_BOND_ENERGIES || knownBonds.includes(reversedBond);
  return { ok: true, value: isReversed ? reversedBond : first + line + second };
}
