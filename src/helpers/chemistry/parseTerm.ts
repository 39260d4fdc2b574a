import type { Correction, EquationError, Formula, FormulaError } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { isDigit } from './characterClasses';
import { createCorrection } from './createCorrection';
import { formatFormula } from './formatFormula';
import { MAX_COUNT } from './inputLimits';
import { parseFormula } from './parseFormula';

const FRACTIONAL_COEFFICIENT = /^\d* ?(?:[./,⁄] ?\d|[¼-¾])/;
const SUBTRACTED_ELECTRONS = /- *\d* *e[-⁻]?$/;
/** In an equation, `H2 O2` may be one formula with a stray space or two without their plus. */
const SPACE_BEFORE_FORMULA = /([A-Za-z)\]₀-₉⁺⁻+-]\d*) +(?=\d*[A-Z])/;

/** A zero that starts the term, or is in a term of digits alone, is a mistyped O. */
function countCoefficientDigits(text: string): number {
  let length = 0;
  while (isDigit(text.charAt(length))) {
    length += 1;
  }
  const zeroIndex = text.indexOf('0');
  return zeroIndex === 0 || (length === text.length && zeroIndex > 0) ? zeroIndex : length;
}

function prefixCorrections(prefix: string, corrections?: Correction[]): Correction[] | undefined {
  return corrections?.map(({ text, label }) => ({ text: prefix + text, label }));
}

function createSpeciesError(
  speciesText: string,
  prefix: string,
  error: FormulaError,
): EquationError {
  if (FRACTIONAL_COEFFICIENT.test(speciesText)) {
    return { kind: 'fractionalCoefficient' };
  }
  if (SUBTRACTED_ELECTRONS.test(speciesText)) {
    return { kind: 'subtractedElectrons' };
  }
  const corrections = prefixCorrections(prefix, error.corrections);
  return { kind: 'invalidSpecies', speciesText, cause: error, corrections };
}

function listSpaceCorrections(formulaText: string): Correction[] {
  const separated = createCorrection(formulaText.replace(SPACE_BEFORE_FORMULA, '$1 + '));
  const [firstText = ''] = separated.text.split(' + ');
  const corrections = parseFormula(firstText).ok ? [separated] : [];
  const formula = parseFormula(formulaText);
  return formula.ok
    ? [...corrections, { text: formulaText.replace(/ /g, ''), label: formatFormula(formula.value) }]
    : corrections;
}

/** Reads a formula with an optional coefficient. Corrections replace `text` alone. */
export function parseTerm(
  text: string,
): Result<{ coefficient: number; formula: Formula }, EquationError> {
  if (text === '' || text === '+') {
    return { ok: false, error: { kind: 'missingSpecies' } };
  }
  const digits = text.slice(0, countCoefficientDigits(text));
  const formulaText = text.slice(digits.length).trim();
  const coefficient = digits === '' ? 1 : Number(digits);
  if (coefficient > MAX_COUNT) {
    const cause: FormulaError = { kind: 'countTooLarge', maxCount: MAX_COUNT };
    return { ok: false, error: createSpeciesError(text, digits, cause) };
  }
  if (SPACE_BEFORE_FORMULA.test(formulaText)) {
    const corrections = prefixCorrections(digits, listSpaceCorrections(formulaText));
    return { ok: false, error: { kind: 'ambiguousSpace', speciesText: text, corrections } };
  }
  const formula = parseFormula(formulaText);
  return formula.ok
    ? { ok: true, value: { coefficient, formula: formula.value } }
    : { ok: false, error: createSpeciesError(text, digits, formula.error) };
}
