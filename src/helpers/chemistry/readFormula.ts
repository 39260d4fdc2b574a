import type { Formula, FormulaError } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { replaceSuperscripts } from '../numbers/scriptDigits';
import { correctDigitOne } from './correctDigitOne';
import { countAtoms } from './countAtoms';
import { createCorrection } from './createCorrection';
import { diagnoseUnknownSymbol } from './diagnoseUnknownSymbol';
import { MAX_COUNT } from './inputLimits';
import { readFormulaParts } from './readFormulaParts';
import { readFormulaSuffix } from './readFormulaSuffix';

const SPACE_OR_NON_ASCII = /[^!-~]/;
/** The space in `SO4 2-` separates a count from a charge. */
const SPACE_BEFORE_CHARGE = /([\d₀-₉]) +(?=\d ?[+-])/;
const SPACE_BETWEEN_DIGITS = /[\d₀-₉] +[\d₀-₉]/;
/** `HCI` would count as carbon and iodine. `CI4` alone is a real compound of the two. */
const MISTYPED_SMALL_L = /(?!^CI[4₄]$)([AC])I(?![a-z])/;
/** A raised number with no sign, as in `CO²`. After a count, as in `SO4^2`, it starts a charge. */
const SUPERSCRIPT_COUNT = /([A-Za-z)])\^(?=\d+(?![\d+-]))/g;

function diagnoseSuffixError(text: string, error: FormulaError): FormulaError {
  const loweredText = text.replace(SUPERSCRIPT_COUNT, '$1');
  return loweredText === text
    ? error
    : { kind: 'superscriptCount', corrections: [createCorrection(loweredText)] };
}

function readCompactFormula(text: string): Result<Formula, FormulaError> {
  // This precedes the suffix, which would read `C1-` as carbon with a charge of 1−.
  const correctedText = correctDigitOne(text);
  if (correctedText !== text) {
    const corrections = [createCorrection(correctedText)];
    return { ok: false, error: { kind: 'oneForSmallL', corrections } };
  }
  const suffix = readFormulaSuffix(text);
  if (!suffix.ok) {
    return { ok: false, error: diagnoseSuffixError(text, suffix.error) };
  }
  const { start, charge, state } = suffix.value;
  const body = text.slice(0, start);
  if (body === '') {
    return { ok: false, error: { kind: 'emptyFormula' } };
  }
  if (body === 'e' || body === 'E') {
    return charge === 0 || charge === -1
      ? { ok: true, value: { parts: [], atomCounts: {}, charge: -1, state } }
      : { ok: false, error: { kind: 'invalidCharge' } };
  }
  if (MISTYPED_SMALL_L.test(body)) {
    const corrections = [
      createCorrection(body.replace(MISTYPED_SMALL_L, '$1l') + text.slice(start)),
    ];
    return { ok: false, error: { kind: 'capitalIForSmallL', corrections } };
  }
  const parts = readFormulaParts(text, start);
  if (!parts.ok) {
    return parts.error.kind === 'unknownSymbol'
      ? { ok: false, error: diagnoseUnknownSymbol(parts.error.symbol, body, text.slice(start)) }
      : parts;
  }
  const atomCounts = countAtoms(parts.value);
  return Math.max(...Object.values(atomCounts)) > MAX_COUNT
    ? { ok: false, error: { kind: 'countTooLarge', maxCount: MAX_COUNT } }
    : { ok: true, value: { parts: parts.value, atomCounts, charge, state } };
}

/** Reads normalised `text`. A correction fixes only the first fault and has no Unicode label. */
export function readFormula(text: string): Result<Formula, FormulaError> {
  if (!SPACE_OR_NON_ASCII.test(text)) {
    return readCompactFormula(text);
  }
  const caretText = replaceSuperscripts(text).replace(SPACE_BEFORE_CHARGE, '$1^');
  return SPACE_BETWEEN_DIGITS.test(caretText)
    ? { ok: false, error: { kind: 'misplacedNumber' } }
    : readCompactFormula(caretText.replace(/ /g, ''));
}
