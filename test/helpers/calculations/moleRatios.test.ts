import { findLimitingReactant } from '../../../src/helpers/calculations/moleRatios';

it('allows for the coefficients, so the reactant with more moles can be limiting', () => {
  const hydrogen = { moles: 2, coefficient: 3 };

  expect(findLimitingReactant({ moles: 1, coefficient: 1 }, hydrogen)).toBe(hydrogen);
});

it('finds no limiting reactant in exact proportions, despite floating-point residue', () => {
  expect(
    findLimitingReactant({ moles: 0.1, coefficient: 1 }, { moles: 0.3, coefficient: 3 }),
  ).toBeUndefined();
});
