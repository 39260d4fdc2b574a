import type {
  BondCount,
  BondCounts,
  BondEnergies,
  BondSolution,
  EnergyClassification,
} from '../../../types/energy';
import { createDecimal, removeResidue } from '../../numbers/rounding';

export function getBondEnergy(bond: string, energies: BondEnergies): number {
  const energy = energies[bond];
  if (energy === undefined) {
    throw new RangeError(`energies has no value for bond ${bond}`);
  }
  return energy;
}

/** Subtracts decimally, because residue survives rounding when the values nearly cancel. */
export function subtractEnergies(minuend: number, subtrahend: number): number {
  return createDecimal(minuend).minus(createDecimal(subtrahend)).toNumber();
}

export function sumBondEnergies(counts: readonly BondCount[], energies: BondEnergies): number {
  return removeResidue(
    counts.reduce((total, { bond, count }) => total + count * getBondEnergy(bond, energies), 0),
  );
}

export function sumKnownEnergies(
  counts: readonly BondCount[],
  { energies, unknownBond }: BondSolution,
): number {
  return sumBondEnergies(
    counts.filter(({ bond }) => bond !== unknownBond),
    energies,
  );
}

/** Bonds broken − bonds made, in kJ/mol. */
export function calculateEnergyChange(
  { broken, made }: BondCounts,
  energies: BondEnergies,
): number {
  return subtractEnergies(sumBondEnergies(broken, energies), sumBondEnergies(made, energies));
}

export function countBond(counts: readonly BondCount[], bond: string): number {
  return counts.reduce((total, row) => total + (row.bond === bond ? row.count : 0), 0);
}

/** The number of `bond` broken less the number made. At 0 its energy cancels out of ΔH. */
export function countNetBroken({ broken, made }: BondCounts, bond: string): number {
  return countBond(broken, bond) - countBond(made, bond);
}

/** Solves broken − made = `energyChange` for `unknownBond`, whose entry in `energies` is ignored. */
export function calculateUnknownBondEnergy(
  counts: BondCounts,
  energies: BondEnergies,
  unknownBond: string,
  energyChange: number,
): number {
  const netCount = countNetBroken(counts, unknownBond);
  if (netCount === 0) {
    throw new RangeError(`unknownBond ${unknownBond} has equal broken and made counts`);
  }
  const knownChange = calculateEnergyChange(counts, { ...energies, [unknownBond]: 0 });
  return removeResidue(subtractEnergies(energyChange, knownChange) / netCount);
}

export function classifyEnergyChange(energyChange: number): EnergyClassification {
  if (energyChange === 0) {
    return 'noChange';
  }
  return energyChange < 0 ? 'exothermic' : 'endothermic';
}
