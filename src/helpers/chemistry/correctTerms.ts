import type { Correction } from '../../types/chemistry';
import { parseTerm } from './parseTerm';
import type { Term } from './splitTerms';

function findOnlyCorrection(term: Term): Correction | undefined {
  const parsed = parseTerm(term.text);
  const corrections = parsed.ok ? [] : (parsed.error.corrections ?? []);
  return corrections.length === 1 ? corrections[0] : undefined;
}

/**
 * Turns each of `corrections`, which replace `faultyTerm`, into a correction of the whole `text`.
 * Other terms that have only one reading are corrected too, so that one tap fixes `h2 + o2 -> h2o`.
 */
export function correctTerms(
  text: string,
  terms: Term[],
  faultyTerm: Term,
  corrections: Correction[],
): Correction[] {
  const onlyCorrections = terms.map(findOnlyCorrection);
  return corrections.map(faultyTermCorrection => {
    const labels = new Set<string>();
    let correctedText = '';
    let copiedLength = 0;
    terms.forEach((term, index) => {
      const correction = term === faultyTerm ? faultyTermCorrection : onlyCorrections[index];
      if (correction) {
        correctedText += text.slice(copiedLength, term.start) + correction.text;
        copiedLength = term.start + term.text.length;
        labels.add(correction.label);
      }
    });
    return { text: correctedText + text.slice(copiedLength), label: [...labels].join(', ') };
  });
}
