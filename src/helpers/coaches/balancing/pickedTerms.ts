import type { EquationSide } from '../../../types/chemistry';
import { findArrow } from '../../chemistry/findArrow';
import { formatFormula } from '../../chemistry/formatFormula';
import { parseTerm } from '../../chemistry/parseTerm';
import { splitTerms } from '../../chemistry/splitTerms';
import { normaliseTypedText } from '../../numbers/normaliseTypedText';

/** `formula` is in Unicode. Both fields hold the typed text of a term that cannot be parsed. */
type PickedTerm = { text: string; formula: string };

type PickedTerms = Record<EquationSide, PickedTerm[]> & { isReversible: boolean };

function readSide(text: string): PickedTerm[] {
  return splitTerms(text, 0, text.length)
    .filter(term => term.text !== '')
    .map(term => {
      const parsed = parseTerm(term.text);
      if (!parsed.ok) {
        return { text: term.text, formula: term.text };
      }
      const { coefficient } = parsed.value;
      const formula = formatFormula(parsed.value.formula);
      return { text: coefficient === 1 ? formula : `${coefficient}${formula}`, formula };
    });
}

/** Reads an equation that may be unfinished or invalid, so that picking loses nothing typed. */
export function readPickedTerms(typedText: string): PickedTerms {
  const text = normaliseTypedText(typedText);
  const arrow = findArrow(text);
  const { start, end, isReversible } = arrow.ok
    ? arrow.value
    : { start: text.length, end: text.length, isReversible: false };
  return {
    reactants: readSide(text.slice(0, start)),
    products: readSide(text.slice(end)),
    isReversible,
  };
}

/** Adds `formula` to one side of the equation in `text`, or removes it if it is already there. */
export function toggleFormula(text: string, side: EquationSide, formula: string): string {
  const terms = readPickedTerms(text);
  const otherTerms = terms[side].filter(term => term.formula !== formula);
  terms[side] =
    otherTerms.length < terms[side].length
      ? otherTerms
      : [...otherTerms, { text: formula, formula }];
  const [reactantText, productText] = [terms.reactants, terms.products].map(sideTerms =>
    sideTerms.map(term => term.text).join(' + '),
  );
  const arrow = terms.isReversible ? '⇌' : '→';
  return reactantText || productText ? `${reactantText} ${arrow} ${productText}` : '';
}
