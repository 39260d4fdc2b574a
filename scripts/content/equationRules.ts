import { describeEquationError } from '../../src/helpers/chemistry/describeEquationError';
import { parseEquation } from '../../src/helpers/chemistry/parseEquation';
import { tallyEquation } from '../../src/helpers/chemistry/tallyEquation';
import type { CoachSetup } from '../../src/types/coachSetup';
import { listEntities, listStrings, type ContentRule } from './contentRule';
import { listSymbolEquations } from './listSymbolEquations';

function findImbalance(equationText: string): string | undefined {
  const equation = parseEquation(equationText);
  if (!equation.ok) {
    return `does not parse: ${describeEquationError(equation.error)}`;
  }
  const quantities = tallyEquation(equation.value)
    .filter(row => row.reactantTotal !== row.productTotal)
    .map(row => row.quantity);
  return quantities.length === 0 ? undefined : `is unbalanced in ${quantities.join(', ')}`;
}

/**
 * Checks every symbol equation in the text of one note, question, term or figure. The equation that
 * opens in the Balancing coach is exempt, because the learner balances it there.
 */
export function listEquationErrors({
  coachSetup,
  ...entity
}: {
  id: string;
  unbalancedEquations?: string[];
  coachSetup?: CoachSetup;
}): string[] {
  const checkedValues = coachSetup?.coach === 'balancing' ? entity : [entity, coachSetup];
  const equationTexts = new Set(listStrings(checkedValues).flatMap(listSymbolEquations));
  return [...equationTexts]
    .filter(equationText => !entity.unbalancedEquations?.includes(equationText))
    .flatMap(equationText => {
      const imbalance = findImbalance(equationText);
      return imbalance === undefined ? [] : [`${entity.id}: "${equationText}" ${imbalance}`];
    });
}

export const findUnbalancedEquations: ContentRule = files =>
  listEntities(files).flatMap(listEquationErrors);
