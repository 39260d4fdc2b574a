import { useMemo, useState } from 'react';
import { EMPTY_ENERGY_FORM, setFieldText } from '../../../helpers/coaches/energy/energyForm';
import { readEnergySetup } from '../../../helpers/coaches/energy/energySetup';
import { listEnergyFields } from '../../../helpers/coaches/energy/listEnergyFields';
import { solveEnergyForm } from '../../../helpers/coaches/energy/solveEnergyForm';
import type { CoachSetup } from '../../../types/coachSetup';
import type { EnergyForm, EnergyIssue, EnergySolution } from '../../../types/energy';
import { useIsTextIdle } from '../useIsTextIdle';
import { useKeyboardHideEffect } from '../useKeyboardHideEffect';

export type EnergyEditor = {
  form: EnergyForm;
  solution?: EnergySolution;
  issues: Record<string, EnergyIssue>;
  /** Withholds the issue of a field that is still being typed, or has never been edited. */
  getFieldIssue(name: string): EnergyIssue | undefined;
  /** The field that the number keys edit, from its focus until the keyboard closes. */
  activeName?: string;
  setActiveName(name: string | undefined): void;
  setForm(form: EnergyForm): void;
  setText(name: string, text: string): void;
};

export function useEnergyEditor(setup: CoachSetup | undefined): EnergyEditor {
  const [form, setForm] = useState(() => (setup ? readEnergySetup(setup) : EMPTY_ENERGY_FORM));
  const [activeName, setActiveName] = useState<string>();
  useKeyboardHideEffect(() => setActiveName(undefined));

  const outcome = useMemo(() => solveEnergyForm(form), [form]);
  const issues = outcome.ok ? {} : outcome.error;
  const isTextIdle = useIsTextIdle(JSON.stringify(form.texts));
  return {
    form,
    solution: outcome.ok ? outcome.value : undefined,
    issues,
    getFieldIssue: name =>
      form.texts[name] === undefined || (name === activeName && !isTextIdle)
        ? undefined
        : issues[name],
    activeName: listEnergyFields(form).find(({ name }) => name === activeName)?.name,
    setActiveName,
    setForm,
    setText: (name, text) => setForm(current => setFieldText(current, name, text)),
  };
}
