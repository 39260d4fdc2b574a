import { isLowerCaseLetter } from '../chemistry/characterClasses';
import { normaliseTypedText } from '../numbers/normaliseTypedText';
import { SUBSCRIPT_DIGITS, SUPERSCRIPT_DIGITS } from '../numbers/scriptDigits';
import { SUBSTANCE_NAMES } from './substanceNames';

/** `variants` are other forms of `text` that also count as a match. */
export type QueryWord = { text: string; variants: string[] };

/** A hyphen beside a word, as opposed to the charge of `oh-` or the bond of `c-h`. */
const WORD_HYPHEN = /([a-z]{3})-|-(?=[a-z]{3})/g;
const PLURAL = /^[a-z]{2,}[a-rt-z]s$/;

const PLAIN_CHARACTERS = new Map(
  [
    [`${SUBSCRIPT_DIGITS}ₙᵣ₊`, '0123456789nr+'],
    [`${SUPERSCRIPT_DIGITS}⁺⁻`, '0123456789+-'],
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

function getSingular(word: string): string {
  return PLURAL.test(word)
    ? word.replace(/ies$/, 'y').replace(/(ss|x|ch|sh|gas)es$|s$/, '$1')
    : word;
}

function createQueryWord(text: string): QueryWord {
  const formula = text.replaceAll('0', 'o');
  const name = SUBSTANCE_NAMES.get(text) ?? SUBSTANCE_NAMES.get(formula) ?? text;
  return { text, variants: [getSingular(text), formula, name].filter(variant => variant !== text) };
}

/** The folded words of a typed query, in the course's spellings. */
export function listQueryWords(query: string): QueryWord[] {
  return foldText(normaliseTypedText(query))
    .replaceAll('sulph', 'sulf')
    .replaceAll('aluminum', 'aluminium')
    .replace(/([^s])iz(?=e|ing|ation)/g, '$1is')
    .replace(WORD_HYPHEN, '$1 ')
    .split(/[\s,?!"^]+/)
    .map(word => word.replace(/^'|'s?\.?$|\.$/g, ''))
    .filter(Boolean)
    .map(createQueryWord);
}

function findWordStart(foldedText: string, variant: string): number {
  let index = foldedText.indexOf(variant);
  while (index > 0 && isLowerCaseLetter(foldedText.charAt(index - 1))) {
    index = foldedText.indexOf(variant, index + 1);
  }
  return index;
}

/**
 * Returns the index of `word` in `foldedText`, or −1. A variant must start a word, so that "ions"
 * finds "ion" but not "reaction".
 */
export function findQueryWord(foldedText: string, word: QueryWord): number {
  return word.variants.reduce(
    (index, variant) => (index === -1 ? findWordStart(foldedText, variant) : index),
    foldedText.indexOf(word.text),
  );
}

/** Whether `foldedText` consists of `words` and nothing else, in order and in any of their variants. */
export function isWholeTextMatch(foldedText: string, [word, ...otherWords]: QueryWord[]): boolean {
  if (!word) {
    return foldedText === '';
  }
  return [word.text, ...word.variants].some(
    form =>
      foldedText.startsWith(form) &&
      isWholeTextMatch(foldedText.slice(form.length).replace(/^[ -]/, ''), otherWords),
  );
}
