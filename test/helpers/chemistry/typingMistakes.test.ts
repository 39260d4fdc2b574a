import { describeEquationError } from '../../../src/helpers/chemistry/describeEquationError';
import { parseEquation } from '../../../src/helpers/chemistry/parseEquation';
import { parseFormula } from '../../../src/helpers/chemistry/parseFormula';
import { unwrapError } from '../../support/unwrapResult';

function listCorrectedTexts(result) {
  return (unwrapError(result).corrections ?? []).map(correction => correction.text);
}

describe('parseFormula', () => {
  it.each([
    ['NaC1', 'NaCl'],
    ['HC1', 'HCl'],
    ['MgC12', 'MgCl2'],
    ['C12', 'Cl2'],
    ['C1₂', 'Cl₂'],
    ['A12O3', 'Al2O3'],
    ['A1C13', 'AlCl3'],
    ['CC14', 'CCl4'],
    ['C2H4C12', 'C2H4Cl2'],
    ['BaC12.2H2O', 'BaCl2.2H2O'],
    ['KC103', 'KClO3'],
    ['C1-', 'Cl-'],
    ['A13+', 'Al3+'],
    ['hc1', 'HCl'],
    ['H2O(1)', 'H2O(l)'],
    ['CO²', 'CO2'],
    ['H²SO⁴', 'H2SO4'],
    ['CO^2', 'CO2'],
  ])('corrects %s to %s', (text, expected) => {
    expect(listCorrectedTexts(parseFormula(text))).toEqual([expected]);
  });

  it.each(['C12H22O11', 'C12H26', 'C10H22', 'C17H35COOH', 'C12F26', 'C1H4', 'C₁₂', 'C60'])(
    'reads the carbon count of %s without a question',
    text => {
      expect(parseFormula(text).ok).toBe(true);
    },
  );

  it.each(['(C2H4)n', '(C₂H₄)ₙ', 'nC2H4'])('offers no nitrogen for the polymer %s', text => {
    expect(unwrapError(parseFormula(text))).toEqual({ kind: 'polymer' });
  });

  it('still corrects the capital of nH3', () => {
    expect(listCorrectedTexts(parseFormula('nH3'))).toContain('NH3');
  });
});

describe('parseEquation', () => {
  it.each([
    ['Mg + HC1 -> MgC12 + H2', 'Mg + HCl -> MgCl2 + H2', 'small L'],
    ['H2 and O2 -> H2O', 'H2 + O2 -> H2O', '+ sign'],
    ['H2 + O2 > H2O', 'H2 + O2 -> H2O', 'arrow'],
    ['H2 & O2>H2O', 'H2 + O2 -> H2O', '+ sign'],
    ['C + O2 -> CO2 + energy', 'C + O2 -> CO2', 'Leave out heat'],
    ['C + O2 -> CO2 + heat energy', 'C + O2 -> CO2', 'Leave out heat'],
    ['Heat + CaCO3 -> CaO + CO2', 'CaCO3 -> CaO + CO2', 'Leave out heat'],
    ['CaCO3 -heat-> CaO + CO2', 'CaCO3 -> CaO + CO2', 'Leave out heat'],
    ['CH2=CH2 + H2 -> C2H6', 'CH2CH2 + H2 -> C2H6', 'bonds'],
  ])('corrects "%s" to "%s"', (text, expected, expectedMessage) => {
    const result = parseEquation(text);

    expect(listCorrectedTexts(result)).toEqual([expected]);
    expect(describeEquationError(unwrapError(result))).toContain(expectedMessage);
  });

  it.each(['nC2H4 -> (C2H4)n', 'n C2H4 -> -(CH2-CH2)-n', 'nc2h4 -> (c2h4)n'])(
    'names the polymer in "%s"',
    text => {
      expect(unwrapError(parseEquation(text))).toEqual({ kind: 'polymer' });
    },
  );

  it.each(['H2 with O2 -> H2O', 'Xy and O2 -> H2O'])(
    'offers no unreadable correction for "%s"',
    text => {
      expect(listCorrectedTexts(parseEquation(text))).toEqual([]);
    },
  );

  it('ignores the variation selector of an emoji arrow', () => {
    expect(parseEquation('H2 + O2 \u27A1\uFE0F H2O')).toEqual(parseEquation('H2 + O2 -> H2O'));
  });
});
