import { RATE_FACTOR_IDS, RATE_FACTORS } from '../../src/helpers/coaches/rates/rateFactors';

/** Every combination of levels. */
export function listRateConditions() {
  return RATE_FACTOR_IDS.reduce(
    (combinations, factor) =>
      combinations.flatMap(conditions =>
        RATE_FACTORS[factor].levels.map((_, index) => ({ ...conditions, [factor]: index })),
      ),
    [{}],
  );
}
