import type { EnergyForm } from '../../../types/energy';
import {
  BOND_SIDES,
  getCountName,
  getEnergyName,
  getUnknownBond,
  listFormBonds,
} from './energyForm';

export type EnergyField = {
  name: string;
  /** `signedEnergy` may be zero or negative. `activationEnergy` may be left empty. */
  kind: 'count' | 'bondEnergy' | 'signedEnergy' | 'activationEnergy';
};

const ACTIVATION_FIELD: EnergyField = { name: 'activationEnergy', kind: 'activationEnergy' };

/** Lists the fields that the route and the unknown of `form` use. */
export function listEnergyFields(form: EnergyForm): EnergyField[] {
  if (form.route === 'energyLevels') {
    return [
      { name: 'reactantsEnergy', kind: 'signedEnergy' },
      { name: 'productsEnergy', kind: 'signedEnergy' },
      ACTIVATION_FIELD,
    ];
  }
  const countFields = BOND_SIDES.flatMap(side =>
    form.bonds[side].map((bond): EnergyField => ({
      name: getCountName(bond, side),
      kind: 'count',
    })),
  );
  const energyFields = listFormBonds(form)
    .filter(bond => bond !== getUnknownBond(form))
    .map((bond): EnergyField => ({ name: getEnergyName(bond), kind: 'bondEnergy' }));
  const changeFields: EnergyField[] =
    form.unknown === 'bondEnergy' ? [{ name: 'energyChange', kind: 'signedEnergy' }] : [];
  return [...countFields, ...energyFields, ...changeFields, ACTIVATION_FIELD];
}
