const ALUMINIUM = /(?:A|^a)1/;
/** Nobody writes a count of 1, except from a general formula, as in `C1H4`. */
const CHLORINE = /C1(?![\dH])/;
/** `C12` or `C103` is Cl₂ or ClO₃, unless hydrogen or a halogen follows, as on a carbon chain. */
const CHLORINE_BEFORE_DIGIT = /C1(?=(?:[2-7]|0[2-4]?)(?!\d|[^.·]*(?:[HF](?![a-z])|Cl)))/;
const LIQUID_STATE = /\(1(?=\))/;
const MISTYPED_SMALL_L = new RegExp(
  [ALUMINIUM, CHLORINE, CHLORINE_BEFORE_DIGIT, LIQUID_STATE].map(({ source }) => source).join('|'),
  'g',
);

/** Replaces each digit 1 in `text` that is more likely to be the l of Al, Cl or (l). */
export function correctDigitOne(text: string): string {
  return text.includes('1')
    ? text.replace(MISTYPED_SMALL_L, match => match.replace('1', 'l'))
    : text;
}
