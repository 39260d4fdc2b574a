import fc from 'fast-check';
import { describeEquationError } from '../../../src/helpers/chemistry/describeEquationError';
import { formatEquation } from '../../../src/helpers/chemistry/formatEquation';
import { parseEquation } from '../../../src/helpers/chemistry/parseEquation';
import { unwrapError, unwrapValue } from '../../support/unwrapResult';

function reformatEquation(text) {
  return formatEquation(unwrapValue(parseEquation(text)));
}

describe('parseEquation', () => {
  it.each(['->', '→', '=', '-->', '=>', '⟶', '—>', '−>', '- >'])('reads the arrow %s', arrow => {
    expect(reformatEquation(`H2 + O2 ${arrow} H2O`)).toBe('H₂ + O₂ → H₂O');
    expect(reformatEquation(`H2+O2${arrow}H2O`)).toBe('H₂ + O₂ → H₂O');
  });

  it.each(['⇌', '<=>', '<->', '⇄'])('reads %s as reversible', arrow => {
    expect(reformatEquation(`N2+H2${arrow}NH3`)).toBe('N₂ + H₂ ⇌ NH₃');
  });

  it.each(['2H2 + O2 -> 2H2O', '2H2+O2=2H2O.', '2 H₂\u00A0+ 1O₂ → ２H₂O\n'])(
    'takes the coefficients of %j',
    text => {
      expect(unwrapValue(parseEquation(text)).coefficients).toEqual([2, 1, 2]);
    },
  );

  it.each([
    ['Al^3+ + e- -> Al', 'Al³⁺ + e⁻ → Al'],
    ['Al3++3e-->Al', 'Al³⁺ + 3e⁻ → Al'],
    ['Fe+3O2->Fe2O3', 'Fe + 3O₂ → Fe₂O₃'],
    ['Fe+3 + e- = Fe+2', 'Fe³⁺ + e⁻ → Fe²⁺'],
    ['H+(aq)+OH-(aq)->H2O(l)', 'H⁺(aq) + OH⁻(aq) → H₂O(l)'],
    ['Zn+Cu2+->Zn2++Cu', 'Zn + Cu²⁺ → Zn²⁺ + Cu'],
    ['2Cl⁻→Cl₂+2e⁻', '2Cl⁻ → Cl₂ + 2e⁻'],
    ['NaOH+(NH4)2SO4=NH3', 'NaOH + (NH₄)₂SO₄ → NH₃'],
    ['Ba 2+ + SO4 2- -> BaSO4 (s)', 'Ba²⁺ + SO₄²⁻ → BaSO₄(s)'],
    ['CuSO4 . 5 H2O -> CuSO4 + 5H2O', 'CuSO₄·5H₂O → CuSO₄ + 5H₂O'],
  ])('tells charges from separators in %s', (text, expected) => {
    expect(reformatEquation(text)).toBe(expected);
  });

  it('reads 12 species', () => {
    expect(unwrapValue(parseEquation(`${'H2 + '.repeat(10)}O2 -> H2O`)).reactants).toHaveLength(11);
  });

  it.each([
    ['2h2 + o2 -> 2h2o', ['2H2 + O2 -> 2H2O']],
    ['C + O2 -> co2', ['C + O2 -> CO2', 'C + O2 -> Co2']],
    ['2H2+02->2H20', ['2H2+O2->2H2O']],
    ['CH4 + 202 -> CO2', ['CH4 + 2O2 -> CO2']],
    ['Ba2+ + SO42- → BaSO4', ['Ba2+ + SO4^2- → BaSO4']],
    ['magnesium + oxygen -> MgO', ['Mg + O2 -> MgO']],
    ['Na Cl -> NaCl', ['Na + Cl -> NaCl', 'NaCl -> NaCl']],
    ['2Cl-->Cl2+2e-', ['2Cl- -> Cl2+2e-', '2Cl -> Cl2+2e-']],
  ])('corrects the whole of %s', (text, expected) => {
    expect(unwrapError(parseEquation(text)).corrections.map(correction => correction.text)).toEqual(
      expected,
    );
  });

  it('labels a correction with every formula that it changes', () => {
    expect(unwrapError(parseEquation('h2 + O2 -> h2o')).corrections[0].label).toBe('H₂, H₂O');
  });

  it.each([
    [' ', 'Enter an equation'],
    ['H2 + O2', 'Put an arrow'],
    ['C -> CO -> CO2', 'one arrow'],
    ['-> H2O', 'Add the reactants'],
    ['H2 + O2 ->', 'Add the products'],
    ['H2 + + O2 -> H2O', 'each side'],
    ['H2 + -> H2O', 'each side'],
    ['+ H2 -> H2', 'each side'],
    ['H2 O2 -> H2O', 'one substance or two'],
    ['H2 + 1/2 O2 -> H2O', 'whole numbers'],
    ['H2+0.5O2->H2O', 'whole numbers'],
    ['H2+½O2->H2O', 'whole numbers'],
    ['2Cl- - 2e- -> Cl2', 'other side'],
    ['Xy2 + O2 -> H2O', '“Xy”'],
    ['Ca(OH + HCl -> CaCl2', 'In “Ca(OH”'],
    ['H2 + 2 -> H2O', 'In “2”'],
    ['10000H2 -> H2', '9999'],
    [`${'H2 + '.repeat(11)}O2 -> H2O`, 'up to 12'],
    [`${'H'.repeat(300)} -> H`, '300 characters'],
  ])('names the cause for %j', (text, expectedCause) => {
    expect(describeEquationError(unwrapError(parseEquation(text)))).toContain(expectedCause);
  });

  it('gives any typed text a message, or an equation that reads back from its display', () => {
    const token = fc.constantFrom(
      'H',
      'O',
      'Cl',
      'co',
      'e',
      '2',
      '0',
      '₂',
      '+',
      ' + ',
      '-',
      '^',
      '²⁺',
      '(',
      ')',
      '(aq)',
      '.',
      ' ',
    );
    const side = fc.string({ unit: token, maxLength: 5 });
    fc.assert(
      fc.property(side, side, (reactants, products) => {
        const result = parseEquation(`H${reactants}->O${products}`);
        if (result.ok) {
          expect(parseEquation(formatEquation(result.value))).toEqual(result);
        } else {
          expect(describeEquationError(result.error)).toMatch(/^(?!.*undefined).+[.?]$/);
        }
      }),
      { numRuns: 2000 },
    );
  });
});
