import type { ConservedQuantity, Equation, Formula } from '../../../types/chemistry';
import { listConservedQuantities } from '../../chemistry/conservedQuantities';
import { listSpecies } from '../../chemistry/listSpecies';
import { sumValues } from '../../figures/geometry';
import { getSpecies, isSingleRowSpecies, listContributors } from './rowTerms';

const LATE_QUANTITIES: ConservedQuantity[] = ['H', 'O', 'charge'];

/** `quantity` is the row that determines the species from earlier steps, if there is one. */
type PlanStep = { speciesIndex: number; quantity?: ConservedQuantity };

/** The anchor is the species whose coefficient is chosen first. */
type BalancingPlan = { anchorIndex: number; steps: PlanStep[] };

function measureComplexity(formula: Formula): number {
  return isSingleRowSpecies(formula) ? 0 : sumValues(Object.values(formula.atomCounts));
}

/** Compounds come before elements, and hydrogen, oxygen and charge come last. */
function findNextStep(equation: Equation, openIndexes: number[]): PlanStep | undefined {
  const candidates = listConservedQuantities(equation).flatMap(quantity => {
    const [speciesIndex, ...otherIndexes] = listContributors(equation, quantity).filter(index =>
      openIndexes.includes(index),
    );
    return speciesIndex === undefined || otherIndexes.length > 0 ? [] : { speciesIndex, quantity };
  });
  candidates.sort(
    (first, second) =>
      LATE_QUANTITIES.indexOf(first.quantity) - LATE_QUANTITIES.indexOf(second.quantity),
  );
  return (
    candidates.find(step => !isSingleRowSpecies(getSpecies(equation, step.speciesIndex))) ??
    candidates[0]
  );
}

function listSteps(equation: Equation, openIndexes: number[]): PlanStep[] {
  const [firstIndex] = openIndexes;
  if (firstIndex === undefined) {
    return [];
  }
  const step = findNextStep(equation, openIndexes) ?? { speciesIndex: firstIndex };
  const remainingIndexes = openIndexes.filter(index => index !== step.speciesIndex);
  return [step, ...listSteps(equation, remainingIndexes)];
}

function countTrialSteps({ steps }: BalancingPlan): number {
  return steps.filter(step => step.quantity === undefined).length;
}

/**
 * Orders the species for balancing by inspection. The anchor is the most complex species among
 * those that need the least trial and error.
 */
export function planBalancing(equation: Equation): BalancingPlan {
  const indexes = listSpecies(equation)
    .map((formula, index) => ({ index, complexity: measureComplexity(formula) }))
    .sort((first, second) => second.complexity - first.complexity)
    .map(({ index }) => index);
  return indexes
    .map(anchorIndex => ({
      anchorIndex,
      steps: listSteps(
        equation,
        indexes.filter(index => index !== anchorIndex),
      ),
    }))
    .reduce((best, plan) => (countTrialSteps(plan) < countTrialSteps(best) ? plan : best));
}
