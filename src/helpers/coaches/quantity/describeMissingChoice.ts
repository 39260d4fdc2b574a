import type { QuantityForm } from '../../../types/quantityCoach';
import { hasValidNumbers } from './readQuantityForm';

/** Says what blocks Calculate once every number in `form` is valid, if it is the reaction. */
export function describeMissingChoice(form: QuantityForm): string | undefined {
  const { reaction } = form;
  if (!reaction || !hasValidNumbers(form)) {
    return undefined;
  }
  if (reaction.status !== 'balanced') {
    return 'Add a balanced equation.';
  }
  const selection = reaction.selections.find(({ species }) => !species);
  return selection && (selection.missingMessage ?? 'Choose a substance from the equation.');
}
