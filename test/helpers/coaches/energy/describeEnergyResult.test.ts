import { describeEnergyResult } from '../../../../src/helpers/coaches/energy/describeEnergyResult';
import { solveEnergyForm } from '../../../../src/helpers/coaches/energy/solveEnergyForm';
import { createBondForm, createLevelsForm } from '../../../support/createEnergyForm';

function describeForm(form) {
  return describeEnergyResult(solveEnergyForm(form).value, 2);
}

it.each([
  ['Exothermic', '−185', /releases more/, createBondForm('Hydrogen and chlorine')],
  ['Endothermic', '+103', /takes in more/, createBondForm('Decomposing hydrogen bromide')],
  ['Exothermic', '−74.50', /less energy/, createLevelsForm('120', '45.5')],
  ['No overall change', '0', /same energy/, createLevelsForm('30', '30')],
])('gives %s for %s, with its reason', (title, valueText, reason, form) => {
  expect(describeForm(form)).toMatchObject({
    title,
    valueText,
    reason: expect.stringMatching(reason),
  });
});

it('gives the change to 3 significant figures too', () => {
  expect(describeForm(createBondForm('Burning propane')).roundingNote).toMatch(/^−2050 kJ/);
});

it('flags an unlikely bond energy in the result', () => {
  const form = createBondForm('Hydrogen and chlorine', { energyChange: '-1850' }, 'H–Cl');

  expect(describeForm(form)).toMatchObject({ value: 1264.5, isUnlikely: true });
});
