export type NumberKey = 'sign' | 'point' | 'power';
export type TextSelection = { start: number; end: number };
type TextEdit = { text: string; cursorIndex: number };

const POWER_OF_TEN = '×10^';
const LEADING_SIGN = /^\s*[-−–+]?/;

/** Toggles the exponent's sign if the cursor is after ×10^, and the number's sign otherwise. */
function toggleSign(text: string, cursorIndex: number): TextEdit {
  const powerIndex = text.indexOf(POWER_OF_TEN);
  const signIndex =
    powerIndex >= 0 && cursorIndex > powerIndex ? powerIndex + POWER_OF_TEN.length : 0;
  const oldSign = LEADING_SIGN.exec(text.slice(signIndex))?.[0] ?? '';
  const newSign = /[-−–]/.test(oldSign) ? '' : '−';
  const digitsIndex = signIndex + oldSign.length;
  return {
    text: text.slice(0, signIndex) + newSign + text.slice(digitsIndex),
    cursorIndex: Math.max(cursorIndex, digitsIndex) + newSign.length - oldSign.length,
  };
}

/**
 * Returns a number field's text and cursor after one of its own keys. The point and ×10^ replace
 * `selection`, which defaults to the end of `text`, unless the result could not be a number.
 */
export function applyNumberKey(
  text: string,
  key: NumberKey,
  selection: TextSelection = { start: text.length, end: text.length },
): TextEdit {
  const cursorIndex = Math.min(selection.end, text.length);
  if (key === 'sign') {
    return toggleSign(text, cursorIndex);
  }
  const prefix = text.slice(0, selection.start);
  const suffix = text.slice(cursorIndex);
  const isInvalid =
    key === 'point'
      ? prefix.includes('×') || (prefix + suffix).includes('.')
      : (prefix + suffix).includes(POWER_OF_TEN) || suffix.includes('.');
  if (isInvalid) {
    return { text, cursorIndex };
  }
  const [defaultDigit, symbol] = key === 'point' ? ['0', '.'] : ['1', POWER_OF_TEN];
  const newPrefix = prefix + (/\d/.test(prefix) ? '' : defaultDigit) + symbol;
  return { text: newPrefix + suffix, cursorIndex: newPrefix.length };
}
