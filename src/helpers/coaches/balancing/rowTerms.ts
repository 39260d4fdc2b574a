import type { ConservedQuantity, Equation, Formula } from '../../../types/chemistry';
import { getConservedAmount } from '../../chemistry/conservedQuantities';
import { listSymbols } from '../../chemistry/countAtoms';
import { listSpecies } from '../../chemistry/listSpecies';

export function getSpecies(equation: Equation, speciesIndex: number): Formula {
  const formula = listSpecies(equation)[speciesIndex];
  if (!formula) {
    throw new RangeError(`speciesIndex ${speciesIndex} is outside the equation`);
  }
  return formula;
}

/** Lists the indexes of the species that contribute to the row of `quantity`. */
export function listContributors(equation: Equation, quantity: ConservedQuantity): number[] {
  return listSpecies(equation).flatMap((formula, index) =>
    getConservedAmount(formula, quantity) === 0 ? [] : [index],
  );
}

/** Whether `formula` is an uncharged element or an electron, which affects one row only. */
export function isSingleRowSpecies(formula: Formula): boolean {
  return listSymbols(formula).length + (formula.charge === 0 ? 0 : 1) === 1;
}

type RowTerms = { amountPerUnit: number; oppositeTotal: number; sameSideRemainder: number };

/** Splits a row into the amount in one unit of a species, the rest of its side, and the other side. */
export function splitRow(
  equation: Equation,
  coefficients: number[],
  { quantity, speciesIndex }: { quantity: ConservedQuantity; speciesIndex: number },
): RowTerms {
  const reactantCount = equation.reactants.length;
  const terms = { amountPerUnit: 0, oppositeTotal: 0, sameSideRemainder: 0 };
  listSpecies(equation).forEach((formula, index) => {
    const amount = getConservedAmount(formula, quantity);
    const isSameSide = index < reactantCount === speciesIndex < reactantCount;
    if (index === speciesIndex) {
      terms.amountPerUnit = amount;
    } else {
      terms[isSameSide ? 'sameSideRemainder' : 'oppositeTotal'] +=
        amount * (coefficients[index] ?? 0);
    }
  });
  return terms;
}
