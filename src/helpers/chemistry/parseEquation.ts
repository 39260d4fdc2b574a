import type { Equation, EquationError, Formula } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { normaliseTypedText } from '../numbers/normaliseTypedText';
import { correctTerms } from './correctTerms';
import { findArrow, type Arrow } from './findArrow';
import { formatEquation } from './formatEquation';
import { formatFormula } from './formatFormula';
import { hasPolymerNotation } from './hasPolymerNotation';
import { MAX_SPECIES_COUNT, MAX_TEXT_LENGTH } from './inputLimits';
import { listSpecies } from './listSpecies';
import { parseTerm } from './parseTerm';
import { repairEquationText } from './repairEquationText';
import { splitTerms, type Term } from './splitTerms';

function isEmptySide(terms: Term[]): boolean {
  return terms.length === 1 && terms[0]?.text === '';
}

function findTermCountError(
  reactantTerms: Term[],
  productTerms: Term[],
): EquationError | undefined {
  if (isEmptySide(reactantTerms)) {
    return { kind: 'emptySide', side: 'reactants' };
  }
  if (isEmptySide(productTerms)) {
    return { kind: 'emptySide', side: 'products' };
  }
  return reactantTerms.length + productTerms.length > MAX_SPECIES_COUNT
    ? { kind: 'tooManySpecies', maxSpeciesCount: MAX_SPECIES_COUNT }
    : undefined;
}

/** Among ions, the first hyphen of `Cl-->` may be a charge or part of the arrow. */
function findAmbiguousArrow(
  text: string,
  arrow: Arrow,
  equation: Equation,
): EquationError | undefined {
  if (!text.startsWith('--', arrow.start) || text.charAt(arrow.start - 1) === ' ') {
    return undefined;
  }
  const { reactants } = equation;
  const lastReactant = reactants[reactants.length - 1];
  const hasIons = listSpecies(equation).some(formula => formula.charge !== 0);
  if (!hasIons || lastReactant?.charge !== 0 || lastReactant.state !== undefined) {
    return undefined;
  }
  const reactantText = text.slice(0, arrow.start);
  const productText = text.slice(arrow.end).trim();
  const corrections = [`${reactantText}-`, reactantText].map(sideText => {
    const term = parseTerm(splitTerms(sideText, 0, sideText.length).pop()?.text ?? '');
    const label = term.ok ? formatFormula(term.value.formula) : sideText;
    return { text: `${sideText} -> ${productText}`, label };
  });
  return { kind: 'ambiguousArrow', corrections };
}

function readEquation(text: string): Result<Equation, EquationError> {
  const arrowResult = findArrow(text);
  if (!arrowResult.ok) {
    return arrowResult;
  }
  const arrow = arrowResult.value;
  const reactantTerms = splitTerms(text, 0, arrow.start);
  const productTerms = splitTerms(text, arrow.end, text.length);
  const termCountError = findTermCountError(reactantTerms, productTerms);
  if (termCountError) {
    return { ok: false, error: termCountError };
  }
  const terms = reactantTerms.concat(productTerms);
  const species: Formula[] = [];
  const coefficients: number[] = [];
  for (const term of terms) {
    const parsed = parseTerm(term.text);
    if (!parsed.ok) {
      const { error } = parsed;
      const corrections = error.corrections && correctTerms(text, terms, term, error.corrections);
      return { ok: false, error: { ...error, corrections } };
    }
    species.push(parsed.value.formula);
    coefficients.push(parsed.value.coefficient);
  }
  const equation = {
    reactants: species.slice(0, reactantTerms.length),
    products: species.slice(reactantTerms.length),
    coefficients,
    isReversible: arrow.isReversible,
  };
  const error = findAmbiguousArrow(text, arrow, equation);
  return error ? { ok: false, error } : { ok: true, value: equation };
}

/** Finds a cause in the whole of `text`, which failed to parse, that explains it better than a term. */
function diagnoseText(text: string): EquationError | undefined {
  if (hasPolymerNotation(text)) {
    return { kind: 'polymer' };
  }
  const repair = repairEquationText(text);
  if (!repair) {
    return undefined;
  }
  const equation = readEquation(repair.text);
  const label = equation.ok ? formatEquation(equation.value) : repair.text;
  const isUsable = equation.ok || Boolean(equation.error.corrections?.length);
  return { kind: repair.fault, corrections: isUsable ? [{ text: repair.text, label }] : undefined };
}

/** Reads a symbol equation. Numbers before the formulae become its coefficients. */
export function parseEquation(text: string): Result<Equation, EquationError> {
  // A pasted equation may bring the full stop of its sentence.
  const normalised = normaliseTypedText(text).replace(/\.$/, '');
  if (normalised === '') {
    return { ok: false, error: { kind: 'emptyEquation' } };
  }
  if (normalised.length > MAX_TEXT_LENGTH) {
    return { ok: false, error: { kind: 'tooLong', maxLength: MAX_TEXT_LENGTH } };
  }
  const equation = readEquation(normalised);
  return equation.ok ? equation : { ok: false, error: diagnoseText(normalised) ?? equation.error };
}
