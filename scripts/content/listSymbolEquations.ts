const TERM = String.raw`(?:\d+ )?[^\s+→⇌]+`;
const SIDE = String.raw`${TERM}(?: \+ ${TERM})*`;
/** The first group is a blank or an `n` that stands apart from the first term. */
const ARROW_EXPRESSION = new RegExp(
  String.raw`(?<!\S)((?:[_…□]+|\.{3,}|\?|n) )?(${SIDE} [→⇌] ${SIDE})`,
  'g',
);
const TERM_SEPARATOR = / [+→⇌] /;
const FORMULA_TERM = /^\d* ?(?:e⁻|[A-Z([][A-Za-z\d₀-₉⁰¹²³⁴-⁹⁺⁻()[\]·]*)$/;
/** A capitalised word, or a letter that stands for an unknown substance or element. */
const WORD_OR_PLACEHOLDER = /[A-Z][a-z]{2}|(?:^\d* ?[ADEGJLTY]|[MQRXZ])(?![a-z])/;

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes the punctuation of the surrounding sentence, but not a formula's own brackets. */
function trimPunctuation(expression: string): string {
  const text = expression.replace(/^[“‘"']+|[.,;:?!”’"']+$/g, '');
  const terms = text.split(TERM_SEPARATOR);
  const [firstSurplus = 0, lastSurplus = 0] = [terms[0] ?? '', terms.at(-1) ?? ''].map(
    term => countOccurrences(term, '(') - countOccurrences(term, ')'),
  );
  const start = firstSurplus > 0 && text.startsWith('(') ? 1 : 0;
  return text.slice(start, lastSurplus < 0 && text.endsWith(')') ? -1 : undefined);
}

function isSymbolEquation(expression: string): boolean {
  const terms = expression.split(TERM_SEPARATOR);
  // An arrow between two bare formulae, as in "Fe²⁺ → Fe³⁺", only says that one becomes the other.
  const isBareChange = terms.length === 2 && !terms.some(term => /^\d/.test(term));
  return (
    !isBareChange && terms.every(term => FORMULA_TERM.test(term) && !WORD_OR_PLACEHOLDER.test(term))
  );
}

/**
 * Lists the complete symbol equations in `text`, as written. Word equations, general formulae and
 * equations with blanks or placeholders are left out.
 */
export function listSymbolEquations(text: string): string[] {
  const plainText = text.replaceAll('**', '').replaceAll('\u00A0', ' ');
  return [...plainText.matchAll(ARROW_EXPRESSION)]
    .filter(([, leadingBlank]) => leadingBlank === undefined)
    .map(([, , expression = '']) => trimPunctuation(expression))
    .filter(isSymbolEquation);
}
