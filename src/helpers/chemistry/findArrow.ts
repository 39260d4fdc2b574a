import type { EquationError } from '../../types/chemistry';
import type { Result } from '../../types/result';

export type Arrow = { start: number; end: number; isReversible: boolean };

/** The first group matches a reversible arrow. */
const ARROW = /(<[-=]+>|[⇌⇋⇄⇆↔⟷])|-+ ?>|=+>?|[→⟶➔➜➝➞➡⇒⟹]/;

export function findArrow(text: string): Result<Arrow, EquationError> {
  const match = ARROW.exec(text);
  if (!match) {
    return { ok: false, error: { kind: 'missingArrow' } };
  }
  const end = match.index + match[0].length;
  return ARROW.test(text.slice(end))
    ? { ok: false, error: { kind: 'severalArrows' } }
    : { ok: true, value: { start: match.index, end, isReversible: match[1] !== undefined } };
}
