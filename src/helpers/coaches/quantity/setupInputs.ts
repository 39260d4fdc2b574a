import type { CoachSetup } from '../../../types/coachSetup';
import type { CoachInput, FieldState } from '../../../types/quantityCoach';

export function findInput(setup: CoachSetup, name: string): CoachInput | undefined {
  return setup.inputs.find(input => input.name === name);
}

export function setInput(setup: CoachSetup, input: CoachInput): CoachSetup {
  return { ...setup, inputs: [...setup.inputs.filter(({ name }) => name !== input.name), input] };
}

export function createFieldInput({ field, text, unit }: FieldState): CoachInput {
  return { name: field.name, value: text, unit: unit ?? '' };
}

export function includesInput(inputs: CoachInput[], { name, value, unit }: CoachInput): boolean {
  return inputs.some(input => input.name === name && input.value === value && input.unit === unit);
}
