import type { RateConditions, RateFactor, RateMultipliers } from '../../../types/rates';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import { removeResidue, roundToSignificantFigures } from '../../numbers/rounding';
import { BASELINE_CONDITIONS, RATE_FACTOR_IDS, RATE_FACTORS } from './rateFactors';

const DISPLAYED_FIGURE_COUNT = 2;
/** The fraction of its bar that the baseline fills. */
const BASELINE_BAR_FRACTION = 0.27;

export function calculateMultipliers(conditions: RateConditions): RateMultipliers {
  let collisionFrequency = 1;
  let energeticShare = 1;
  for (const factor of RATE_FACTOR_IDS) {
    const stepCount = conditions[factor] - BASELINE_CONDITIONS[factor];
    collisionFrequency *= RATE_FACTORS[factor].frequencyStep ** stepCount;
    energeticShare *= RATE_FACTORS[factor].shareStep ** stepCount;
  }
  return {
    collisionFrequency: removeResidue(collisionFrequency),
    energeticShare: removeResidue(energeticShare),
    rate: removeResidue(collisionFrequency * energeticShare),
  };
}

/** The effect of `factor` alone, with every other factor at its baseline. */
export function calculateFactorMultipliers(
  factor: RateFactor,
  levelIndex: number,
): RateMultipliers {
  return calculateMultipliers({ ...BASELINE_CONDITIONS, [factor]: levelIndex });
}

export function roundMultiplier(multiplier: number): number {
  return roundToSignificantFigures(multiplier, DISPLAYED_FIGURE_COUNT);
}

export function formatMultiplier(multiplier: number): string {
  return `×\u00A0${formatExactNumber(roundMultiplier(multiplier))}`;
}

/** The scale is logarithmic, because the rate spans × 0.13 to × 370. Each doubling adds one length. */
export function getBarFraction(multiplier: number): number {
  const { rate: maxRate } = calculateMultipliers({
    temperature: RATE_FACTORS.temperature.levels.length - 1,
    concentration: RATE_FACTORS.concentration.levels.length - 1,
    surfaceArea: RATE_FACTORS.surfaceArea.levels.length - 1,
    catalyst: RATE_FACTORS.catalyst.levels.length - 1,
  });
  return (
    BASELINE_BAR_FRACTION + ((1 - BASELINE_BAR_FRACTION) * Math.log(multiplier)) / Math.log(maxRate)
  );
}
