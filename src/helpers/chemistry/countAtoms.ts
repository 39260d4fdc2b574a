import type { AtomCounts, Formula, FormulaPart } from '../../types/chemistry';
import type { ElementSymbol } from '../../types/elements';

function addAtoms(atomCounts: AtomCounts, parts: FormulaPart[], multiplier: number): void {
  for (const part of parts) {
    if (part.kind === 'element') {
      atomCounts[part.symbol] = (atomCounts[part.symbol] ?? 0) + part.count * multiplier;
    } else {
      addAtoms(atomCounts, part.parts, part.count * multiplier);
    }
  }
}

export function countAtoms(parts: FormulaPart[]): AtomCounts {
  const atomCounts: AtomCounts = {};
  addAtoms(atomCounts, parts, 1);
  return atomCounts;
}

/** Lists the elements of `formula` in order of first appearance. */
export function listSymbols(formula: Formula): ElementSymbol[] {
  return Object.keys(formula.atomCounts) as ElementSymbol[];
}
