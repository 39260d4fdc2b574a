import { COACH_UNKNOWNS } from '../../src/helpers/coaches/quantity/coachUnknowns';
import type { CoachSetup } from '../../src/types/coachSetup';

/** Each of `values` is a field's text and then, after a space, its unit if it has one. */
export function createQuantitySetup(route, values, equationText?): CoachSetup {
  const inputs = Object.entries<string>(values).map(([name, text]) => {
    const [value, unit = ''] = text.split(' ');
    return { name, value, unit };
  });
  for (const coach of ['moles', 'concentration', 'gasVolume'] as const) {
    const unknown = COACH_UNKNOWNS[coach].find(({ routes }) =>
      routes.some(({ id }) => id === route),
    );
    if (unknown) {
      return { coach, unknown: unknown.id, route, inputs, equationText };
    }
  }
  throw new Error(`no coach has the route ${route}`);
}

/** Turns `[initial, final]` pairs into the `values` of `createQuantitySetup`. */
export function createReadings(runs) {
  return Object.fromEntries(
    runs.flatMap(([initial, final], index) => [
      [`initialReading${index + 1}`, `${initial} cm³`],
      [`finalReading${index + 1}`, `${final} cm³`],
    ]),
  );
}
