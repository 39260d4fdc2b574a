import type { NumberError } from '../../types/numbers';
import type { Result } from '../../types/result';
import { normaliseTypedText } from './normaliseTypedText';
import { parseDecimal } from './parseDecimal';
import { replaceSuperscripts } from './scriptDigits';

const MAX_LENGTH = 40;
/** The range of a school calculator. A product of several such values is still finite. */
const MAX_MAGNITUDE = 1e100;
const MIN_MAGNITUDE = 1e-99;

/** Captures the mantissa and the exponent of `3x10^23` or `3E23`. */
const STANDARD_FORM = /^([\d.,· ]*?) ?(?:[x×*·⋅✕] ?10 ?(?:\^|\*\*)|e(?![a-z])) ?(.*)$/i;
const BARE_POWER_OF_TEN = /^10 ?\^/;
const EXPONENT = /^(?:[+-]? ?\d+|\( ?[+-]? ?\d+ ?\))$/;

function findMantissaError(mantissa: string): NumberError | undefined {
  if (/[x×*✕] ?10$/i.test(mantissa)) {
    return { kind: 'missingExponent' };
  }
  if (/^[\d.,· ]*([x×*✕] ?\d|\^)/i.test(mantissa)) {
    return { kind: 'malformedStandardForm' };
  }
  const letters = /[a-z]+/i.exec(mantissa)?.[0];
  if (letters !== undefined) {
    return { kind: 'letters', letters };
  }
  if (/[/÷⁄¼-¾⅐-⅞]/.test(mantissa)) {
    return { kind: 'fraction' };
  }
  if (/[+-]/.test(mantissa)) {
    return { kind: 'misplacedSign' };
  }
  const character = /[^\d.,· ]/u.exec(mantissa)?.[0];
  return character === undefined ? undefined : { kind: 'unexpectedCharacter', character };
}

function findExponentError(exponent: string): NumberError | undefined {
  if (EXPONENT.test(exponent)) {
    return undefined;
  }
  return { kind: /^[+\-() ]*$/.test(exponent) ? 'missingExponent' : 'invalidExponent' };
}

function parseMagnitude(text: string): Result<number, NumberError> {
  const withMantissa = BARE_POWER_OF_TEN.test(text) ? `1×${text}` : text;
  const [, mantissa = text, exponent = '0'] = STANDARD_FORM.exec(withMantissa) ?? [];
  const error = findMantissaError(mantissa) ?? findExponentError(exponent);
  if (error) {
    return { ok: false, error };
  }
  const decimal = parseDecimal(mantissa.replace(/·/g, '.'));
  if (!decimal.ok) {
    return decimal;
  }
  const value = Number(`${decimal.value}e${exponent.replace(/[() ]/g, '')}`);
  if (value >= MAX_MAGNITUDE) {
    return { ok: false, error: { kind: 'tooLarge' } };
  }
  if (value < MIN_MAGNITUDE && /[1-9]/.test(decimal.value)) {
    return { ok: false, error: { kind: 'tooSmall' } };
  }
  return { ok: true, value };
}

/** Reads a typed decimal or standard-form number. */
export function parseNumber(text: string): Result<number, NumberError> {
  if (text.trim().length > MAX_LENGTH) {
    return { ok: false, error: { kind: 'tooLong', maxLength: MAX_LENGTH } };
  }
  const normalised = normaliseTypedText(text).replace(/ +/g, ' ');
  if (normalised === '') {
    return { ok: false, error: { kind: 'empty' } };
  }
  const magnitude = parseMagnitude(replaceSuperscripts(normalised.replace(/^[+-] ?/, '')));
  const isNegative = normalised.startsWith('-') && magnitude.ok && magnitude.value !== 0;
  return isNegative ? { ok: true, value: -magnitude.value } : magnitude;
}
