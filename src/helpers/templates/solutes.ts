import type { SeededRandom } from '../random/seededRandom';
import { createMeasurement, type Measurement } from './measurements';
import type { SubstanceFormula } from './substanceNames';
import { getSubstance, type Substance } from './substances';

/** At 20 °C each dissolves to more than 1 mol/dm³ and more than 150 g/dm³. */
const SOLUTES: SubstanceFormula[] = [
  'NaCl',
  'KCl',
  'KNO₃',
  'KBr',
  'NaOH',
  'KOH',
  'Na₂CO₃',
  'CuSO₄',
  'MgSO₄',
  'C₆H₁₂O₆',
];
const SOLUTION_VOLUMES_CM3 = [50, 150, 200, 250, 400, 500, 750];

export function pickSolute(random: SeededRandom): Substance {
  return getSubstance(random.pickItem(SOLUTES));
}

export function pickSolutionVolume(random: SeededRandom): Measurement {
  return createMeasurement(random.pickItem(SOLUTION_VOLUMES_CM3), 0);
}
