import type { BalancingHint, CoefficientHint, EquationAnalysis } from '../../../types/balancing';
import type { ConservedQuantity, Equation } from '../../../types/chemistry';
import { getBalanceStatus } from '../../chemistry/getBalanceStatus';
import { tallyEquation } from '../../chemistry/tallyEquation';
import { findIntegerFactor } from './fractions';
import { planBalancing } from './planBalancing';
import { listContributors, splitRow } from './rowTerms';

type BalancingProblem = { equation: Equation; coefficients: number[]; solution: number[] };

function listUnbalancedQuantities({
  equation,
  coefficients,
}: BalancingProblem): ConservedQuantity[] {
  return tallyEquation(equation, coefficients)
    .filter(row => row.reactantTotal !== row.productTotal)
    .map(row => row.quantity);
}

/** Finds a change that makes a row match and also gives the species its final coefficient. */
function findFinalChange(problem: BalancingProblem): CoefficientHint | undefined {
  const { equation, coefficients, solution } = problem;
  const unbalancedQuantities = listUnbalancedQuantities(problem);
  return planBalancing(equation)
    .steps.flatMap(step => step.quantity ?? [])
    .concat(unbalancedQuantities)
    .filter(quantity => unbalancedQuantities.includes(quantity))
    .flatMap(quantity =>
      listContributors(equation, quantity).map((speciesIndex): CoefficientHint => {
        return { kind: 'matchRow', quantity, speciesIndex, value: solution[speciesIndex] ?? 1 };
      }),
    )
    .find(hint => {
      const row = splitRow(equation, coefficients, hint);
      return hint.value * row.amountPerUnit + row.sameSideRemainder === row.oppositeTotal;
    });
}

/** Prefers an unbalanced row to which the species contributes. */
function findUnbalancedQuantity(
  problem: BalancingProblem,
  speciesIndex: number,
): ConservedQuantity {
  return listUnbalancedQuantities(problem).reduce((best, quantity) =>
    listContributors(problem.equation, best).includes(speciesIndex) ? best : quantity,
  );
}

/** Corrects the first species in the plan that is out of proportion with the anchor. */
function findPlannedChange(problem: BalancingProblem): CoefficientHint {
  const { equation, coefficients, solution } = problem;
  const { anchorIndex, steps } = planBalancing(equation);
  const anchorValue = coefficients[anchorIndex] ?? 1;
  const finalAnchorValue = solution[anchorIndex] ?? 1;
  const createHint = (
    kind: 'resetAnchor' | 'trial',
    speciesIndex: number,
    value: number,
  ): CoefficientHint => {
    return { kind, quantity: findUnbalancedQuantity(problem, speciesIndex), speciesIndex, value };
  };
  if (finalAnchorValue % anchorValue !== 0) {
    return createHint('resetAnchor', anchorIndex, 1);
  }
  const scale = finalAnchorValue / anchorValue;
  for (const { speciesIndex, quantity } of steps) {
    const currentValue = coefficients[speciesIndex] ?? 1;
    const finalValue = solution[speciesIndex] ?? 1;
    if (currentValue * scale === finalValue) {
      continue;
    }
    const factor = scale / findIntegerFactor([scale, finalValue]);
    if (quantity && factor > 1) {
      const change = { quantity, speciesIndex: anchorIndex, value: anchorValue * factor };
      return { kind: 'clearFraction', ...change, fractionalIndex: speciesIndex, factor };
    }
    if (quantity && currentValue !== finalValue) {
      return { kind: 'matchRow', quantity, speciesIndex, value: finalValue / scale };
    }
    return scale === 1
      ? createHint('trial', speciesIndex, finalValue)
      : createHint('trial', anchorIndex, finalAnchorValue);
  }
  throw new RangeError(`coefficients [${coefficients.join(', ')}] are already balanced`);
}

/**
 * Finds the next step from `coefficients`. Following the hints terminates: no hint changes a
 * coefficient that is already final, and the anchor only grows through divisors of its final value.
 */
export function findHint(
  equation: Equation,
  analysis: EquationAnalysis,
  coefficients: number[],
): BalancingHint | undefined {
  const status = getBalanceStatus(equation, coefficients);
  if (status === 'notLowestTerms') {
    const factor = findIntegerFactor(coefficients);
    return { kind: 'divide', factor, lowestTerms: coefficients.map(value => value / factor) };
  }
  if (status === 'balanced' || analysis.kind === 'unsolvable' || analysis.kind === 'overLimit') {
    return undefined;
  }
  if (analysis.kind === 'severalSolutions') {
    return analysis;
  }
  const problem = { equation, coefficients, solution: analysis.solution };
  return findFinalChange(problem) ?? findPlannedChange(problem);
}
