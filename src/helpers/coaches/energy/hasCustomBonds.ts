import type { EnergyForm } from '../../../types/energy';
import { DEFAULT_BOND_ENERGIES } from './defaultBondEnergies';
import { getEnergyName, getEquationText, listFormBonds } from './energyForm';

/** Whether `form` has bonds, counts or energies that choosing a reaction would not restore. */
export function hasCustomBonds(form: EnergyForm): boolean {
  const isCustomReaction = getEquationText(form) === undefined;
  return listFormBonds(form).some(
    bond =>
      isCustomReaction || form.texts[getEnergyName(bond)] !== String(DEFAULT_BOND_ENERGIES[bond]),
  );
}
