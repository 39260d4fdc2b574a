import type { RateConditions, RateFactor } from '../../../types/rates';

type RateFactorDefinition = {
  name: string;
  levels: readonly string[];
  unit: string;
  /** What one step up multiplies the collision frequency by. */
  frequencyStep: number;
  /** What one step up multiplies the share of collisions with enough energy by. */
  shareStep: number;
};

/** The multipliers illustrate collision theory; they are not measurements. */
export const RATE_FACTORS: Record<RateFactor, RateFactorDefinition> = {
  temperature: {
    name: 'Temperature',
    levels: ['10', '20', '30', '40', '50', '60'],
    unit: '°C',
    frequencyStep: 1.1,
    shareStep: 1.8,
  },
  concentration: {
    name: 'Concentration',
    levels: ['0.25', '0.5', '1.0', '2.0'],
    unit: 'mol/dm³',
    frequencyStep: 2,
    shareStep: 1,
  },
  surfaceArea: {
    name: 'Surface area',
    levels: ['Lump', 'Granules', 'Powder'],
    unit: '',
    frequencyStep: 2,
    shareStep: 1,
  },
  catalyst: {
    name: 'Catalyst',
    levels: ['No catalyst', 'Catalyst'],
    unit: '',
    frequencyStep: 1,
    shareStep: 3,
  },
};

export const RATE_FACTOR_IDS = Object.keys(RATE_FACTORS) as RateFactor[];

export const BASELINE_CONDITIONS: RateConditions = {
  temperature: 1,
  concentration: 2,
  surfaceArea: 0,
  catalyst: 0,
};

export function getLevelText(factor: RateFactor, levelIndex: number): string {
  const text = RATE_FACTORS[factor].levels[levelIndex];
  if (text === undefined) {
    throw new RangeError(`factor ${factor} has no level at levelIndex ${levelIndex}`);
  }
  return text;
}

export function formatLevel(factor: RateFactor, levelIndex: number): string {
  return `${getLevelText(factor, levelIndex)}\u00A0${RATE_FACTORS[factor].unit}`.trim();
}

/** Such as `20 °C, 1.0 mol/dm³, lump, no catalyst`. */
export function formatConditions(conditions: RateConditions): string {
  return RATE_FACTOR_IDS.map(factor => {
    const text = formatLevel(factor, conditions[factor]);
    return RATE_FACTORS[factor].unit ? text : text.toLowerCase();
  }).join(', ');
}
