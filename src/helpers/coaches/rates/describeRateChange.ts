import type { RateFactor } from '../../../types/rates';
import { RATE_FACTORS } from './rateFactors';
import { formatMultiplier } from './rateMultipliers';

export type RateChange = { factor: RateFactor; direction: 'up' | 'down' };

type Explanation = { title: string; message: string };

const EXPLANATIONS: Record<RateFactor, Record<RateChange['direction'], Explanation>> = {
  temperature: {
    up: {
      title: 'Higher temperature',
      message:
        'Particles move faster, so they collide a little more often. The bigger effect: many more collisions reach the activation energy.',
    },
    down: {
      title: 'Lower temperature',
      message:
        'Particles move more slowly, so they collide a little less often. The bigger effect: far fewer collisions reach the activation energy.',
    },
  },
  concentration: {
    up: {
      title: 'Higher concentration',
      message:
        'There are more acid particles in the same volume, so collisions are more frequent. The particles have no more energy than before.',
    },
    down: {
      title: 'Lower concentration',
      message:
        'There are fewer acid particles in the same volume, so collisions are less frequent. The particles have the same energy as before.',
    },
  },
  surfaceArea: {
    up: {
      title: 'Larger surface area',
      message:
        'The same mass in smaller pieces has a larger surface area to volume ratio. More of the solid is exposed, so collisions are more frequent.',
    },
    down: {
      title: 'Smaller surface area',
      message:
        'The same mass in bigger pieces has a smaller surface area to volume ratio. Less of the solid is exposed, so collisions are less frequent.',
    },
  },
  catalyst: {
    up: {
      title: 'Catalyst added',
      message:
        'It provides a different pathway with a lower activation energy, so more collisions have enough energy. It is not used up.',
    },
    down: {
      title: 'Catalyst removed',
      message:
        'The reaction has its higher activation energy again. Collisions are just as frequent, but fewer of them have enough energy.',
    },
  },
};

const STEP_NAMES: Record<RateFactor, string> = {
  temperature: 'Each 10 °C rise',
  concentration: 'Each doubling',
  surfaceArea: 'Each step to smaller pieces',
  catalyst: 'With a catalyst',
};

export function describeRateChange({
  factor,
  direction,
}: RateChange): Explanation & { rule: string } {
  const { frequencyStep, shareStep } = RATE_FACTORS[factor];
  return {
    ...EXPLANATIONS[factor][direction],
    rule: `${STEP_NAMES[factor]}, in this model: collision frequency ${formatMultiplier(frequencyStep)}, share with enough energy ${formatMultiplier(shareStep)}.`,
  };
}
