import type { Correction, Formula, FormulaError } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { normaliseTypedText } from '../numbers/normaliseTypedText';
import { formatFormula } from './formatFormula';
import { hasPolymerNotation } from './hasPolymerNotation';
import { MAX_TEXT_LENGTH } from './inputLimits';
import { readFormula } from './readFormula';

const MAX_CHAINED_CORRECTION_COUNT = 4;

/** Also applies the later corrections that offer no choice, so that one tap fixes `h20`. */
function completeCorrection(correction: Correction, remainingCount: number): Correction {
  const formula = readFormula(correction.text);
  if (formula.ok) {
    return { text: correction.text, label: formatFormula(formula.value) };
  }
  const [nextCorrection, ...alternatives] = formula.error.corrections ?? [];
  return nextCorrection && alternatives.length === 0 && remainingCount > 0
    ? completeCorrection(nextCorrection, remainingCount - 1)
    : correction;
}

/** Reads one species: elements, brackets and hydrates, then an optional charge and state symbol. */
export function parseFormula(text: string): Result<Formula, FormulaError> {
  const normalised = normaliseTypedText(text);
  if (normalised.length > MAX_TEXT_LENGTH) {
    return { ok: false, error: { kind: 'tooLong', maxLength: MAX_TEXT_LENGTH } };
  }
  const formula = readFormula(normalised);
  if (!formula.ok && hasPolymerNotation(normalised)) {
    return { ok: false, error: { kind: 'polymer' } };
  }
  if (formula.ok || !formula.error.corrections) {
    return formula;
  }
  const corrections = formula.error.corrections.map(correction =>
    completeCorrection(correction, MAX_CHAINED_CORRECTION_COUNT),
  );
  return { ok: false, error: { ...formula.error, corrections } };
}
