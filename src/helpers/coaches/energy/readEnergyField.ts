import type { EnergyForm, EnergyIssue } from '../../../types/energy';
import type { Result } from '../../../types/result';
import { parseQuantity } from '../../numbers/parseQuantity';
import type { EnergyField } from './listEnergyFields';

const MIN_BOND_ENERGY_KJ_PER_MOL = 50;
const MAX_BOND_ENERGY_KJ_PER_MOL = 1100;
const MAX_BOND_COUNT = 999;

export function isLikelyBondEnergy(energy: number): boolean {
  return energy >= MIN_BOND_ENERGY_KJ_PER_MOL && energy <= MAX_BOND_ENERGY_KJ_PER_MOL;
}

function describeInvalidValue(kind: EnergyField['kind'], value: number): string | undefined {
  switch (kind) {
    case 'count':
      return Number.isInteger(value) && value >= 1 && value <= MAX_BOND_COUNT
        ? undefined
        : `The number of bonds must be a whole number from 1 to ${MAX_BOND_COUNT}.`;
    case 'bondEnergy':
      return value > 0 ? undefined : 'A bond energy must be more than zero.';
    case 'activationEnergy':
      return value > 0 ? undefined : 'The activation energy must be more than zero.';
    case 'signedEnergy':
      return undefined;
  }
}

export function readEnergyField(
  form: EnergyForm,
  { name, kind }: EnergyField,
): Result<number, EnergyIssue> {
  const text = form.texts[name] ?? '';
  const number = parseQuantity(text, { unit: kind === 'count' ? undefined : 'kJ/mol' });
  if (!number.ok) {
    return { ok: false, error: { kind: 'invalid', message: number.error } };
  }
  const message = describeInvalidValue(kind, number.value);
  if (message) {
    return { ok: false, error: { kind: 'invalid', message } };
  }
  const isUnlikely = kind === 'bondEnergy' && !isLikelyBondEnergy(number.value);
  return isUnlikely && form.acceptedTexts[name] !== text
    ? { ok: false, error: { kind: 'unlikely' } }
    : number;
}
