import type { NumberError } from '../../types/numbers';
import type { Result } from '../../types/result';
import { describeNumberError } from './describeNumberError';
import { normaliseTypedText } from './normaliseTypedText';
import { parseNumber } from './parseNumber';
import { replaceSuperscripts } from './scriptDigits';

/** `unit` is the one that the field shows now. */
type FieldUnit = { unit?: string; hasUnitPicker?: boolean };

/** Makes `cm3`, `CM^3` and `cm³` equal. */
function foldUnit(text: string): string {
  return replaceSuperscripts(text).replace(/[ ^]/g, '').toLowerCase();
}

function removeUnit(text: string, unit: string): string {
  const foldedUnit = foldUnit(unit);
  const unitIndex = text
    .split('')
    .findIndex((_, index) => foldUnit(text.slice(index)) === foldedUnit);
  // The g of `4 kg` is not a unit of its own.
  return unitIndex > 0 && !/[a-z/]/i.test(text.charAt(unitIndex - 1))
    ? text.slice(0, unitIndex)
    : text;
}

function mayBeUnit(error: NumberError): boolean {
  return (
    error.kind === 'letters' || (error.kind === 'unexpectedCharacter' && error.character === '%')
  );
}

/** Reads a number that may end in its field's own unit. The error is a message for the learner. */
export function parseQuantity(
  text: string,
  { unit, hasUnitPicker }: FieldUnit,
): Result<number, string> {
  const bareNumber = parseNumber(text);
  const number =
    bareNumber.ok || bareNumber.error.kind === 'tooLong' || unit === undefined
      ? bareNumber
      : parseNumber(removeUnit(normaliseTypedText(text), unit));
  if (number.ok) {
    return number;
  }
  const advice = hasUnitPicker && mayBeUnit(number.error) ? ' Choose the unit beside it.' : '';
  return { ok: false, error: describeNumberError(number.error) + advice };
}
