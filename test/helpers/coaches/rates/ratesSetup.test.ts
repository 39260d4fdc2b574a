import { BASELINE_CONDITIONS } from '../../../../src/helpers/coaches/rates/rateFactors';
import { createRatesSetup, readRatesSetup } from '../../../../src/helpers/coaches/rates/ratesSetup';
import { listRateConditions } from '../../../support/listRateConditions';

it('reopens every combination of levels', () => {
  const allConditions = listRateConditions();

  expect(allConditions.map(createRatesSetup).map(readRatesSetup)).toEqual(allConditions);
});

it('leaves a missing or unknown level at the baseline', () => {
  const inputs = [{ name: 'temperature', value: '95', unit: '°C' }];

  expect(readRatesSetup({ coach: 'rates', unknown: 'rate', inputs })).toEqual(BASELINE_CONDITIONS);
});
