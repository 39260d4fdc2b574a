import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { EMPTY_ENERGY_FORM, setFieldText } from '../../../helpers/coaches/energy/energyForm';
import { readEnergySetup } from '../../../helpers/coaches/energy/energySetup';
import { listEnergyFields } from '../../../helpers/coaches/energy/listEnergyFields';
import { solveEnergyForm } from '../../../helpers/coaches/energy/solveEnergyForm';
import type { CoachSetup } from '../../../types/coachSetup';
import type { EnergyForm, EnergyIssue, EnergySolution } from '../../../types/energy';

export type EnergyEditor = {
  form: EnergyForm;
  solution?: EnergySolution;
  issues: Record<string, EnergyIssue>;
  /** The field that the number keys edit, from its focus until the keyboard closes. */
  activeName?: string;
  setActiveName(name: string | undefined): void;
  setForm(form: EnergyForm): void;
  setText(name: string, text: string): void;
};

export function useEnergyEditor(setup: CoachSetup | undefined): EnergyEditor {
  const [form, setForm] = useState(() => (setup ? readEnergySetup(setup) : EMPTY_ENERGY_FORM));
  const [activeName, setActiveName] = useState<string>();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setActiveName(undefined));
    return () => subscription.remove();
  }, []);

  const outcome = solveEnergyForm(form);
  return {
    form,
    solution: outcome.ok ? outcome.value : undefined,
    issues: outcome.ok ? {} : outcome.error,
    activeName: listEnergyFields(form).find(({ name }) => name === activeName)?.name,
    setActiveName,
    setForm,
    setText: (name, text) => setForm(current => setFieldText(current, name, text)),
  };
}

/** A field that has never been edited blocks Calculate without being marked as an error. */
export function getShownIssue(
  { form, issues }: EnergyEditor,
  name: string,
): EnergyIssue | undefined {
  return form.texts[name] === undefined ? undefined : issues[name];
}
