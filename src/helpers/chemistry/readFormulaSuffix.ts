import type { FormulaError, StateSymbol } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { createCorrection } from './createCorrection';

/** `start` is the index at which the charge and the state symbol begin. */
type FormulaSuffix = { start: number; charge: number; state?: StateSymbol };

const STATE_SYMBOLS: StateSymbol[] = ['s', 'l', 'g', 'aq'];
const MAX_CHARGE = 9;

const CHARGE_CHARACTER = /[\^+-]/;
/** Captures the body, caret, leading digits, signs and trailing digits of `SO4^2-` or `Fe+3`. */
const CHARGED_FORMULA = /^([^^+-]*?)(\^?)(\d*)(\++|-+)(\d*)$/;
/** A number after a lone element or a complex in square brackets is not a count. */
const BODY_WITHOUT_COUNT = /^[A-Z][a-z]?$|\]$/;

function readState(text: string): StateSymbol | undefined {
  if (!text.endsWith(')')) {
    return undefined;
  }
  const suffix = text.slice(text.lastIndexOf('(')).toLowerCase();
  return STATE_SYMBOLS.find(state => suffix === `(${state})`);
}

/** Reads the charge at the end of `text`. `stateText` is restored in corrections. */
function readCharge(text: string, stateText: string): Result<FormulaSuffix, FormulaError> {
  const match = CHARGED_FORMULA.exec(text);
  if (!match) {
    return { ok: false, error: { kind: 'invalidCharge' } };
  }
  const [, body = '', caret = '', digits = '', signs = '', trailingDigits = ''] = match;
  const hasSizeInSigns = signs.length > 1 || trailingDigits !== '';
  const mayEndInCharge = caret === '' && !hasSizeInSigns && !digits.includes('0');
  if (mayEndInCharge && digits.length > 1 && !digits.endsWith('1')) {
    const corrected = `${body}${digits.slice(0, -1)}^${digits.slice(-1)}${signs}${stateText}`;
    return {
      ok: false,
      error: { kind: 'ambiguousCharge', corrections: [createCorrection(corrected)] },
    };
  }
  const areDigitsCharge = caret !== '' || (mayEndInCharge && BODY_WITHOUT_COUNT.test(body));
  const chargeDigits = areDigitsCharge ? digits : '';
  const statedSizes = [chargeDigits, signs.length > 1 ? String(signs.length) : '', trailingDigits];
  const [size = 1, ...surplusSizes] = statedSizes.filter(sizeText => sizeText !== '').map(Number);
  if (surplusSizes.length > 0 || size < 1 || size > MAX_CHARGE) {
    return { ok: false, error: { kind: 'invalidCharge' } };
  }
  const start = body.length + (areDigitsCharge ? 0 : digits.length);
  return { ok: true, value: { start, charge: signs.startsWith('+') ? size : -size } };
}

/** Reads the charge and state symbol that end `text`, which has no spaces or superscripts. */
export function readFormulaSuffix(text: string): Result<FormulaSuffix, FormulaError> {
  const state = readState(text);
  const stateStart = state === undefined ? text.length : text.lastIndexOf('(');
  if (!CHARGE_CHARACTER.test(text)) {
    return { ok: true, value: { start: stateStart, charge: 0, state } };
  }
  const suffix = readCharge(text.slice(0, stateStart), text.slice(stateStart));
  return suffix.ok ? { ok: true, value: { ...suffix.value, state } } : suffix;
}
