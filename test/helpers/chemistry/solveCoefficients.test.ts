import fc from 'fast-check';
import { describeBalancingError } from '../../../src/helpers/chemistry/describeBalancingError';
import { getBalanceStatus } from '../../../src/helpers/chemistry/getBalanceStatus';
import { parseEquation } from '../../../src/helpers/chemistry/parseEquation';
import { solveCoefficients } from '../../../src/helpers/chemistry/solveCoefficients';
import { unwrapError, unwrapValue } from '../../support/unwrapResult';

function solveText(text) {
  return solveCoefficients(unwrapValue(parseEquation(text)));
}

describe('solveCoefficients', () => {
  it.each([
    ['H2 + O2 -> H2O', [2, 1, 2]],
    ['4Fe2O3 + 6C -> 8Fe + 6CO2', [2, 3, 4, 3]],
    ['Al^3+ + e- -> Al', [1, 3, 1]],
    ['OH- -> O2 + H2O + e-', [4, 1, 2, 4]],
    ['Cu + Ag+ -> Cu2+ + Ag', [1, 2, 1, 2]],
    ['Mg + O -> MgO', [1, 1, 1]],
    ['C8H18 + O2 -> CO2 + H2O', [2, 25, 16, 18]],
    ['CuSO4.5H2O -> CuSO4 + H2O', [1, 1, 5]],
    [
      'K4[Fe(CN)6] + KMnO4 + H2SO4 -> KHSO4 + Fe2(SO4)3 + MnSO4 + HNO3 + CO2 + H2O',
      [10, 122, 299, 162, 5, 122, 60, 60, 188],
    ],
  ])('balances %s', (text, expected) => {
    expect(unwrapValue(solveText(text))).toEqual(expected);
  });

  it('stays exact near the limit of safe integers', () => {
    const coefficients = unwrapValue(solveText('H9973 + C9967 + N9949 + O8999 -> HCNO'));

    expect(coefficients.at(-1)).toBe(Number(9973n * 9967n * 9949n * 8999n));
  });

  it.each([
    ['Mg + H2O -> MgCl2 + H2O', 'Cl is on one side only, in the products'],
    ['NaCl -> Na', 'Cl is on one side only, in the reactants'],
    ['Al3+ -> Al', 'charges cannot'],
    ['Al3+ -> Al + e-', 'charges cannot'],
    ['H2O -> H2O2', 'No numbers'],
    ['H2O + O2 -> H2O', 'with O₂ in it'],
    ['CO2 + O2 + O3 -> CO', 'No numbers'],
    ['C + O2 -> CO + CO2', 'several answers'],
    ['H9973 + C9967 + N9949 + O9941 + S9931 -> HCNOS', 'too large'],
  ])('explains why %s has no single solution', (text, expectedMessage) => {
    expect(describeBalancingError(unwrapError(solveText(text)))).toContain(expectedMessage);
  });

  it('gives two examples when there are several solutions', () => {
    expect(unwrapError(solveText('C + O2 -> CO + CO2')).examples).toEqual([
      [3, 2, 2, 1],
      [4, 3, 2, 2],
    ]);
  });

  it('agrees with an exhaustive search of small coefficients', () => {
    const formula = fc.constantFrom(
      'C',
      'O2',
      'H2',
      'CO',
      'CO2',
      'H2O',
      'H2O2',
      'CH4',
      'H+',
      'OH-',
      'e-',
    );
    const candidates = Array.from({ length: 4 ** 4 }, (_value, index) =>
      [...index.toString(4).padStart(4, '0')].map(digit => Number(digit) + 1),
    );
    fc.assert(
      fc.property(formula, formula, formula, formula, (first, second, third, fourth) => {
        const equation = unwrapValue(parseEquation(`${first} + ${second} -> ${third} + ${fourth}`));
        const found = candidates.filter(
          candidate => getBalanceStatus(equation, candidate) === 'balanced',
        );
        const result = solveCoefficients(equation);
        const solutions = result.ok ? [result.value] : (result.error.examples ?? []);

        expect(solutions.length).toBeGreaterThanOrEqual(Math.min(found.length, 2));
        expect(new Set(solutions.map(String)).size).toBe(solutions.length);
        expect(
          solutions.filter(solution => getBalanceStatus(equation, solution) !== 'balanced'),
        ).toEqual([]);
      }),
      { numRuns: 200 },
    );
  });

  it('balances the combustion of any alkane', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100 }), carbonCount => {
        const scale = carbonCount % 2 === 0 ? 2 : 1;
        const expected = [1, (3 * carbonCount + 1) / 2, carbonCount, carbonCount + 1].map(
          value => value * scale,
        );
        expect(
          unwrapValue(solveText(`C${carbonCount}H${2 * carbonCount + 2} + O2 -> CO2 + H2O`)),
        ).toEqual(expected);
      }),
    );
  });
});
