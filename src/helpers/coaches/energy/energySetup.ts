import type { CoachSetup } from '../../../types/coachSetup';
import type { EnergyForm } from '../../../types/energy';
import {
  addBond,
  BOND_SIDES,
  EMPTY_ENERGY_FORM,
  getCountName,
  getEquationText,
  getUnknownBond,
  setEquation,
} from './energyForm';
import { listEnergyFields } from './listEnergyFields';

export function createEnergySetup(form: EnergyForm): CoachSetup {
  const inputs = listEnergyFields(form)
    .map(({ name, kind }) => ({
      name,
      value: form.texts[name] ?? '',
      unit: kind === 'count' ? '' : 'kJ/mol',
    }))
    .filter(({ value }) => value.trim() !== '');
  if (form.route === 'energyLevels') {
    return { coach: 'energy', route: form.route, unknown: 'energyChange', inputs };
  }
  const unknownBond = getUnknownBond(form);
  return {
    coach: 'energy',
    route: form.route,
    unknown: form.unknown,
    inputs: unknownBond
      ? [...inputs, { name: 'unknownBond', value: unknownBond, unit: '' }]
      : inputs,
    equationText: getEquationText(form),
  };
}

/** The values of `setup` count as accepted, because a question or an earlier working chose them. */
export function readEnergySetup(setup: CoachSetup): EnergyForm {
  const { unknownBond, ...texts } = Object.fromEntries(
    setup.inputs.map(({ name, value }) => [name, value]),
  );
  let form: EnergyForm = {
    ...EMPTY_ENERGY_FORM,
    route: setup.route === 'energyLevels' ? 'energyLevels' : 'bondEnergies',
    unknown: setup.unknown === 'bondEnergy' ? 'bondEnergy' : 'energyChange',
    unknownBond,
    texts,
    acceptedTexts: texts,
  };
  for (const { name, value } of setup.inputs) {
    const [bond = ''] = name.split(' ');
    const side = BOND_SIDES.find(candidate => name === getCountName(bond, candidate));
    form = side ? addBond(form, side, bond, value) : form;
  }
  return setup.equationText === undefined ? form : setEquation(form, setup.equationText);
}
