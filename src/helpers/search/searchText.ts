import { normaliseTypedText } from '../numbers/normaliseTypedText';

const PLAIN_CHARACTERS = new Map(
  [
    ['₀₁₂₃₄₅₆₇₈₉ₙᵣ₊', '0123456789nr+'],
    ['⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', '0123456789+-'],
    ['‘’“”–−', `''""--`],
    ['éâ', 'ea'],
  ].flatMap(([from = '', to = '']) =>
    [...from].map((character, index) => [character, to.charAt(index)] as const),
  ),
);

/**
 * Folds case, subscripts, superscripts and punctuation, so that `co2` matches CO₂. It keeps the
 * length of `text`, so an index in the result is also an index in the original.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ -~]/g, character => PLAIN_CHARACTERS.get(character) ?? character);
}

/** The folded words of a typed query, in the course's spellings. */
export function listQueryWords(query: string): string[] {
  return foldText(normaliseTypedText(query))
    .replaceAll('sulph', 'sulf')
    .replaceAll('aluminum', 'aluminium')
    .replace(/([^s])iz(?=e|ing|ation)/g, '$1is')
    .split(/[\s,?!"^]+/)
    .map(word => word.replace(/\.$/, ''))
    .filter(Boolean);
}
