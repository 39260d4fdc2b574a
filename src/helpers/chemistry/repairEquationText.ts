import type { EquationTextFault } from '../../types/chemistry';

/** Heat or a condition, with the plus or the first half of an arrow that precedes it. */
const CONDITION =
  /(?:\+|-+)? *\(?(?:\b(?:heat|energy|(?:sun)?light|catalyst|electricity)\b|[Δ∆])\)?/gi;

const REPAIRS: { fault: EquationTextFault; repair(text: string): string }[] = [
  { fault: 'condition', repair: text => text.replace(CONDITION, ' ') },
  { fault: 'wordForPlus', repair: text => text.replace(/ (?:and|plus|&) /gi, ' + ') },
  { fault: 'incompleteArrow', repair: text => text.replace(/^([^<>=→]*[^<>=→ -]) *>/, '$1 -> ') },
  {
    fault: 'bondInFormula',
    // Without another arrow, an = sign is the arrow.
    repair: text =>
      /[>→⇌]/.test(text) ? text.replace(/([A-Za-z\d₀-₉)])[=≡](?=[A-Z(])/g, '$1') : text,
  },
];

/** Repairs the faults of `text` that lie between formulae. `fault` is the first of them. */
export function repairEquationText(
  text: string,
): { fault: EquationTextFault; text: string } | undefined {
  const fault = REPAIRS.find(({ repair }) => repair(text) !== text)?.fault;
  const repairedText = REPAIRS.reduce((current, { repair }) => repair(current), text)
    .replace(/(^|[>→]) *\+/, '$1 ')
    .replace(/ +/g, ' ')
    .trim();
  return fault && { fault, text: repairedText };
}
