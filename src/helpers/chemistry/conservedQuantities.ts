import type { ConservedQuantity, Equation, Formula } from '../../types/chemistry';
import { listSymbols } from './countAtoms';
import { listSpecies } from './listSpecies';

/** Lists the elements in order of first appearance, then charge if any species has one. */
export function listConservedQuantities(equation: Equation): ConservedQuantity[] {
  const species = listSpecies(equation);
  const quantities: ConservedQuantity[] = [...new Set(species.flatMap(listSymbols))];
  return species.some(formula => formula.charge !== 0) ? [...quantities, 'charge'] : quantities;
}

/** Returns how much of `quantity` one unit of `formula` holds. */
export function getConservedAmount(formula: Formula, quantity: ConservedQuantity): number {
  return quantity === 'charge' ? formula.charge : (formula.atomCounts[quantity] ?? 0);
}
