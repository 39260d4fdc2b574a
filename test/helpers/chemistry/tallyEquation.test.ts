import {
  describeUnpairedElement,
  listUnpairedElements,
} from '../../../src/helpers/chemistry/diatomicElements';
import { getBalanceStatus } from '../../../src/helpers/chemistry/getBalanceStatus';
import { parseEquation } from '../../../src/helpers/chemistry/parseEquation';
import { tallyEquation } from '../../../src/helpers/chemistry/tallyEquation';
import { unwrapValue } from '../../support/unwrapResult';

function createEquation(text) {
  return unwrapValue(parseEquation(text));
}

describe('tallyEquation', () => {
  it('totals each element on both sides', () => {
    expect(tallyEquation(createEquation('H2 + O2 -> H2O'))).toEqual([
      { quantity: 'H', reactantTotal: 2, productTotal: 2 },
      { quantity: 'O', reactantTotal: 2, productTotal: 1 },
    ]);
  });

  it('adds a charge row for ions', () => {
    expect(tallyEquation(createEquation('Al^3+ + e- -> Al'), [1, 2, 1])).toEqual([
      { quantity: 'Al', reactantTotal: 1, productTotal: 1 },
      { quantity: 'charge', reactantTotal: 1, productTotal: 0 },
    ]);
  });

  it.each([[[1, 1]], [[1, 0, 1]], [[1, 0.5, 1]]])(
    'throws for the coefficients %j',
    coefficients => {
      expect(() => tallyEquation(createEquation('H2 + O2 -> H2O'), coefficients)).toThrow(
        'coefficients must be 3 positive integers',
      );
    },
  );

  it('throws instead of overflowing', () => {
    expect(() => tallyEquation(createEquation('H2 -> H'), [Number.MAX_SAFE_INTEGER, 1])).toThrow(
      'overflow the H total',
    );
  });
});

describe('getBalanceStatus', () => {
  it.each([
    ['H2 + O2 -> H2O', [2, 1, 2], 'balanced'],
    ['H2 + O2 -> H2O', [1, 1, 1], 'unbalanced'],
    ['Fe2O3 + C -> Fe + CO2', [4, 6, 8, 6], 'notLowestTerms'],
    ['Al^3+ + e- -> Al', [1, 1, 1], 'unbalanced'],
    ['Al^3+ + e- -> Al', [1, 3, 1], 'balanced'],
    ['C + O2 -> CO + CO2', [3, 2, 2, 1], 'balanced'],
    ['C + O2 -> CO + CO2', [4, 3, 2, 2], 'balanced'],
  ])('finds %s with %j to be %s', (text, coefficients, expected) => {
    expect(getBalanceStatus(createEquation(text), coefficients)).toBe(expected);
  });
});

describe('listUnpairedElements', () => {
  it('leads to a reminder that oxygen is O₂', () => {
    const reminders = listUnpairedElements(createEquation('Mg + O -> MgO')).map(
      describeUnpairedElement,
    );

    expect(reminders).toEqual([expect.stringContaining('oxygen is O₂')]);
  });

  it('ignores molecules and ions', () => {
    expect(listUnpairedElements(createEquation('Cl2 + I- -> Cl- + I2'))).toEqual([]);
  });
});
