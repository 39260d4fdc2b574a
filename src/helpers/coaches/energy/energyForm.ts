import type { BondReaction, BondSide, EnergyForm } from '../../../types/energy';
import { DEFAULT_BOND_ENERGIES } from './defaultBondEnergies';

export const BOND_SIDES: readonly BondSide[] = ['broken', 'made'];

export const EMPTY_ENERGY_FORM: EnergyForm = {
  route: 'bondEnergies',
  unknown: 'energyChange',
  bonds: { broken: [], made: [] },
  texts: {},
  acceptedTexts: {},
};

export function getCountName(bond: string, side: BondSide): string {
  return `${bond} ${side}`;
}

/** Both sides share this input, because a bond releases the energy that breaking it takes in. */
export function getEnergyName(bond: string): string {
  return `${bond} energy`;
}

export function listFormBonds({ bonds }: EnergyForm): string[] {
  return [...new Set([...bonds.broken, ...bonds.made])];
}

export function getUnknownBond(form: EnergyForm): string | undefined {
  return form.unknown === 'bondEnergy'
    ? listFormBonds(form).find(bond => bond === form.unknownBond)
    : undefined;
}

function createCountsKey({ bonds, texts }: EnergyForm): string {
  return BOND_SIDES.flatMap(side => bonds[side].map(bond => getCountName(bond, side)))
    .map(name => `${texts[name]?.trim()} ${name}`)
    .sort()
    .join();
}

export function setEquation(form: EnergyForm, text: string): EnergyForm {
  return { ...form, equation: { text, countsKey: createCountsKey(form) } };
}

export function getEquationText(form: EnergyForm): string | undefined {
  return form.equation?.countsKey === createCountsKey(form) ? form.equation.text : undefined;
}

export function setFieldText(form: EnergyForm, name: string, text: string): EnergyForm {
  return { ...form, texts: { ...form.texts, [name]: text } };
}

export function acceptFieldText(form: EnergyForm, name: string): EnergyForm {
  return { ...form, acceptedTexts: { ...form.acceptedTexts, [name]: form.texts[name] ?? '' } };
}

/** An energy that the learner has already entered for `bond` takes precedence over its default. */
export function addBond(form: EnergyForm, side: BondSide, bond: string, count = '1'): EnergyForm {
  const defaultEnergy = DEFAULT_BOND_ENERGIES[bond];
  return {
    ...form,
    bonds: { ...form.bonds, [side]: [...new Set([...form.bonds[side], bond])] },
    texts: {
      ...(defaultEnergy !== undefined && { [getEnergyName(bond)]: String(defaultEnergy) }),
      ...form.texts,
      [getCountName(bond, side)]: count,
    },
  };
}

export function removeBond(form: EnergyForm, side: BondSide, bond: string): EnergyForm {
  return {
    ...form,
    bonds: { ...form.bonds, [side]: form.bonds[side].filter(other => other !== bond) },
  };
}

export function applyReaction(form: EnergyForm, reaction: BondReaction): EnergyForm {
  let nextForm = { ...form, bonds: EMPTY_ENERGY_FORM.bonds };
  for (const side of BOND_SIDES) {
    for (const { bond, count } of reaction[side]) {
      nextForm = addBond(nextForm, side, bond, String(count));
    }
  }
  return setEquation(nextForm, reaction.equationText);
}
