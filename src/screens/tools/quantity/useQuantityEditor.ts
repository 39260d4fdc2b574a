import { useState } from 'react';
import {
  createFieldInput,
  includesInput,
  setInput,
} from '../../../helpers/coaches/quantity/setupInputs';
import type { CoachSetup } from '../../../types/coachSetup';
import type { FieldState } from '../../../types/quantityCoach';
import { useKeyboardHideEffect } from '../useKeyboardHideEffect';

export type QuantityEditor = {
  setup: CoachSetup;
  /** The field that the extra keys type into, from its focus until the keyboard closes. */
  activeFieldName: string | undefined;
  activateField(name: string | undefined): void;
  changeSetup(changes: Partial<CoachSetup>): void;
  changeField(state: FieldState, changes: Partial<Pick<FieldState, 'text' | 'unit'>>): void;
  changeChoice(name: string, value: string): void;
  acceptValue(state: FieldState): void;
  /** Whether the value is unlikely and the learner has not yet chosen to use it. */
  needsAcceptance(state: FieldState): boolean;
};

/** Holds what the learner has typed. The values of `initialSetup` count as accepted. */
export function useQuantityEditor(initialSetup: CoachSetup, onChange: () => void): QuantityEditor {
  const [setup, setSetup] = useState(initialSetup);
  const [acceptedInputs, setAcceptedInputs] = useState(initialSetup.inputs);
  const [activeFieldName, activateField] = useState<string>();
  useKeyboardHideEffect(() => activateField(undefined));

  function updateSetup(update: (current: CoachSetup) => CoachSetup): void {
    setSetup(update);
    onChange();
  }

  return {
    setup,
    activeFieldName,
    activateField,
    changeSetup: changes => updateSetup(current => ({ ...current, ...changes })),
    changeField: (state, changes) =>
      updateSetup(current => setInput(current, createFieldInput({ ...state, ...changes }))),
    changeChoice: (name, value) =>
      updateSetup(current => setInput(current, { name, value, unit: '' })),
    acceptValue: state => setAcceptedInputs([...acceptedInputs, createFieldInput(state)]),
    needsAcceptance: state =>
      state.isUnlikely === true && !includesInput(acceptedInputs, createFieldInput(state)),
  };
}
