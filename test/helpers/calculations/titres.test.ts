import { calculateTitre, findConcordantIndices } from '../../../src/helpers/calculations/titres';

it('subtracts burette readings without floating-point residue', () => {
  expect(calculateTitre(40.45, 40.55)).toBe(0.1);
});

it.each([
  ['includes a difference of exactly 0.10 cm³', [24.3, 23.5, 23.95, 23.6], [1, 3]],
  ['finds none at a difference of 0.15 cm³', [23.5, 23.65], []],
  ['finds none in a single titre', [23.5], []],
  ['prefers the largest set', [20, 20, 23.5, 23.55, 23.6], [2, 3, 4]],
  ['prefers the narrower of two pairs', [23.5, 23.55, 23.65], [0, 1]],
  ['prefers the later of two equally narrow pairs', [23.7, 23.6, 23.5], [1, 2]],
])('findConcordantIndices %s', (_title, titres, expected) => {
  expect(findConcordantIndices(titres)).toEqual(expected);
});
