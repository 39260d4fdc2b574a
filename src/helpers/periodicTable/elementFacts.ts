import type { ChemicalElement, ElementSymbol } from '../../types/elements';

export type ElementKind = 'metal' | 'nonMetal' | 'synthetic';

const NON_METAL_SYMBOLS = 'H He B C N O F Ne Si P S Cl Ar As Se Br Kr Te I Xe At Rn'.split(' ');
const METALLOID_SYMBOLS: ElementSymbol[] = ['B', 'Si', 'Ge', 'As', 'Sb', 'Te'];
/** From rutherfordium on, too few atoms have been made to observe bulk properties. */
const FIRST_SUPERHEAVY_ATOMIC_NUMBER = 104;
/** The simple filling rule holds up to calcium. */
const SHELL_CAPACITIES = [2, 8, 8, 2];
const GROUP_NAMES: Partial<Record<number, string>> = {
  1: 'alkali metals',
  7: 'halogens',
  0: 'noble gases',
};
const KIND_LABELS: Record<ElementKind, string> = {
  metal: 'Metal',
  nonMetal: 'Non-metal',
  synthetic: 'Made a few atoms at a time',
};

/** Divides the table along the stepped line that runs from boron to astatine. */
export function getElementKind({ symbol, atomicNumber }: ChemicalElement): ElementKind {
  if (atomicNumber >= FIRST_SUPERHEAVY_ATOMIC_NUMBER) {
    return 'synthetic';
  }
  return NON_METAL_SYMBOLS.includes(symbol) ? 'nonMetal' : 'metal';
}

export function describeElementKind(element: ChemicalElement): string {
  const label = KIND_LABELS[getElementKind(element)];
  return METALLOID_SYMBOLS.includes(element.symbol) ? `${label}, on the borderline` : label;
}

export function describeGroup({ symbol, group }: ChemicalElement): string {
  if (group === undefined) {
    return symbol === 'H' ? 'None: it stands alone' : 'Central block';
  }
  const groupName = GROUP_NAMES[group];
  return groupName ? `${group} (${groupName})` : String(group);
}

/** The figure above the symbol: Aᵣ, or a mass number in square brackets. */
export function formatPrintedMass({ relativeAtomicMass, massNumber }: ChemicalElement): string {
  return relativeAtomicMass === undefined ? `[${massNumber}]` : String(relativeAtomicMass);
}

/** Lists the electrons in each shell, innermost first. Undefined after calcium. */
export function listElectronShells(atomicNumber: number): number[] | undefined {
  const shells: number[] = [];
  let remainingCount = atomicNumber;
  for (const capacity of SHELL_CAPACITIES) {
    shells.push(Math.min(capacity, remainingCount));
    remainingCount -= capacity;
    if (remainingCount <= 0) {
      return shells;
    }
  }
  return undefined;
}
