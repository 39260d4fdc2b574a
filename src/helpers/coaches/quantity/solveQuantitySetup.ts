import type { CoachSetup } from '../../../types/coachSetup';
import type { QuantityForm, QuantitySolution } from '../../../types/quantityCoach';
import { removeResidue } from '../../numbers/rounding';
import { applyFinalRelationship } from './applyRelationship';
import { createRouteValues } from './createRouteValues';
import { MIN_RELATIVE_FORMULA_MASS, QUANTITIES } from './quantities';
import { hasValidNumbers, readQuantityForm } from './readQuantityForm';
import { findSpecies } from './readReaction';

export const RESULT_FIGURE_COUNT = 3;

function isComplete(form: QuantityForm): boolean {
  const { reaction } = form;
  const hasSpecies =
    !reaction ||
    (reaction.status === 'balanced' && reaction.selections.every(({ species }) => species));
  return hasSpecies && hasValidNumbers(form);
}

/** Returns `undefined` while an input is missing or invalid. An unlikely value is still used. */
export function solveQuantitySetup(setup: CoachSetup): QuantitySolution | undefined {
  const form = readQuantityForm(setup);
  if (!isComplete(form)) {
    return undefined;
  }
  const { relationship, getOperands } = form.route;
  const derivation = applyFinalRelationship(relationship, getOperands(createRouteValues(form)));
  const value = removeResidue(derivation.value);
  const { name, unit, maxValue } = relationship.quantity;
  const isFormulaMass = relationship.quantity === QUANTITIES.relativeFormulaMass;
  const target = findSpecies(form.reaction, 'targetSpecies');
  return {
    title: target ? `${name} of ${target.formulaText}` : name,
    result: { value, unit },
    steps: derivation.steps,
    conclusion: derivation.conclusion,
    isUnlikely: value > maxValue || (isFormulaMass && value < MIN_RELATIVE_FORMULA_MASS),
    answerKey: {
      correct: value,
      unit,
      significantFigures: RESULT_FIGURE_COUNT,
      tolerancePct: isFormulaMass ? 0 : undefined,
      anticipatedErrors: derivation.anticipatedErrors,
    },
  };
}
