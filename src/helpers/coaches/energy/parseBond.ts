import type { Result } from '../../../types/result';
import { isElementSymbol } from '../../chemistry/elements';
import { normaliseTypedText } from '../../numbers/normaliseTypedText';
import { DEFAULT_BOND_ENERGIES } from './defaultBondEnergies';

const BOND_PATTERN = /^([a-z][a-z1]?) *([-=≡#]) *([a-z][a-z1]?)$/i;
const BOND_LINES: Record<string, string> = { '-': '–', '#': '≡' };
const SINGLE_BOND_SYMBOLS = ['H', 'F', 'Cl', 'Br', 'I'];
const NON_METAL_SYMBOLS = [...SINGLE_BOND_SYMBOLS, 'B', 'C', 'N', 'O', 'Si', 'P', 'S'];

/** Corrects the case and look-alikes of a non-metal only, so that `CO` is not read as cobalt. */
function correctSymbol(text: string): string {
  const foldedText = text.toLowerCase().replace(/^c[1i]$/, 'cl');
  return NON_METAL_SYMBOLS.find(symbol => symbol.toLowerCase() === foldedText) ?? text;
}

/**
 * Reads a typed bond, or returns a message for the learner. A bond that has a default energy or is
 * in `knownBonds` keeps that order of symbols, so `H-O` is `O–H`.
 */
export function parseBond(text: string, knownBonds: readonly string[]): Result<string, string> {
  const [, firstText, typedLine, secondText] = BOND_PATTERN.exec(normaliseTypedText(text)) ?? [];
  if (!firstText || !typedLine || !secondText) {
    return {
      ok: false,
      error: 'Type two symbols with -, = or # (triple) between them, as in S=O.',
    };
  }
  const [first, second] = [correctSymbol(firstText), correctSymbol(secondText)];
  const unknownSymbol = [first, second].find(symbol => !isElementSymbol(symbol));
  if (unknownSymbol) {
    return {
      ok: false,
      error: `“${unknownSymbol}” is not an element’s symbol. Check the capital letters.`,
    };
  }
  const singleBondSymbol = [first, second].find(symbol => SINGLE_BOND_SYMBOLS.includes(symbol));
  if (singleBondSymbol && typedLine !== '-') {
    return {
      ok: false,
      error: `In this course, ${singleBondSymbol} makes only single bonds. Try ${first}-${second}.`,
    };
  }
  const line = BOND_LINES[typedLine] ?? typedLine;
  const reversedBond = second + line + first;
  const isReversed = reversedBond in DEFAULT_BOND_ENERGIES || knownBonds.includes(reversedBond);
  return { ok: true, value: isReversed ? reversedBond : first + line + second };
}
