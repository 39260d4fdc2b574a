import { unitSchema } from '../../types/units';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const NUMBER_BEFORE_UNIT = new RegExp(
  `([\\d⁰¹²³⁴-⁹…]) (?=(?:${unitSchema.options.join('|')})(?![A-Za-z]))`,
  'g',
);
const BOND_BEFORE_ENERGY = /([A-Z][a-z]?[–=≡])([A-Z][a-z]?) (?=\d{3})/g;

/**
 * Keeps a number whole and with its unit, power of ten or bond, and a compound unit or a
 * suffix such as -ide whole, in wrapping.
 */
export function preventAwkwardBreaks(text: string): string {
  return text
    .replace(/(\d) (?=\d{3}\b)/g, `$1${NO_BREAK_SPACE}`)
    .replace(/([ *]-)(?=[a-z])/g, `$1${WORD_JOINER}`)
    .replace(BOND_BEFORE_ENERGY, `$1${WORD_JOINER}$2${NO_BREAK_SPACE}`)
    .replace(NUMBER_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(/([\d…]) × (?=10[⁻⁰¹²³⁴-⁹])/g, `$1${NO_BREAK_SPACE}×${NO_BREAK_SPACE}`)
    .replace(/\/(?=(?:dm³|cm³|mol|min|s|g)(?![a-z]))/g, `/${WORD_JOINER}`);
}
