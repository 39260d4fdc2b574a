import { parseFormula } from '../../../src/helpers/chemistry/parseFormula';
import { listMassShares } from '../../../src/helpers/periodicTable/listMassShares';
import { unwrapValue } from '../../support/unwrapResult';

it('counts every atom of an element that is written twice', () => {
  expect(listMassShares(unwrapValue(parseFormula('NH4NO3')), 80)).toEqual([
    { symbol: 'N', relativeMass: 28, percentage: 35 },
    { symbol: 'H', relativeMass: 4, percentage: 5 },
    { symbol: 'O', relativeMass: 48, percentage: 60 },
  ]);
});
