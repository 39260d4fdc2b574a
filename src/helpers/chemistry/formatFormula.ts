import type { Formula, FormulaPart, OpeningBracket } from '../../types/chemistry';
import { formatSubscript, formatSuperscript } from '../numbers/scriptDigits';

export const CLOSING_BRACKETS: Record<OpeningBracket, string> = { '(': ')', '[': ']' };

function formatPart(part: FormulaPart): string {
  if (part.kind === 'hydrate') {
    return `·${part.count === 1 ? '' : part.count}${formatParts(part.parts)}`;
  }
  const subscript = part.count === 1 ? '' : formatSubscript(part.count);
  return part.kind === 'element'
    ? part.symbol + subscript
    : part.bracket + formatParts(part.parts) + CLOSING_BRACKETS[part.bracket] + subscript;
}

function formatParts(parts: FormulaPart[]): string {
  return parts.map(formatPart).join('');
}

function formatCharge(charge: number): string {
  if (charge === 0) {
    return '';
  }
  const size = Math.abs(charge);
  return (size === 1 ? '' : formatSuperscript(size)) + (charge > 0 ? '⁺' : '⁻');
}

/** Shows `formula` in Unicode, such as `SO₄²⁻(aq)`. */
export function formatFormula({ parts, charge, state }: Formula): string {
  const body = parts.length === 0 ? 'e' : formatParts(parts);
  return body + formatCharge(charge) + (state === undefined ? '' : `(${state})`);
}
