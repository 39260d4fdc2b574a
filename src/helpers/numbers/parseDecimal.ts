import type { NumberError } from '../../types/numbers';
import type { Result } from '../../types/result';

/** No group of thousands starts with a zero, so the comma in `0,250` is a decimal comma. */
const COMMA_GROUPED = /^[1-9]\d{0,2}(, ?\d{3})+(\.[\d ]*)?$/;
const SPACE_GROUPED_WHOLE_PART = /^(\d*|[1-9]\d{0,2}( \d{3})+)$/;
const SPACE_GROUPED_FRACTION = /^(\d*|(\d{3} )+\d{1,3})$/;

/** Reads unsigned digits with decimal and grouping separators into the form `123.45`. */
export function parseDecimal(text: string): Result<string, NumberError> {
  if (!/\d/.test(text)) {
    return { ok: false, error: { kind: 'noDigits' } };
  }
  const ungrouped = COMMA_GROUPED.test(text) ? text.replace(/, ?/g, '') : text;
  const [wholePart = '', fraction = '', ...surplusParts] = ungrouped.split(/ ?[.,] ?/);
  if (surplusParts.length > 0) {
    const kind = text.split('.').length > 2 ? 'severalDecimalPoints' : 'misplacedComma';
    return { ok: false, error: { kind } };
  }
  if (!SPACE_GROUPED_WHOLE_PART.test(wholePart) || !SPACE_GROUPED_FRACTION.test(fraction)) {
    return { ok: false, error: { kind: 'misplacedSpace' } };
  }
  return { ok: true, value: `${wholePart}.${fraction}`.replace(/ /g, '') };
}
