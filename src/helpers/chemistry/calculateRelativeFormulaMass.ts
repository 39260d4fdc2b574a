import type { Formula, MissingAtomicMassError } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { listSymbols } from './countAtoms';
import { ELEMENT_DATA } from './elementData';

/** Uses the exam's masses. They are multiples of 0.5, so the sum is exact. */
export function calculateRelativeFormulaMass(
  formula: Formula,
): Result<number, MissingAtomicMassError> {
  if (formula.parts.length === 0) {
    return { ok: false, error: { kind: 'electron' } };
  }
  let total = 0;
  for (const symbol of listSymbols(formula)) {
    const { relativeAtomicMass, massNumber } = ELEMENT_DATA[symbol];
    if (relativeAtomicMass === undefined) {
      const kind = massNumber === undefined ? 'notOnTable' : 'noStableIsotope';
      return { ok: false, error: { kind, symbol } };
    }
    total += relativeAtomicMass * (formula.atomCounts[symbol] ?? 0);
  }
  return { ok: true, value: total };
}
