import fc from 'fast-check';
import { describeFormulaError } from '../../../src/helpers/chemistry/describeFormulaError';
import { listElements } from '../../../src/helpers/chemistry/elements';
import { formatFormula } from '../../../src/helpers/chemistry/formatFormula';
import { parseFormula } from '../../../src/helpers/chemistry/parseFormula';
import { unwrapError, unwrapValue } from '../../support/unwrapResult';

const SYMBOLS = listElements().map(element => element.symbol);

describe('parseFormula', () => {
  it.each([
    ['Mg(NO3)2(aq)', { Mg: 1, N: 2, O: 6 }],
    ['Mg(NO₃)₂', { Mg: 1, N: 2, O: 6 }],
    ['K4[Fe(CN)6]', { K: 4, Fe: 1, C: 6, N: 6 }],
    ['MgCl2.6H2O', { Mg: 1, Cl: 2, H: 12, O: 6 }],
    ['MgCl2·6H2O', { Mg: 1, Cl: 2, H: 12, O: 6 }],
    ['CH3COOH', { C: 2, H: 4, O: 2 }],
    ['CO', { C: 1, O: 1 }],
    ['Co', { Co: 1 }],
    ['C10H20', { C: 10, H: 20 }],
    ['CI4', { C: 1, I: 4 }],
    ['C60', { C: 60 }],
    ['C20H42', { C: 20, H: 42 }],
    ['P4O10', { P: 4, O: 10 }],
    ['H₂₀', { H: 20 }],
    ['(((((H)))))2', { H: 2 }],
    ['H9999', { H: 9999 }],
    ['e-', {}],
  ])('counts the atoms of %s', (text, expected) => {
    expect(unwrapValue(parseFormula(text)).atomCounts).toEqual(expected);
  });

  it('reads all 118 symbols', () => {
    const counts = SYMBOLS.map(symbol => unwrapValue(parseFormula(symbol)).atomCounts);

    expect(counts).toEqual(SYMBOLS.map(symbol => ({ [symbol]: 1 })));
  });

  it.each([
    ['Mg(NO3)2(aq)', 'aq'],
    ['NaCl (S)', 's'],
    ['H2O(L)', 'l'],
    ['Na+(aq)', 'aq'],
    ['AlO(OH)', undefined],
  ])('keeps the state of %s apart', (text, expected) => {
    expect(unwrapValue(parseFormula(text)).state).toBe(expected);
  });

  it.each([
    ['SO4^2-', -2, 'SO₄²⁻'],
    ['SO₄²⁻', -2, 'SO₄²⁻'],
    ['SO4 2−', -2, 'SO₄²⁻'],
    ['SO4-2', -2, 'SO₄²⁻'],
    ['Na+', 1, 'Na⁺'],
    ['OH-', -1, 'OH⁻'],
    ['e-', -1, 'e⁻'],
    ['e', -1, 'e⁻'],
    ['Fe3+', 3, 'Fe³⁺'],
    ['Fe 3+', 3, 'Fe³⁺'],
    ['Fe+3', 3, 'Fe³⁺'],
    ['Ca++', 2, 'Ca²⁺'],
    ['NH4+', 1, 'NH₄⁺'],
    ['O2-', -2, 'O²⁻'],
    ['O₂⁻', -1, 'O₂⁻'],
    ['[Cu(NH3)4]2+', 2, '[Cu(NH₃)₄]²⁺'],
    ['Cu2+(aq)', 2, 'Cu²⁺(aq)'],
  ])('reads the charge of %s as %i and shows %s', (text, charge, shown) => {
    const formula = unwrapValue(parseFormula(text));

    expect([formula.charge, formatFormula(formula)]).toEqual([charge, shown]);
  });

  it.each([' Ca(OH)2\u00A0', 'Ca (OH) 2', 'Ｃａ（ＯＨ）２', 'Ca\u200B(OH)₂\n'])(
    'reads %j as clean input',
    text => {
      expect(parseFormula(text)).toEqual(parseFormula('Ca(OH)2'));
    },
  );

  it.each([
    ['h2o', 'capitals', ['H2O']],
    ['Nacl', 'capitals', ['NaCl']],
    ['co2', 'capitals', ['CO2', 'Co2']],
    ['HCL(aq)', 'capitals', ['HCl(aq)']],
    ['ca(oh)2', 'capitals', ['Ca(OH)2']],
    ['fe3+', 'capitals', ['Fe3+']],
    ['h20', 'capitals', ['H2O']],
    ['H20', 'letter O', ['H2O']],
    ['C02', 'letter O', ['CO2']],
    ['Fe203', 'letter O', ['Fe2O3']],
    ['02', 'letter O', ['O2']],
    ['C6H1206', 'letter O', ['C6H12O6']],
    ['CH3C00H', 'letter O', ['CH3COOH']],
    ['CuS04.5H20', 'letter O', ['CuSO4.5H2O']],
    ['N03-', 'letter O', ['NO3-']],
    ['S042-', 'letter O', ['SO4^2-']],
    ['SO42-', 'Did you mean SO₄²⁻?', ['SO4^2-']],
    ['PO43-(aq)', 'Did you mean PO₄³⁻(aq)?', ['PO4^3-(aq)']],
    ['HCI', 'small L', ['HCl']],
    ['AICI3', 'small L', ['AlCl3']],
    ['2H2O', 'number in front', ['H2O']],
    ['iron', 'instead of a name', ['Fe']],
    ['Oxygen', 'instead of a name', ['O2']],
  ])('questions %s and offers corrections', (text, expectedMessage, expectedTexts) => {
    const error = unwrapError(parseFormula(text));

    expect(describeFormulaError(error)).toContain(expectedMessage);
    expect(error.corrections.map(correction => correction.text)).toEqual(expectedTexts);
  });

  it('labels corrections in Unicode', () => {
    expect(unwrapError(parseFormula('co2')).corrections.map(({ label }) => label)).toEqual([
      'CO₂',
      'Co₂',
    ]);
  });

  it.each([
    ['', 'Enter a formula'],
    ['Xy2', '“Xy”'],
    ['Ca(OH', '“(” is not closed'],
    ['K4[Fe(CN)6)', '“[” is not closed'],
    ['H2O(l', '“(” is not closed'],
    ['CaOH)2', '“)” has no opening'],
    ['H2O(x)', '“(x)” is not a state'],
    ['Na(aq)+', 'goes last'],
    ['Ca()2', 'nothing inside'],
    ['Fe(III)', 'Roman numeral'],
    ['methane', 'instead of a name'],
    ['H₀', '1 or more'],
    ['CaSO4.0.5H2O', 'whole number'],
    ['H2O.', 'A dot'],
    ['H2 2O', 'straight after'],
    ['42', 'straight after'],
    ['H2O!', '“!”'],
    ['H2O🙂', '“🙂”'],
    ['H²O', 'charge'],
    ['Na+Cl-', 'charge'],
    ['Fe^2+3', 'charge'],
    ['Na+-', 'charge'],
    ['e+', 'charge'],
    ['H'.repeat(301), '300 characters'],
    ['((((((H))))))', '5 levels'],
    ['H10000', '9999'],
    ['(H9999)2', '9999'],
    [`H${'9'.repeat(290)}`, '9999'],
  ])('names the cause for %j', (text, expectedCause) => {
    expect(describeFormulaError(unwrapError(parseFormula(text)))).toContain(expectedCause);
  });

  it('limits the corrections of a text with exponentially many readings', () => {
    expect(unwrapError(parseFormula('co'.repeat(150))).corrections).toHaveLength(6);
  });
});

describe('a generated formula', () => {
  const count = fc.integer({ min: 2, max: 9 });
  const element = fc
    .tuple(fc.constantFrom(...SYMBOLS), count)
    .map(([symbol, size]) => symbol + size);
  const sequence = fc.array(element, { minLength: 1, maxLength: 4 }).map(parts => parts.join(''));
  const suffix = fc.constantFrom('', '^+', '^2-', '(aq)', '^3+(aq)', '.5H2O(s)');

  it('has the same atoms in brackets as when written out', () => {
    fc.assert(
      fc.property(sequence, sequence, count, (outer, inner, size) => {
        expect(unwrapValue(parseFormula(`${outer}(${inner})${size}`)).atomCounts).toEqual(
          unwrapValue(parseFormula(outer + inner.repeat(size))).atomCounts,
        );
      }),
    );
  });

  it('reads back from its Unicode form', () => {
    fc.assert(
      fc.property(sequence, sequence, suffix, (outer, inner, ending) => {
        const formula = unwrapValue(parseFormula(`${outer}[(${inner})2]3${ending}`));
        expect(unwrapValue(parseFormula(formatFormula(formula)))).toEqual(formula);
      }),
    );
  });
});
