import type { CoachSetup } from '../../../types/coachSetup';
import { listFieldStates, readQuantityForm } from './readQuantityForm';
import { createFieldInput } from './setupInputs';

/** Drops whatever was typed for other routes, and records the choices that were left as defaults. */
export function createSavedSetup(setup: CoachSetup): CoachSetup {
  const form = readQuantityForm(setup);
  const selections = form.reaction?.status === 'balanced' ? form.reaction.selections : [];
  return {
    coach: setup.coach,
    unknown: form.unknown.id,
    route: form.route.id,
    inputs: [
      ...selections.flatMap(({ role, species }) =>
        species ? { name: role, value: species.formulaText, unit: '' } : [],
      ),
      ...listFieldStates(form)
        .filter(state => state.text.trim() !== '')
        .map(createFieldInput),
    ],
    ...(form.reaction && { equationText: setup.equationText }),
  };
}
