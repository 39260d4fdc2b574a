import type {
  BondCount,
  BondSide,
  EnergyForm,
  EnergyIssue,
  EnergySolution,
} from '../../../types/energy';
import type { Result } from '../../../types/result';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import {
  calculateEnergyChange,
  calculateUnknownBondEnergy,
  countNetBroken,
  subtractEnergies,
} from './bondCalculations';
import {
  BOND_SIDES,
  getCountName,
  getEnergyName,
  getEquationText,
  getUnknownBond,
  listFormBonds,
} from './energyForm';
import { listEnergyFields } from './listEnergyFields';
import { readEnergyField } from './readEnergyField';

/** Issues are keyed by input name, or by `broken` or `made` for a side that has no bond. */
type Outcome = Result<EnergySolution, Record<string, EnergyIssue>>;
type Values = Record<string, number>;

function createFailure(name: string, message: string): Outcome {
  return { ok: false, error: { [name]: { kind: 'invalid', message } } };
}

function getValue(values: Values, name: string): number {
  const value = values[name];
  if (value === undefined) {
    throw new RangeError(`values has no entry for name ${name}`);
  }
  return value;
}

function solveLevels(values: Values): Outcome {
  const reactantsEnergy = getValue(values, 'reactantsEnergy');
  const productsEnergy = getValue(values, 'productsEnergy');
  const energyChange = subtractEnergies(productsEnergy, reactantsEnergy);
  return {
    ok: true,
    value: { route: 'energyLevels', reactantsEnergy, productsEnergy, energyChange },
  };
}

function solveBonds(form: EnergyForm, values: Values): Outcome {
  const emptySide = BOND_SIDES.find(side => form.bonds[side].length === 0);
  if (emptySide) {
    return createFailure(emptySide, `Add at least one bond that is ${emptySide}.`);
  }
  const listCounts = (side: BondSide): BondCount[] =>
    form.bonds[side].map(bond => ({ bond, count: getValue(values, getCountName(bond, side)) }));
  const unknownBond = getUnknownBond(form);
  const energies = Object.fromEntries(
    listFormBonds(form)
      .filter(bond => bond !== unknownBond)
      .map(bond => [bond, getValue(values, getEnergyName(bond))]),
  );
  const reaction = {
    route: 'bondEnergies',
    broken: listCounts('broken'),
    made: listCounts('made'),
    equationText: getEquationText(form),
  } as const;

  if (form.unknown === 'energyChange') {
    const energyChange = calculateEnergyChange(reaction, energies);
    return { ok: true, value: { ...reaction, energies, energyChange } };
  }
  if (unknownBond === undefined) {
    return createFailure('unknownBond', 'Choose the bond whose energy you are finding.');
  }
  if (countNetBroken(reaction, unknownBond) === 0) {
    return createFailure(
      'unknownBond',
      `As many ${unknownBond} bonds are made as are broken, so their energy cancels out. Choose another bond.`,
    );
  }
  const energyChange = getValue(values, 'energyChange');
  const energy = calculateUnknownBondEnergy(reaction, energies, unknownBond, energyChange);
  if (energy <= 0) {
    return createFailure(
      'energyChange',
      `That would make the ${unknownBond} bond energy zero or negative. Check the sign of ΔH and the number of each bond.`,
    );
  }
  return {
    ok: true,
    value: {
      ...reaction,
      energies: { ...energies, [unknownBond]: energy },
      unknownBond,
      energyChange,
    },
  };
}

export function solveEnergyForm(form: EnergyForm): Outcome {
  const values: Values = {};
  const issues: Record<string, EnergyIssue> = {};
  for (const field of listEnergyFields(form)) {
    if (field.kind === 'activationEnergy' && !form.texts[field.name]?.trim()) {
      continue;
    }
    const reading = readEnergyField(form, field);
    if (reading.ok) {
      values[field.name] = reading.value;
    } else {
      issues[field.name] = reading.error;
    }
  }
  if (Object.keys(issues).length > 0) {
    return { ok: false, error: issues };
  }

  const outcome = form.route === 'energyLevels' ? solveLevels(values) : solveBonds(form, values);
  const { activationEnergy } = values;
  if (!outcome.ok || activationEnergy === undefined) {
    return outcome;
  }
  const { energyChange } = outcome.value;
  return activationEnergy > energyChange
    ? { ok: true, value: { ...outcome.value, activationEnergy } }
    : createFailure(
        'activationEnergy',
        `The peak must be above the products, so this must be more than ${formatExactNumber(energyChange)} kJ/mol.`,
      );
}
