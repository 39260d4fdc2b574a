import type { BalancingError, ConservedQuantity, Equation } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { getConservedAmount, listConservedQuantities } from './conservedQuantities';
import { findMinimalSolutions, reduceToLowestTerms } from './findMinimalSolutions';
import { listSpecies } from './listSpecies';

function findSolutions(equation: Equation, quantities: ConservedQuantity[]): bigint[][] {
  const species = listSpecies(equation);
  const reactantCount = equation.reactants.length;
  const rows = quantities.map(quantity =>
    species.map(
      (formula, index) => getConservedAmount(formula, quantity) * (index < reactantCount ? 1 : -1),
    ),
  );
  return findMinimalSolutions(rows, species.length);
}

function findUnusedIndex(equation: Equation, solutions: bigint[][]): number {
  return equation.coefficients.findIndex((_coefficient, index) =>
    solutions.every(solution => solution[index] === 0n),
  );
}

function findElementOnOneSide(
  { reactants, products }: Equation,
  quantities: ConservedQuantity[],
): BalancingError | undefined {
  for (const symbol of quantities.filter(quantity => quantity !== 'charge')) {
    const isInReactants = reactants.some(formula => symbol in formula.atomCounts);
    const isInProducts = products.some(formula => symbol in formula.atomCounts);
    if (isInReactants !== isInProducts) {
      return { kind: 'elementOnOneSide', symbol, side: isInReactants ? 'reactants' : 'products' };
    }
  }
  return undefined;
}

/** Explains why no solution uses every species. */
function diagnoseUnsolvable(equation: Equation, solutions: bigint[][]): BalancingError {
  const quantities = listConservedQuantities(equation);
  const elementError = findElementOnOneSide(equation, quantities);
  if (elementError) {
    return elementError;
  }
  const symbols = quantities.filter(quantity => quantity !== 'charge');
  if (findUnusedIndex(equation, findSolutions(equation, symbols)) === -1) {
    return { kind: 'chargeNotConserved' };
  }
  const formula = listSpecies(equation)[findUnusedIndex(equation, solutions)];
  return formula && solutions.length > 0
    ? { kind: 'unusedSpecies', formula }
    : { kind: 'noSolution' };
}

function sumSolutions(solutions: bigint[][]): bigint[] {
  return reduceToLowestTerms(
    solutions.reduce((total, solution) =>
      total.map((value, index) => value + (solution[index] ?? 0n)),
    ),
  );
}

/** Finds the lowest whole-number coefficients. The coefficients that were typed are ignored. */
export function solveCoefficients(equation: Equation): Result<number[], BalancingError> {
  const solutions = findSolutions(equation, listConservedQuantities(equation));
  if (findUnusedIndex(equation, solutions) !== -1) {
    return { ok: false, error: diagnoseUnsolvable(equation, solutions) };
  }
  const exactExamples =
    solutions.length === 1
      ? solutions
      : [sumSolutions(solutions), sumSolutions([...solutions, ...solutions.slice(-1)])];
  const examples = exactExamples.map(example => example.map(Number));
  if (!examples.every(example => example.every(Number.isSafeInteger))) {
    return { ok: false, error: { kind: 'coefficientsTooLarge' } };
  }
  const [coefficients] = examples;
  return coefficients && examples.length === 1
    ? { ok: true, value: coefficients }
    : { ok: false, error: { kind: 'severalSolutions', examples } };
}
