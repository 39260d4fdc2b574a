import type { Formula } from '../../types/chemistry';
import type { ElementSymbol } from '../../types/elements';
import { listSymbols } from '../chemistry/countAtoms';
import { ELEMENT_DATA } from '../chemistry/elementData';

type MassShare = { symbol: ElementSymbol; relativeMass: number; percentage: number };

/** Gives each element's part of `relativeFormulaMass`, which is the Mᵣ of `formula`. */
export function listMassShares(formula: Formula, relativeFormulaMass: number): MassShare[] {
  return listSymbols(formula).map(symbol => {
    const relativeMass =
      (ELEMENT_DATA[symbol].relativeAtomicMass ?? 0) * (formula.atomCounts[symbol] ?? 0);
    return { symbol, relativeMass, percentage: (relativeMass / relativeFormulaMass) * 100 };
  });
}
