import type { ConservedQuantity, Equation, Formula, TallyRow } from '../../types/chemistry';
import { assertCoefficients } from './assertCoefficients';
import { getConservedAmount, listConservedQuantities } from './conservedQuantities';

function sumSide(species: Formula[], coefficients: number[], quantity: ConservedQuantity): number {
  return species.reduce((subtotal, formula, index) => {
    const total = subtotal + getConservedAmount(formula, quantity) * (coefficients[index] ?? 0);
    if (!Number.isSafeInteger(total)) {
      throw new RangeError(
        `coefficients [${coefficients.join(', ')}] overflow the ${quantity} total`,
      );
    }
    return total;
  }, 0);
}

/** Totals each element on both sides, with a last row for charge where there are ions. */
export function tallyEquation(
  equation: Equation,
  coefficients = equation.coefficients,
): TallyRow[] {
  assertCoefficients(equation, coefficients);
  const productCoefficients = coefficients.slice(equation.reactants.length);
  return listConservedQuantities(equation).map(quantity => ({
    quantity,
    reactantTotal: sumSide(equation.reactants, coefficients, quantity),
    productTotal: sumSide(equation.products, productCoefficients, quantity),
  }));
}
