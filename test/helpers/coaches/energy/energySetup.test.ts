import {
  applyReaction,
  getEquationText,
  setFieldText,
} from '../../../../src/helpers/coaches/energy/energyForm';
import {
  createEnergySetup,
  readEnergySetup,
} from '../../../../src/helpers/coaches/energy/energySetup';
import { PRESET_REACTIONS } from '../../../../src/helpers/coaches/energy/presetReactions';
import { solveEnergyForm } from '../../../../src/helpers/coaches/energy/solveEnergyForm';
import { createBondForm, createLevelsForm } from '../../../support/createEnergyForm';

it.each([
  ['bond energies', createBondForm('Burning ethanol', { 'C=O energy': '799' })],
  ['an unknown bond', createBondForm('Making ammonia', { energyChange: '−93' }, 'N–H')],
  ['energy levels', createLevelsForm('-20', '45', '100')],
])('a working with %s reopens with the same solution', (_, form) => {
  const reopenedForm = readEnergySetup(createEnergySetup(form));

  expect(solveEnergyForm(reopenedForm)).toEqual({ ok: true, value: solveEnergyForm(form).value });
});

it('does not ask again about an unlikely value in a setup', () => {
  const setup = createEnergySetup(createBondForm('Making ammonia', { 'N≡N energy': '2000' }));

  expect(solveEnergyForm(readEnergySetup(setup)).value.energyChange).toBe(962);
});

it('uses the default energy where a setup gives none', () => {
  const setup = createEnergySetup(createBondForm('Making ammonia'));
  const inputs = setup.inputs.filter(({ unit }) => unit === '');

  expect(solveEnergyForm(readEnergySetup({ ...setup, inputs })).value.energyChange).toBe(-93);
});

it('shows the equation only while the bond counts match it', () => {
  const editedForm = setFieldText(createBondForm('Making ammonia'), 'N–H made', '3');

  expect(getEquationText(editedForm)).toBeUndefined();
  expect(getEquationText(setFieldText(editedForm, 'N–H made', '6'))).toBe('N₂ + 3H₂ → 2NH₃');
});

it('keeps an edited bond energy when another reaction is chosen', () => {
  const form = createBondForm('Making ammonia', { 'H–H energy': '432' });

  expect(applyReaction(form, PRESET_REACTIONS[0]).texts['H–H energy']).toBe('432');
});
