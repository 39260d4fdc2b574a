import type { CoachSetup } from '../../types/coachSetup';

/** `quantities` maps each input's name to its value, then a space and its unit if it has one. */
export function listCoachInputs(quantities: Record<string, string>): CoachSetup['inputs'] {
  return Object.entries(quantities).map(([name, quantity]) => {
    const [value = '', unit = ''] = quantity.split(' ');
    return { name, value, unit };
  });
}
