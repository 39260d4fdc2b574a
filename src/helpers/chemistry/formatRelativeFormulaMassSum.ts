import type { Formula, MissingAtomicMassError } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { calculateRelativeFormulaMass } from './calculateRelativeFormulaMass';
import { listSymbols } from './countAtoms';
import { ELEMENT_DATA } from './elementData';

/** Shows the working for Mᵣ with one term for each element, such as `12 + (2 × 16) = 44`. */
export function formatRelativeFormulaMassSum(
  formula: Formula,
): Result<string, MissingAtomicMassError> {
  const mass = calculateRelativeFormulaMass(formula);
  if (!mass.ok) {
    return mass;
  }
  const symbols = listSymbols(formula);
  const sum = symbols
    .map(symbol => {
      const count = formula.atomCounts[symbol];
      const { relativeAtomicMass } = ELEMENT_DATA[symbol];
      if (count === 1) {
        return String(relativeAtomicMass);
      }
      const product = `${count} × ${relativeAtomicMass}`;
      return symbols.length === 1 ? product : `(${product})`;
    })
    .join(' + ');
  return { ok: true, value: sum === String(mass.value) ? sum : `${sum} = ${mass.value}` };
}
