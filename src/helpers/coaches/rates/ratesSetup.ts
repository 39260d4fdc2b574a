import type { CoachSetup } from '../../../types/coachSetup';
import type { RateConditions } from '../../../types/rates';
import { BASELINE_CONDITIONS, getLevelText, RATE_FACTOR_IDS, RATE_FACTORS } from './rateFactors';

export function createRatesSetup(conditions: RateConditions): CoachSetup {
  return {
    coach: 'rates',
    unknown: 'rate',
    inputs: RATE_FACTOR_IDS.map(factor => ({
      name: factor,
      value: getLevelText(factor, conditions[factor]),
      unit: RATE_FACTORS[factor].unit,
    })),
  };
}

/** A factor that `setup` omits, or gives an unknown level, stays at its baseline. */
export function readRatesSetup(setup: CoachSetup): RateConditions {
  const conditions = { ...BASELINE_CONDITIONS };
  for (const factor of RATE_FACTOR_IDS) {
    const input = setup.inputs.find(({ name }) => name === factor);
    const levelIndex = RATE_FACTORS[factor].levels.findIndex(level => level === input?.value);
    if (levelIndex >= 0) {
      conditions[factor] = levelIndex;
    }
  }
  return conditions;
}
