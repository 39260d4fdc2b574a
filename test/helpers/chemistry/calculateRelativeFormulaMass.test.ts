import { calculateRelativeFormulaMass } from '../../../src/helpers/chemistry/calculateRelativeFormulaMass';
import { describeMissingAtomicMass } from '../../../src/helpers/chemistry/describeMissingAtomicMass';
import { formatRelativeFormulaMassSum } from '../../../src/helpers/chemistry/formatRelativeFormulaMassSum';
import { parseFormula } from '../../../src/helpers/chemistry/parseFormula';
import { unwrapError, unwrapValue } from '../../support/unwrapResult';

describe('calculateRelativeFormulaMass', () => {
  it.each([
    ['H₂O', 18],
    ['NaOH', 40],
    ['CO₂', 44],
    ['HCl', 36.5],
    ['NaCl', 58.5],
    ['Ca(OH)₂', 74],
    ['CuO', 79.5],
    ['MgCl₂', 95],
    ['H₂SO₄', 98],
    ['CaCO₃', 100],
    ['(NH₄)₂SO₄', 132],
    ['CuSO₄', 159.5],
    ['Fe₂O₃', 160],
    ['CuSO₄·5H₂O', 249.5],
    ['Al₂(SO₄)₃', 342],
    ['MgCl2.6H2O', 203],
    ['SO4^2-(aq)', 96],
  ])('gives %s as %p', (text, expected) => {
    expect(unwrapValue(calculateRelativeFormulaMass(unwrapValue(parseFormula(text))))).toBe(
      expected,
    );
  });

  it.each([
    ['UF6', 'leaves out uranium'],
    ['RaCl2', 'no Aᵣ for radium'],
    ['e-', 'An electron'],
  ])('explains why %s has none', (text, expectedMessage) => {
    const error = unwrapError(calculateRelativeFormulaMass(unwrapValue(parseFormula(text))));

    expect(describeMissingAtomicMass(error)).toContain(expectedMessage);
  });
});

describe('formatRelativeFormulaMassSum', () => {
  it.each([
    ['CO2', '12 + (2 × 16) = 44'],
    ['NaCl', '23 + 35.5 = 58.5'],
    ['Ca(OH)2', '40 + (2 × 16) + (2 × 1) = 74'],
    ['O2', '2 × 16 = 32'],
    ['Mg', '24'],
  ])('shows %s as %s', (text, expected) => {
    expect(unwrapValue(formatRelativeFormulaMassSum(unwrapValue(parseFormula(text))))).toBe(
      expected,
    );
  });

  it('shows no partial sum when a mass is missing', () => {
    const formula = unwrapValue(parseFormula('UO2'));

    expect(unwrapError(formatRelativeFormulaMassSum(formula))).toEqual({
      kind: 'notOnTable',
      symbol: 'U',
    });
  });
});
