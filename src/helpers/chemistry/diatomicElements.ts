import type { Equation } from '../../types/chemistry';
import type { ElementSymbol } from '../../types/elements';
import { getElement } from './elements';
import { listSpecies } from './listSpecies';

const DIATOMIC_SYMBOLS: ElementSymbol[] = ['H', 'N', 'O', 'F', 'Cl', 'Br', 'I'];

export function isDiatomic(symbol: ElementSymbol): boolean {
  return DIATOMIC_SYMBOLS.includes(symbol);
}

/** Lists the diatomic elements that `equation` writes as single uncharged atoms. */
export function listUnpairedElements(equation: Equation): ElementSymbol[] {
  return DIATOMIC_SYMBOLS.filter(symbol =>
    listSpecies(equation).some(
      ({ parts, atomCounts, charge }) =>
        parts.length === 1 &&
        parts[0]?.kind === 'element' &&
        atomCounts[symbol] === 1 &&
        charge === 0,
    ),
  );
}

export function describeUnpairedElement(symbol: ElementSymbol): string {
  return `Remember that ${getElement(symbol).name} is ${symbol}₂: each molecule has two atoms.`;
}
