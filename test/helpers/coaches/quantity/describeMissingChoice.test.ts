import { describeMissingChoice } from '../../../../src/helpers/coaches/quantity/describeMissingChoice';
import { readQuantityForm } from '../../../../src/helpers/coaches/quantity/readQuantityForm';
import { createQuantitySetup } from '../../../support/createQuantitySetup';

const EQUATION = 'HCl + NaOH -> NaCl + H2O';
const NUMBERS = { concentration: '0.1 mol/dm³', volume: '25 cm³', titre: '20 cm³' };

it.each([
  ['no equation', NUMBERS, undefined, 'Add a balanced equation.'],
  ['no known species', NUMBERS, EQUATION, 'Choose which concentration you know.'],
  ['an invalid number', { ...NUMBERS, titre: '0 cm³' }, EQUATION, undefined],
  ['every input', { ...NUMBERS, knownSpecies: 'HCl' }, EQUATION, undefined],
])('describes a titration with %s', (_title, values, equationText, expected) => {
  const form = readQuantityForm(createQuantitySetup('titration', values, equationText));

  expect(describeMissingChoice(form)).toBe(expected);
});
