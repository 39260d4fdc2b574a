import type { QuantityForm } from '../../../types/quantityCoach';

/** Says what blocks Calculate once every number in `form` is valid, if it is the reaction. */
export function describeMissingChoice({
  reaction,
  fields,
  buretteTable,
}: QuantityForm): string | undefined {
  const hasValidNumbers =
    fields.every(state => state.value !== undefined) &&
    (!buretteTable || buretteTable.meanTitreCm3 !== undefined);
  if (!reaction || !hasValidNumbers) {
    return undefined;
  }
  if (reaction.status !== 'balanced') {
    return 'Add a balanced equation.';
  }
  const selection = reaction.selections.find(({ species }) => !species);
  return selection && (selection.missingMessage ?? 'Choose a substance from the equation.');
}
