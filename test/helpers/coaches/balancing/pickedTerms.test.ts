import { toggleFormula } from '../../../../src/helpers/coaches/balancing/pickedTerms';
import { listPickerFormulae } from '../../../../src/helpers/coaches/balancing/pickerFormulae';

it('adds a formula to a typed equation and keeps its coefficients and arrow', () => {
  expect(toggleFormula('N2 + 3H2 <=>', 'products', 'NH₃')).toBe('N₂ + 3H₂ ⇌ NH₃');
});

it('keeps a typed term that cannot be parsed', () => {
  expect(toggleFormula('Xy2', 'reactants', 'O₂')).toBe('Xy2 + O₂ → ');
});

it.each(['elements', 'molecules', 'acidsAndBases', 'salts', 'ions'] as const)(
  'removes each of the %s on a second toggle',
  category => {
    const formulae = listPickerFormulae(category);
    const toggleReactant = (text, formula) => toggleFormula(text, 'reactants', formula);

    const text = formulae.reduce(toggleReactant, '');

    expect(text).toBe(`${formulae.join(' + ')} → `);
    expect(formulae.reduce(toggleReactant, text)).toBe('');
  },
);
