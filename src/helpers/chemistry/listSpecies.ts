import type { Equation, Formula } from '../../types/chemistry';

/** Lists the reactants and then the products: the order of an equation's coefficients. */
export function listSpecies(equation: Equation): Formula[] {
  return equation.reactants.concat(equation.products);
}
