import { BASELINE_CONDITIONS } from '../../../../src/helpers/coaches/rates/rateFactors';
import {
  calculateMultipliers,
  getBarFraction,
} from '../../../../src/helpers/coaches/rates/rateMultipliers';
import { listRateConditions } from '../../../support/listRateConditions';

it.each([
  ['the baseline', {}, 1, 1, 1],
  ['double the concentration', { concentration: 3 }, 2, 1, 2],
  ['a quarter of the concentration', { concentration: 0 }, 0.25, 1, 0.25],
  ['powder', { surfaceArea: 2 }, 4, 1, 4],
  ['10 °C more', { temperature: 2 }, 1.1, 1.8, 1.98],
  ['a catalyst', { catalyst: 1 }, 1, 3, 3],
  ['three changes', { temperature: 2, concentration: 3, surfaceArea: 1 }, 4.4, 1.8, 7.92],
])('gives the multipliers for %s', (_, changes, collisionFrequency, energeticShare, rate) => {
  expect(calculateMultipliers({ ...BASELINE_CONDITIONS, ...changes })).toEqual({
    collisionFrequency,
    energeticShare,
    rate,
  });
});

it('keeps every bar visible and within its track', () => {
  const fractions = listRateConditions()
    .flatMap(conditions => Object.values(calculateMultipliers(conditions)))
    .map(getBarFraction);

  expect(Math.min(...fractions)).toBeGreaterThan(0.01);
  expect(Math.max(...fractions)).toBeCloseTo(1);
});
