import type { BondCount, BondSolution } from '../../../types/energy';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import { formatResult } from '../../numbers/formatResult';
import { countBond, sumKnownEnergies } from './bondCalculations';

/** An energy change shows its sign when positive too. Without `decimalPlaces` it is exact. */
export function formatEnergyChange(energyChange: number, decimalPlaces?: number): string {
  const text =
    decimalPlaces === undefined
      ? formatExactNumber(energyChange)
      : formatResult(energyChange, decimalPlaces);
  return energyChange > 0 ? `+${text}` : text;
}

/** Brackets a negative `subtrahend`, as in `45 − (−20)`. */
export function formatSubtraction(minuend: number, subtrahend: number): string {
  const text = formatExactNumber(subtrahend);
  return `${formatExactNumber(minuend)} − ${subtrahend < 0 ? `(${text})` : text}`;
}

export function formatUnknownTerm(count: number): string {
  return count === 1 ? 'X' : `${count}X`;
}

/** Shows the total of `counts`, with X for the energy of the unknown bond: `436 + 2X`. */
export function formatBondTotal(counts: readonly BondCount[], solution: BondSolution): string {
  const knownTotal = sumKnownEnergies(counts, solution);
  const unknownCount = solution.unknownBond ? countBond(counts, solution.unknownBond) : 0;
  return [
    ...(knownTotal > 0 ? [formatExactNumber(knownTotal)] : []),
    ...(unknownCount > 0 ? [formatUnknownTerm(unknownCount)] : []),
  ].join(' + ');
}
