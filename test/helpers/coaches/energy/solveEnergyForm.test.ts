import { countNetBroken } from '../../../../src/helpers/coaches/energy/bondCalculations';
import { DEFAULT_BOND_ENERGIES } from '../../../../src/helpers/coaches/energy/defaultBondEnergies';
import {
  acceptFieldText,
  listFormBonds,
  removeBond,
  setFieldText,
} from '../../../../src/helpers/coaches/energy/energyForm';
import { PRESET_REACTIONS } from '../../../../src/helpers/coaches/energy/presetReactions';
import { solveEnergyForm } from '../../../../src/helpers/coaches/energy/solveEnergyForm';
import { createBondForm, createLevelsForm } from '../../../support/createEnergyForm';

const REACTION = 'Hydrogen and chlorine';

it('uses an edited bond energy, however it is typed', () => {
  const form = createBondForm(REACTION, { 'H–Cl energy': '\u00A0４３１,5 ' });

  expect(solveEnergyForm(form).value.energyChange).toBe(-184);
});

it.each(['50', '1100'])('accepts a bond energy of %s, whatever the total', text => {
  expect(solveEnergyForm(createBondForm('Burning propane', { 'C–H energy': text })).ok).toBe(true);
});

it.each(['49.9', '1101'])('blocks a bond energy of %s until it is accepted', text => {
  const form = createBondForm(REACTION, { 'H–H energy': text });

  expect(solveEnergyForm(form).error).toEqual({ 'H–H energy': { kind: 'unlikely' } });
  expect(solveEnergyForm(acceptFieldText(form, 'H–H energy')).ok).toBe(true);
});

it('asks again when an accepted value changes to another unlikely one', () => {
  const form = acceptFieldText(createBondForm(REACTION, { 'H–H energy': '2000' }), 'H–H energy');

  expect(solveEnergyForm(setFieldText(form, 'H–H energy', '3000')).ok).toBe(false);
});

it.each([
  ['H–H energy', '', /Enter a number/],
  ['H–H energy', '0', /more than zero/],
  ['H–H energy', '−436', /more than zero/],
  ['H–H energy', '436 kJ', /without letters/],
  ['H–Cl made', '0', /whole number/],
  ['H–Cl made', '1.5', /whole number/],
  ['H–Cl made', '1000', /1 to 999/],
  ['activationEnergy', '0', /more than zero/],
])('blocks %s of "%s" even if accepted', (name, text, message) => {
  const form = acceptFieldText(createBondForm(REACTION, { [name]: text }), name);

  expect(solveEnergyForm(form).error[name].message).toMatch(message);
});

it('needs a bond on each side', () => {
  const form = removeBond(createBondForm(REACTION), 'made', 'H–Cl');

  expect(solveEnergyForm(form).error.made.message).toMatch(/at least one bond/);
});

it('recovers every bond energy that does not cancel from the change of each preset', () => {
  for (const reaction of PRESET_REACTIONS) {
    const form = createBondForm(reaction.name);
    const energyChange = String(solveEnergyForm(form).value.energyChange);
    for (const bond of listFormBonds(form).filter(other => countNetBroken(reaction, other) !== 0)) {
      const texts = { energyChange, [`${bond} energy`]: '' };

      const { value } = solveEnergyForm(createBondForm(reaction.name, texts, bond));

      expect(value.energies[bond]).toBe(DEFAULT_BOND_ENERGIES[bond]);
    }
  }
});

it('explains an unknown bond that cancels out', () => {
  const form = createBondForm('Ethene and bromine', { energyChange: '-110' }, 'C–H');

  expect(solveEnergyForm(form).error.unknownBond.message).toMatch(/cancels out/);
});

it('points to the sign of ΔH when the unknown bond energy would be negative', () => {
  const form = createBondForm(REACTION, { energyChange: '900' }, 'H–Cl');

  expect(solveEnergyForm(form).error.energyChange.message).toMatch(/sign of ΔH/);
});

it.each([
  ['120', '45', -75],
  ['0', '−286', -286],
  ['-20', '45.5', 65.5],
  ['1000.1', '1000.2', 0.1],
  ['30', '30', 0],
])('energy levels from %s to %s change by %d', (reactants, products, expected) => {
  expect(solveEnergyForm(createLevelsForm(reactants, products)).value.energyChange).toBe(expected);
});

it('rejects a peak that is not above the products', () => {
  const { error } = solveEnergyForm(createLevelsForm('10', '60', '50'));

  expect(error.activationEnergy.message).toMatch(/more than 50 kJ/);
});
