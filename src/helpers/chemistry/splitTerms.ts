import { isDigit } from './characterClasses';

/** A coefficient and its formula, and the index at which they start in the equation's text. */
export type Term = { text: string; start: number };

/** An optional coefficient, then a letter, a mistyped O, or a bracket that is no state symbol. */
const TERM_START = /^ *[\d/.½]* *(?:[a-z[]|0|\((?!(?:s|l|g|aq)\)))/i;

/** A `+` is a separator, not a charge, when a formula follows it or a space precedes it. */
function isSeparator(text: string, index: number, end: number): boolean {
  const previousCharacter = text.charAt(index - 1);
  if (previousCharacter === ' ') {
    return true;
  }
  const followsCaret =
    previousCharacter === '^' || (isDigit(previousCharacter) && text.charAt(index - 2) === '^');
  return !followsCaret && TERM_START.test(text.slice(index + 1, end));
}

function createTerm(text: string, start: number, end: number): Term {
  const untrimmed = text.slice(start, end);
  const trimmed = untrimmed.trim();
  return { text: trimmed, start: start + untrimmed.indexOf(trimmed) };
}

/** Splits the side of an equation that lies between `start` and `end` in `text`. */
export function splitTerms(text: string, start: number, end: number): Term[] {
  const terms: Term[] = [];
  let termStart = start;
  let index = text.indexOf('+', start);
  while (index !== -1 && index < end) {
    if (isSeparator(text, index, end)) {
      terms.push(createTerm(text, termStart, index));
      termStart = index + 1;
    }
    index = text.indexOf('+', index + 1);
  }
  terms.push(createTerm(text, termStart, end));
  return terms;
}
