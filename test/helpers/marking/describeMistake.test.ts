import { describeMistake } from '../../../src/helpers/marking/describeMistake';

it.each([
  ['g/dm³', 'asks for concentration in g/dm³.'],
  ['cm³/s', 'asks for rate in cm³/s.'],
  ['dm³', 'asks for volume in dm³.'],
] as const)('names the expected unit %s for a wrong quantity', (expectedUnit, expected) => {
  expect(describeMistake({ kind: 'wrongQuantity', givenUnit: 'g', expectedUnit })).toContain(
    expected,
  );
});
